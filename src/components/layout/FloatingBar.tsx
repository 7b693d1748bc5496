import type { ReactElement } from 'react';
import { View, type PressableProps, type ViewProps } from 'react-native';

import { radii, shadows, sizes, spacing, type ColorName } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';
import { useFloatingBarOffset } from './clearance';

/** The pill at the lower edge that holds tabs or actions. */
export function FloatingBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const bottom = useFloatingBarOffset();
  return <View {...viewProps} style={[styles.bar, { bottom }, style]} />;
}

interface FloatingBarItemProps extends Pick<
  PressableProps,
  'role' | 'aria-selected' | 'onPress' | 'disabled'
> {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function FloatingBarItem({
  icon,
  label,
  color,
  ...pressableProps
}: FloatingBarItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...pressableProps}
      style={[
        styles.item,
        pressableProps.role === 'tab' ? styles.equalWidth : styles.labelWidth,
        pressableProps['aria-selected'] && styles.selectedItem,
        pressableProps.disabled && styles.disabledItem,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  item: { alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radii.pill },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget },
  selectedItem: { backgroundColor: colors.accentSurface },
  disabledItem: { opacity: 0.4 },
}));
