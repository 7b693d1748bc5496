import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineIcon, Text } from '@/components';
import { spacing } from '@/theme';

export function LockNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <LineIcon variant="caption" name="lock-closed" size={16} color="accentText" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flexShrink: 1 },
});
