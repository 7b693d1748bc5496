import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'textOnAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'surfaceMuted' },
  danger: { foreground: 'textInverse', background: 'danger' },
  disabled: { foreground: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <Text weight="semibold" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
