import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, Text } from '@/components';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { PASSCODE_LENGTH } from '@/lib/lock/lockPolicy';
import { usePlayHaptic } from '@/state/haptics';
import { useCaptureBlock } from '@/state/lock';
import { radii, spacing } from '@/theme';

import { Keypad, type IconKey } from './Keypad';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];

export interface PasscodePadProps {
  title: string;
  errorMessage: string | null;
  isDisabled?: boolean;
  extraKey?: IconKey;
  /** Resolves to false if the passcode was not accepted. */
  onComplete: (passcode: string) => Promise<boolean>;
}

export function PasscodePad({
  title,
  errorMessage,
  isDisabled = false,
  extraKey,
  onComplete,
}: PasscodePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const [digits, setDigits] = useState('');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const isComplete = digits.length === PASSCODE_LENGTH;
  useCaptureBlock();

  function showResult(isAccepted: boolean): void {
    if (isAccepted) return;
    playHaptic('error');
    shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))));
  }

  function handleDigit(digit: string): void {
    if (isComplete) return;
    const nextDigits = digits + digit;
    setDigits(nextDigits);
    if (nextDigits.length < PASSCODE_LENGTH) return;
    setFailureMessage(null);
    onComplete(nextDigits)
      .finally(() => setDigits(''))
      .then(showResult, (error: unknown) => setFailureMessage(getErrorMessage(error)));
  }

  return (
    <View style={styles.pad}>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Animated.View
        accessible
        role="status"
        aria-label={t('lock.progress', { count: digits.length, total: PASSCODE_LENGTH })}
        style={[styles.dots, shakeStyle]}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </Animated.View>
      <Text
        role="alert"
        variant="subhead"
        weight="semibold"
        color="danger"
        isCentered
        isTabular
        style={styles.message}
      >
        {failureMessage ?? errorMessage}
      </Text>
      <Keypad
        onDigit={handleDigit}
        onDelete={() => !isComplete && setDigits(digits.slice(0, -1))}
        extraKey={extraKey}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pad: { gap: spacing.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.xs },
  dot: { width: 15, height: 15, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.textPrimary },
  filledDot: { backgroundColor: colors.textPrimary },
  // Reserved, so that the keys do not move when a message appears.
  message: { minHeight: 20 },
}));
