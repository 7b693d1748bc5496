import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState, ScrollScreen, ThemeProvider } from '@/components';
import { setClockFormat } from '@/lib/format';
import { i18n } from '@/locales';
import { AppNavigation } from '@/navigation/AppNavigation';
import { SessionGuard } from '@/screens/lock/SessionGuard';
import type { AppServices } from '@/services/appServices';
import { batchQueryNotifications } from '@/state/queryNotifications';
import { ServicesProvider, useAppServices } from '@/state/services';
import { useSetting } from '@/state/settings';
import { colorsByScheme } from '@/theme';

batchQueryNotifications();

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </ScrollScreen>
  );
}

function ThemedApp(): ReactElement {
  const { platform } = useAppServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeProvider scheme={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colorsByScheme[scheme].background }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <SessionGuard>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={platform.reportError}>
            <AppNavigation />
          </ErrorBoundary>
        </SessionGuard>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

/** The entry point provides the safe-area insets around it. */
export function App({ services }: { services: AppServices }): ReactElement {
  useEffect(() => {
    services.start();
  }, [services]);
  useEffect(() => {
    const { appLifecycle, deviceInfo } = services.platform;
    const applyClockFormat = (): void => setClockFormat(deviceInfo.uses24HourClock());
    applyClockFormat();
    return appLifecycle.addChangeListener(applyClockFormat);
  }, [services]);
  return (
    <I18nextProvider i18n={i18n}>
      <ServicesProvider services={services}>
        <ThemedApp />
      </ServicesProvider>
    </I18nextProvider>
  );
}
