import { useEffect, useState } from 'react';

import type { ConnectionType } from '@/platform/network';

import { useAppServices } from './services';

export function useIsOffline(): boolean {
  const { network, reportError } = useAppServices().platform;
  const [connectionType, setConnectionType] = useState<ConnectionType | null>(null);
  useEffect(() => {
    // A change event is newer than the initial reading, so the reading never replaces one.
    network
      .getConnectionType()
      .then((initialType) => setConnectionType((currentType) => currentType ?? initialType), reportError);
    return network.addChangeListener(setConnectionType);
  }, [network, reportError]);
  return connectionType === 'none';
}
