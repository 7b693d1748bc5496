import { createContext, useContext } from 'react';

import type { AccountServices } from '@/services/account/accountServices';
import type { AppServices } from '@/services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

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
