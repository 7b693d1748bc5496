import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { RowSurface, type RowPosition } from './RowSurface';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'testID'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Doubles under large text. */
  titleLineCount?: number;
  subtitleLineCount?: number;
  /** Short text at the right. */
  value?: string;
  icon?: IconName;
  /** Decoration inside the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable area, so that screen readers reach them. */
  leadingAction?: ReactNode;
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  position?: RowPosition;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  titleLineCount = 2,
  subtitleLineCount,
  value,
  icon,
  leading,
  trailing,
  leadingAction,
  action,
  hasChevron,
  isDestructive,
  isDisabled,
  position,
  onPress,
  onLongPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isLargeText = useIsLargeText();
  // Large text moves below a tile, where its words fit the row's width.
  const isStacked = isLargeText && Boolean(leading);
  const contentStyle = [
    styles.content,
    isStacked && styles.stacked,
    Boolean(leadingAction) && styles.afterAction,
    Boolean(action) && styles.beforeAction,
    isDisabled && styles.disabled,
  ];
  const titles = (
    <View style={isStacked ? styles.stackedTitles : styles.titles}>
      <View style={styles.titleLine}>
        <Text
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={isLargeText ? 2 * titleLineCount : titleLineCount}
          style={styles.title}
        >
          {title}
        </Text>
        {value ? (
          <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color={subtitleColor}
          numberOfLines={subtitleLineCount}
          weight={subtitleColor === 'danger' ? 'medium' : undefined}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {leading}
      {isStacked ? <View style={styles.titles} /> : titles}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      {isStacked && titles}
    </>
  );

  return (
    <RowSurface position={position} isHighlighted={isPressed}>
      {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={[styles.action, isStacked && styles.stackedAction]}>{action}</View> : null}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  afterAction: { paddingLeft: spacing.xs },
  beforeAction: { paddingRight: 0 },
  disabled: { opacity: 0.5 },
  titles: { flex: 1 },
  stacked: { flexWrap: 'wrap', rowGap: spacing.xs, paddingVertical: spacing.md },
  stackedTitles: { width: '100%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: 10 },
  // A value that does not fit beside the title moves below it, so that neither is cut.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  leadingAction: { paddingLeft: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
});
