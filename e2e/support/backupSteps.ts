import { writeFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';

import { computeSha256 } from '@dev/node/sha256';
import { listBlobObjectPaths } from '@dev/serverControls';

import type { PreviewDevice } from './previewDevice';

const JOB_TIMEOUT_MS = 90_000;

export function getSheetButton({ page }: PreviewDevice, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Waits long enough for a job to reach the state that `name` titles. */
export async function expectHeading({ page }: PreviewDevice, name: string | RegExp): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: JOB_TIMEOUT_MS });
}

/** Lets the library open `openCount` more assets, and blocks the rest until the returned function is called. */
export async function blockAssetReads(
  device: PreviewDevice,
  openCount: number,
): Promise<() => Promise<void>> {
  await device.control(({ phone: { mediaLibrary } }, count) => {
    const limit = mediaLibrary.openedLocalIds.length + count;
    const unblocked = new Promise<void>((resolve) => addEventListener('unblockAssetReads', () => resolve()));
    mediaLibrary.onOpen = () => (mediaLibrary.openedLocalIds.length > limit ? unblocked : undefined);
  }, openCount);
  return () => device.control(() => void dispatchEvent(new Event('unblockAssetReads')));
}

/** Sets whether the first `assetCount` assets of the library fail to open. */
export function setAssetsUnreadable(
  device: PreviewDevice,
  assetCount: number,
  isUnreadable: boolean,
): Promise<void> {
  return device.control(
    ({ phone: { mediaLibrary } }, { count, fault }) => {
      for (const localId of [...mediaLibrary.assets.keys()].slice(0, count))
        mediaLibrary.updateAsset(localId, { fault });
    },
    { count: assetCount, fault: isUnreadable ? ('throw' as const) : null },
  );
}

export function countAssets(device: PreviewDevice): Promise<number> {
  return device.control(({ phone }) => phone.mediaLibrary.assets.size);
}

/** Returns "name sha256" for every asset in the phone's library, by name. */
export async function listAssetHashes(device: PreviewDevice): Promise<string[]> {
  const assets = await device.control(({ phone }) => phone.mediaLibrary.readAllAssets());
  return assets.map(({ fileName, bytes }) => `${fileName} ${computeSha256(bytes)}`);
}

/** Overwrites the stored content of one photo on the server's disk, and returns the photo's name. */
export async function corruptStoredPhoto(device: PreviewDevice, serverUrl: string): Promise<string> {
  const [name, blobId] = await device.control(({ phone }) => {
    const [row] = phone.sqlite.query("select name, blobId from items where kind = 'photo' limit 1");
    return (row ?? []).map(String);
  });
  if (!name || !blobId) throw new Error('the index has no photo');
  for (const objectPath of await listBlobObjectPaths(serverUrl, blobId))
    await writeFile(objectPath, 'corrupted');
  return name;
}
