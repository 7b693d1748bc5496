import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Download, Locator, Page } from '@playwright/test';

import type { AccountServices } from '@/services/account/accountServices';
import { ROOT_DIRECTORY } from '@dev/node/childProcesses';
import { startSender } from '@dev/testing/linkSender';

import { expect, test as base } from './fixtures';
import { getTiles, openGallery } from './gallery';
import type { PreviewDevice } from './previewDevice';

const LIST_ZIP_SCRIPT = `
import hashlib, json, sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
print(json.dumps({name: hashlib.sha256(archive.read(name)).hexdigest() for name in archive.namelist()}))`;

/** `sender` owns the account of `login`, so a preview device joins it with `signIn`. */
export const test = base.extend<{ sender: AccountServices }>({
  sender: async ({ server, login }, provide) => {
    const { services, stop } = await startSender(server.url, login);
    await provide(services);
    await stop();
  },
});

export function readSample(relativePath: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, 'dev/sampleLibrary', relativePath));
}

/** Returns a silent WAV file: mono, 8,000 samples of one byte per second. */
export function createWav(durationSeconds: number): Buffer {
  const samples = Buffer.alloc(8_000 * durationSeconds, 128);
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data....',
    'latin1',
  );
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export function getPlaybackSeconds(player: Locator): Promise<number> {
  return player.evaluate((element: HTMLMediaElement) => element.currentTime);
}

export async function clickDownload(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  return download;
}

/** Returns the SHA-256 of each entry by its path, as an independent ZIP reader sees them. */
export async function readZipHashes(download: Download): Promise<Record<string, string>> {
  return JSON.parse(
    execFileSync('python3', ['-c', LIST_ZIP_SCRIPT, await download.path()], { encoding: 'utf8' }),
  );
}

export async function openShareSheet(page: Page): Promise<void> {
  await openGallery(page);
  await getTiles(page).first().click();
  await page.getByRole('button', { name: 'Share link' }).click();
}

/** Returns the URL that the app handed to the system's share sheet. */
export async function submitShareSheet(device: PreviewDevice): Promise<string> {
  await device.page.getByRole('button', { name: 'Create link' }).click();
  await expect(device.page.getByText('Your link is ready')).toBeVisible();
  return device.control(({ phone }) => phone.systemUi.sharedUrls.at(-1)!);
}
