import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components';
import { spacing } from '@/theme';

/** An opaque layer over the whole app, with centered content that scrolls when it does not fit. */
export function LockOverlay({
  isTinted,
  children,
}: {
  isTinted?: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors, scheme } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = isTinted && scheme === 'light' ? colors.accentSurface : colors.background;
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
});
