import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { mapValues, range } from 'es-toolkit';

import { findItem } from '@/database/items/itemQueries';
import type { AccountServices } from '@/services/account/accountServices';
import { getCachedShareLinks, refreshShareLinks } from '@/services/sharing/shareLinks';
import { computeSha256 } from '@dev/node/sha256';
import { listBlobObjectPaths } from '@dev/serverControls';
import { shareFiles } from '@dev/testing/linkVisits';
import { createTree } from '@dev/testing/storedFiles';

import { getButton } from './support/accountSteps';
import { expect } from './support/fixtures';
import {
  clickDownload,
  createWav,
  getPlaybackSeconds,
  readSample,
  readZipHashes,
  test,
} from './support/sharing';

/** Above the size that the page collects in memory. */
const STREAMED_BYTES = 40_000_000;

let page: Page;

test.beforeEach(async ({ openPage }) => {
  page = await openPage();
});

async function damageLastPart(sender: AccountServices, serverUrl: string, itemId: string): Promise<void> {
  const item = await findItem(sender.context.database, itemId);
  const objectPath = (await listBlobObjectPaths(serverUrl, item!.blobId)).at(-1)!;
  const ciphertext = await readFile(objectPath);
  ciphertext[100]! ^= 1;
  await writeFile(objectPath, ciphertext);
}

async function getViewCount(sender: AccountServices): Promise<number | undefined> {
  await refreshShareLinks(sender.context);
  return (await getCachedShareLinks(sender.context))?.[0]?.views;
}

test('loading a limited link uses no view, and its one view survives a reload', async ({
  sender,
  request,
  openPage,
}) => {
  const { url } = await shareFiles(sender, { 'notes.txt': 'Meet at nine' }, { maxViews: 1 });
  await Promise.all([request.head(url), ...range(5).map(() => request.get(url))]);
  await page.goto(url);
  await expect(getButton(page, 'Open')).toBeVisible();
  expect(await getViewCount(sender)).toBe(0);

  await getButton(page, 'Open').click();
  await expect(page.getByText('Meet at nine')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Meet at nine')).toBeVisible();
  const otherPage = await openPage();
  await otherPage.goto(url);
  await expect(otherPage.getByRole('heading')).toHaveText('Link unavailable');
});

test('asks again after a wrong password', async ({ sender }) => {
  await page.goto((await shareFiles(sender, { 'notes.txt': 'Meet at nine' }, { password: 'secret' })).url);
  const field = page.getByLabel('Password', { exact: true });

  await field.fill('wrong');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('The password for this link is wrong.');
  await field.fill('secret');
  await field.press('Enter');

  await expect(page.getByText('Meet at nine')).toBeVisible();
});

test('explains a link without its fragment, and opens once the fragment is added', async ({ sender }) => {
  const { url } = await shareFiles(sender, { 'notes.txt': 'Meet at nine' });

  await page.goto(url.replace(/#.*/, ''));
  await expect(page.getByRole('heading')).toHaveText('This link is incomplete');
  expect(await getViewCount(sender)).toBe(0);
  await page.goto(url);

  await expect(page.getByText('Meet at nine')).toBeVisible();
});

test('explains a page without crypto.subtle, and uses no view', async ({ sender }) => {
  await page.addInitScript(() => Object.defineProperty(crypto, 'subtle', { value: undefined }));

  await page.goto((await shareFiles(sender, { 'notes.txt': 'a' })).url);

  await expect(page.getByRole('heading')).toHaveText('This connection is not secure');
  expect(await getViewCount(sender)).toBe(0);
});

test('the link key reaches no request and no log, and no request leaves the server', async ({
  sender,
  server,
}) => {
  const { url } = await shareFiles(sender, { 'fig.jpg': readSample('photos/fig.jpg') });
  const requests: Promise<string>[] = [];
  const origins = new Set<string>();
  let consoleText = '';
  page.on('console', (message) => (consoleText += message.text()));
  page.context().on('request', (request) => {
    origins.add(new URL(request.url()).origin);
    requests.push(
      request.allHeaders().then((headers) => JSON.stringify([request.url(), headers, request.postData()])),
    );
  });

  await page.goto(url);
  await clickDownload(page, 'Download');

  const fragment = url.split('#')[1]!;
  const observedText = (await Promise.all(requests)).join() + server.getLog();
  for (const encoding of ['base64url', 'base64', 'hex'] as const) {
    expect(observedText).not.toContain(Buffer.from(fragment, 'base64url').toString(encoding));
  }
  expect([...origins]).toEqual([server.url]);
  expect(consoleText).toBe('');
});

test('shared HTML, SVG and markup in names stay inert', async ({ sender }) => {
  const markup = '<img src=x onerror=window.hasRun=true>';
  const files = {
    [`${markup}.txt`]: 'text',
    'page.html': `${markup}<script>window.hasRun=true</script>`,
    'drawing.svg': '<svg xmlns="http://www.w3.org/2000/svg" onload="top.hasRun=true"/>',
  };
  await page.goto((await shareFiles(sender, { [markup]: createTree(files) })).url);
  await expect(page.getByRole('heading')).toHaveText(markup);

  await page.getByRole('button', { name: /^page\.html/ }).click();
  await expect(page.getByRole('dialog').getByText(files['page.html'])).toBeVisible();
  await getButton(page, 'Previous').click();
  await expect(page.getByRole('dialog').getByText('No preview for this file')).toBeVisible();

  await expect(page.getByRole('main').locator('img, script, svg, iframe')).toHaveCount(0);
  expect(await page.evaluate(() => 'hasRun' in window)).toBe(false);
});

test('a ZIP keeps folders and empty files, and holds no path that leaves it', async ({ sender }) => {
  const folder = createTree({
    '../x': 'outside',
    'empty.txt': '',
    Größe: createTree({ '/a.txt': 'nested' }),
  });
  await page.goto((await shareFiles(sender, { Trip: folder })).url);

  const download = await clickDownload(page, 'Download all');

  expect(download.suggestedFilename()).toBe('Trip.zip');
  expect(await readZipHashes(download)).toEqual(
    mapValues({ '.._x': 'outside', 'empty.txt': '', 'Größe/_a.txt': 'nested' }, computeSha256),
  );
});

test('streams 500 files into one ZIP through the service worker', async ({ sender }) => {
  const files = Object.fromEntries(
    range(500).map((index) => [`${index}.bin`, randomBytes(STREAMED_BYTES / 500)]),
  );
  await page.goto((await shareFiles(sender, files)).url);

  const download = await clickDownload(page, 'Download all');

  expect(download.url()).toContain('/s/stream/');
  expect(await readZipHashes(download)).toEqual(mapValues(files, computeSha256));
});

test('downloads a large file in memory without a service worker', async ({ sender }) => {
  const content = randomBytes(STREAMED_BYTES);
  await page.addInitScript(() => Object.defineProperty(navigator, 'serviceWorker', { value: undefined }));
  await page.goto((await shareFiles(sender, { 'large.bin': content })).url);

  const download = await clickDownload(page, 'Download');

  expect(computeSha256(await readFile(await download.path()))).toBe(computeSha256(content));
});

test('explains the 500 MB limit without a service worker', async ({ sender }) => {
  const content = randomBytes(5_100_000);
  await page.addInitScript(() => Object.defineProperty(navigator, 'serviceWorker', { value: undefined }));
  await page.goto(
    (await shareFiles(sender, Object.fromEntries(range(100).map((index) => [`${index}.bin`, content])))).url,
  );

  await getButton(page, 'Download all').click();

  await expect(page.getByRole('alert')).toContainText('up to 500 MB');
});

test('a streamed download fails when its last part is damaged', async ({ sender, server }) => {
  const { url, target } = await shareFiles(sender, { 'large.bin': randomBytes(STREAMED_BYTES) });
  await damageLastPart(sender, server.url, target.itemIds[0]!);
  await page.goto(url);

  const download = await clickDownload(page, 'Download');

  await expect(page.getByRole('alert')).toContainText('damaged');
  expect(await download.failure()).not.toBeNull();
});

test('plays a video while it is decrypted', async ({ sender }) => {
  await page.goto((await shareFiles(sender, { 'stream.mp4': readSample('videos/stream.mp4') })).url);
  const video = page.locator('video');

  await expect(video).toHaveAttribute('src', /\/s\/stream\//);
  await expect(video).toHaveJSProperty('readyState', 4);
});

test('plays audio from a position in a later part', async ({ sender }) => {
  await page.goto((await shareFiles(sender, { 'Interview.wav': createWav(1_800) })).url);
  const audio = page.locator('audio');
  await expect(audio).toHaveJSProperty('duration', 1_800);

  await audio.evaluate((element: HTMLAudioElement) => void (element.currentTime = 1_700));
  await audio.press('Space');

  await expect.poll(() => getPlaybackSeconds(audio)).toBeGreaterThan(1_700);
});

test('says that a video is damaged instead of playing it', async ({ sender, server }) => {
  const { url, target } = await shareFiles(sender, { 'stream.mp4': readSample('videos/stream.mp4') });
  await damageLastPart(sender, server.url, target.itemIds[0]!);

  await page.goto(url);

  await expect(page.getByRole('alert')).toContainText('damaged');
});

test('Back closes a preview, then leaves a folder', async ({ sender }) => {
  await page.goto(
    (await shareFiles(sender, { Trip: createTree({ 'a.txt': 'a', Maps: createTree({ 'b.txt': 'b' }) }) }))
      .url,
  );
  await page.getByRole('button', { name: /^Maps/ }).click();
  await page.getByRole('button', { name: /^b\.txt/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading')).toHaveText('Maps');
  await page.goBack();

  await expect(page.getByRole('heading')).toHaveText('Trip');
});
