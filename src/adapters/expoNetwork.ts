import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '@/platform/network';

import { toConnectionType } from './connectionType';

export const expoNetwork: Network = {
  getConnectionType: async () => toConnectionType(await getNetworkStateAsync()),
  addChangeListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(toConnectionType(state)));
    return () => subscription.remove();
  },
};
