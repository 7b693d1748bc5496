import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { CheckMark, type CheckState } from './marks';

interface CheckboxProps {
  label: string;
  state: CheckState;
  /** A mixed checkbox becomes checked. */
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({ label, state, onChange, isLabelHidden, isDisabled }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      disabled={isDisabled}
      onPress={() => onChange(state !== true)}
      style={[styles.checkbox, isLabelHidden && styles.markOnly, isDisabled && styles.disabled]}
    >
      <CheckMark state={state} />
      {!isLabelHidden && (
        <Text variant="subhead" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  markOnly: { width: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
});
