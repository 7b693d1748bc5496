import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStyles, Icon, Text, Touchable, type IconName } from '@/components';
import { radii } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const COMPACT_HEIGHT = 700;

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  extraKey?: IconKey;
  isDisabled: boolean;
}

export function Keypad({ onDigit, onDelete, extraKey, isDisabled }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useSafeAreaFrame().height < COMPACT_HEIGHT;
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="title" style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactNode {
    return (
      <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={keyStyle}>
        <Icon name={icon} size={28} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({ icon: 'backspace-outline', label: t('lock.deleteDigit'), onPress: onDelete })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  keypad: { gap: 16 },
  compactKeypad: { gap: 10 },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 26 },
  key: { width: 78, height: 78, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  compactKey: { width: 64, height: 64 },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontSize: 32, lineHeight: 38, fontWeight: '400' },
}));
