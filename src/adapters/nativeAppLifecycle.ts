import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppState } from '@/platform/appLifecycle';

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeAppLifecycle: AppLifecycle = {
  getState: () => toAppState(NativeAppState.currentState),
  addChangeListener(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppState(status)));
    return () => subscription.remove();
  },
};
