import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HEADER_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Body size, for a header's action. */
  isLarge?: boolean;
  /** Limits the growth under large text. Defaults to `isLarge`. */
  isInHeader?: boolean;
  /** The alignment of a label that wraps. Defaults to true. */
  isCentered?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  isDestructive,
  isDisabled,
  isLarge,
  isInHeader = isLarge,
  isCentered = true,
}: TextButtonProps): ReactElement {
  const enabledColor = isDestructive ? 'danger' : 'accentText';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={styles.button}
    >
      <Text
        variant={isLarge ? 'body' : 'subhead'}
        weight="semibold"
        color={isDisabled ? 'textSecondary' : enabledColor}
        isCentered={isCentered}
        {...(isInHeader && { maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE })}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
});
