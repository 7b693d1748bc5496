// First: the modules below use the globals that it sets.
import '@/adapters/installCrypto';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { defineBackgroundTask } from '@/adapters/expoBackgroundScheduler';
import { nativePlatform } from '@/adapters/nativePlatform';
import { App } from '@/App';
import { getAppServices } from '@/services/appServices';
import { runBackgroundTask } from '@/services/autoUpload/backgroundTask';

function Root(): ReactElement {
  const app = createElement(App, { services: getAppServices(nativePlatform) });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

defineBackgroundTask(() => runBackgroundTask(getAppServices(nativePlatform)));
preventAutoHideAsync().catch(nativePlatform.reportError);
registerRootComponent(Root);
