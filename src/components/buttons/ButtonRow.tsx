import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';

/** Buttons side by side. They wrap onto separate lines when large text does not fit. */
export function ButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
