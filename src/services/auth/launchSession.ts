import { loadLinkedAccount } from './deviceLink';
import { erasePlaintextFiles } from './eraseStores';
import type { SessionLifecycle } from './sessionLifecycle';

/** Absent after an installation. On iOS the secure store then still holds the previous one's entries. */
const INSTALL_MARKER_KEY = 'installMarker';

/** Restores the session from the device's stores, without a request. */
export async function launchSession(lifecycle: SessionLifecycle): Promise<void> {
  const { platform, settings, lock } = lifecycle;
  // Read first: it throws while the phone is locked, when the other stores could read as empty.
  const account = await loadLinkedAccount(platform);
  await settings.load();
  const isNewInstallation = (await platform.preferences.getItem(INSTALL_MARKER_KEY)) === null;

  if (account === null || isNewInstallation) {
    await lifecycle.erase(null);
    await platform.preferences.setItem(INSTALL_MARKER_KEY, 'true');
    return lifecycle.publishSignedOut();
  }
  await lock.load();
  await erasePlaintextFiles(platform);
  return account.link.isExpired ? lifecycle.publishSignedOut() : lifecycle.connect(account);
}
