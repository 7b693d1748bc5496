import { AppError } from '@/lib/errors/appError';
import type { Category } from '@/lib/jobs/categories';
import type { PermissionGuarded, PermissionStatus } from '@/platform/permissions';
import type { Platform } from '@/platform/platform';
import type { AccountContext } from '@/services/account/accountContext';

function getCapability(platform: Platform, category: Category): PermissionGuarded {
  if (category === 'contact') return platform.contacts;
  return category === 'calendarEvent' ? platform.calendars : platform.mediaLibrary;
}

export function getPermission(platform: Platform, category: Category): Promise<PermissionStatus> {
  return getCapability(platform, category).getPermission();
}

export async function hasAccess(platform: Platform, category: Category): Promise<boolean> {
  const permission = await getPermission(platform, category);
  return permission === 'granted' || permission === 'limited';
}

export async function assertAccess(platform: Platform, category: Category): Promise<void> {
  if (await hasAccess(platform, category)) return;
  throw new AppError('permission_denied', `No permission for category=${category}`);
}

/** Shows the system prompt for each category that has never been asked for, one after the other. */
export async function requestFirstAccess(
  context: AccountContext,
  categories: readonly Category[],
): Promise<void> {
  for (const category of categories) {
    const capability = getCapability(context.platform, category);
    if ((await capability.getPermission()) !== 'undetermined') continue;
    await capability.requestPermission();
    context.changes.notify('localItems');
  }
}

/** Does whatever can widen the permission: the prompt, the picker of a limited one, or the system settings. */
export async function widenAccess(context: AccountContext, category: Category): Promise<void> {
  const { platform } = context;
  const permission = await getPermission(platform, category);
  if (permission === 'undetermined') await requestFirstAccess(context, [category]);
  if (permission === 'denied') await platform.systemUi.openAppSettings();
  if (permission === 'limited') {
    await (category === 'contact' ? platform.contacts : platform.mediaLibrary).presentAccessPicker();
  }
}
