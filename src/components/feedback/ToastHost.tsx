import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radii, shadows, sizes, spacing } from '@/theme';

import { TextButton } from '../buttons/TextButton';
import { useFloatingBarClearance } from '../layout/clearance';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { hideToast, useToastStore, type Toast } from './toastStore';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

function ToastView({ toast: { message, isError, onUndo } }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, !onUndo && styles.inert]}
      onLayout={({ nativeEvent }) => useToastStore.setState({ height: nativeEvent.layout.height })}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="subhead" weight="medium" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <TextButton
          label={t('common.undo')}
          onPress={() => {
            hideToast();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { scheme } = useTheme();
  const toast = useToastStore((state) => state.toast);
  const bottom = useFloatingBarClearance();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View key={toast.message} entering={FadeInDown.duration(200)} style={[styles.frame, { bottom }]}>
      <ThemeProvider scheme={scheme === 'light' ? 'dark' : 'light'}>
        <ToastView toast={toast} />
      </ThemeProvider>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.floating,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
