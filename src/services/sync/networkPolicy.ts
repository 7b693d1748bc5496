import { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

/** Throws `wifi_required` while the user's network setting forbids automatic transfers. */
export async function assertNetworkAllowed({ platform, settings }: AccountContext): Promise<void> {
  if (settings.getState().network === 'wifi' && (await platform.network.getConnectionType()) === 'cellular') {
    throw new AppError('wifi_required', 'The connection is cellular, and settings.network is "wifi"');
  }
}
