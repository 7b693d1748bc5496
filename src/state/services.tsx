import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AccountServices } from '@/services/account/accountServices';
import type { AppServices } from '@/services/appServices';

import { createQueryClient, invalidateOnChanges } from './queryClient';

const AppServicesContext = createContext<AppServices | null>(null);
const AccountServicesContext = createContext<AccountServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const accountServices = useStore(services.session.state, (state) =>
    state.status === 'signedIn' ? state.services : null,
  );
  const queryClient = useMemo(() => createQueryClient(), []);

  useEffect(() => {
    if (!accountServices) return;
    const unsubscribe = invalidateOnChanges(queryClient, accountServices.context);
    return () => {
      unsubscribe();
      // The cache holds decrypted data, which must not outlive the session.
      queryClient.clear();
    };
  }, [queryClient, accountServices]);

  return (
    <AppServicesContext value={services}>
      <AccountServicesContext value={accountServices}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AccountServicesContext>
    </AppServicesContext>
  );
}

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires a ServicesProvider');
  return services;
}

export function useAccountServices(): AccountServices {
  const services = useContext(AccountServicesContext);
  if (!services) throw new Error('useAccountServices requires a linked account');
  return services;
}
