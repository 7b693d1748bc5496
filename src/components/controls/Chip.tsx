import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';

interface ChipProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Takes an equal share of the row's free width, so it needs less padding. */
  isStretched?: boolean;
}

export function Chip({
  label,
  icon,
  iconColor = 'accentText',
  isSelected,
  onPress,
  isStretched,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isStretched && styles.narrowPadding, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text
        variant="subhead"
        weight="medium"
        color={isSelected ? 'textInverse' : 'textPrimary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretched]}
    >
      {pill}
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One edge-to-edge row that scrolls, instead of chips that share the width. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isStretched={!isScrollable}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
    flexShrink: 1,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  narrowPadding: { paddingHorizontal: 6 },
  stretched: { flexGrow: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
}));
