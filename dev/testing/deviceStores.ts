import { encodeUtf8 } from '@/lib/bytes/encoding';

import type { TestDevice } from './testDevice';

/** What `describeStores` returns for a device that holds nothing of an account. */
export const ERASED_STORES = {
  secretKeys: [],
  hasIndex: false,
  fileUris: [],
  autoUpload: false,
  network: 'wifi',
  isBackgroundTaskEnabled: false,
};

export function describeStores({ app, phone }: TestDevice): Record<keyof typeof ERASED_STORES, unknown> {
  const { autoUpload, network } = app.settings.getState();
  return {
    secretKeys: [...phone.secureStore.entries.keys()],
    hasIndex: phone.sqlite.exists,
    fileUris: phone.fileSystem.listFileUris(),
    autoUpload,
    network,
    isBackgroundTaskEnabled: phone.backgroundScheduler.isEnabled,
  };
}

/** Puts something into every store that a signed-in device can leave empty. */
export async function fillStores({ app, phone }: TestDevice): Promise<void> {
  const { fileSystem, backgroundScheduler } = phone;
  await fileSystem.append(
    `${fileSystem.cacheDirectoryUri}ImageManipulator/photo.jpg`,
    encodeUtf8('plaintext'),
  );
  await fileSystem.append(`${fileSystem.documentDirectoryUri}files/pending`, encodeUtf8('ciphertext'));
  await backgroundScheduler.setEnabled(true);
  await app.settings.update({ autoUpload: true, network: 'any' });
  await app.lock.setPasscode('246810');
}
