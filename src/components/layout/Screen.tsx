import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { createStyles } from '../theme/createStyles';
import { useBottomClearance } from './clearance';
import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the lower edge, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls by itself, as a FlashList does. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling column with the page margin and a gap between its children. */
export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : bottomClearance }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
