import type { Database } from '@/database/database';
import type { ApiClient } from '@/lib/api/apiClient';
import type { AccountKeys } from '@/lib/crypto/accountKeys';
import type { Platform } from '@/platform/platform';
import type { SettingsStore } from '@/services/settings/settingsStore';

import type { ChangeNotifier } from './changeNotifier';

/** What a service needs to work for the account that this device is linked to. */
export interface AccountContext {
  accountId: string;
  deviceId: string;
  api: ApiClient;
  changes: ChangeNotifier;
  database: Database;
  keys: AccountKeys;
  platform: Platform;
  settings: SettingsStore;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}
