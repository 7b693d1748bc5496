import { randomBytes } from 'node:crypto';

import { items } from '@/database/schema/items';
import { formatAppUrl, parseShareUrl } from '@/lib/sharing/shareUrl';
import { shareFiles, shareTarget } from '@dev/testing/linkVisits';
import { createTree } from '@dev/testing/storedFiles';

import { getButton, openSettingsRow } from '../support/accountSteps';
import { expect } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { createWav, openShareSheet, readSample, submitShareSheet, test } from '../support/sharing';

const PHOTO_NAMES = ['autumn-hills', 'dandelion', 'dogs', 'mountains', 'stream', 'sunset'];

function createTripFolder() {
  return createTree({
    ...Object.fromEntries(PHOTO_NAMES.map((name) => [`${name}.jpg`, readSample(`photos/${name}.jpg`)])),
    'Route notes.pdf': randomBytes(340_000),
    Bookings: createTree({
      'Huts.txt': 'Friday: Rifugio Locatelli\nSaturday: Rifugio Comici\n',
      'Tracks.zip': randomBytes(40_000_000),
    }),
  });
}

test('creating and managing links', async ({ sender, openDevice }) => {
  const device = await openDevice('a', { library: 4 });
  const { page } = device;
  await device.signIn();
  await device.runJob();
  await openSettingsRow(page, 'My links');
  await expect(page.getByText('No active links')).toBeVisible();
  await device.capture('sharing/my-links-empty');
  await getButton(page, 'Back').click();

  await openShareSheet(page);
  await device.capture('sharing/create');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getButton(page, 'Create link').click();
  await device.capture('sharing/create-invalid');
  await page.getByRole('textbox', { name: 'Number of views' }).fill('12');
  await submitShareSheet(device);
  await device.capture('sharing/created');

  await shareFiles(sender, { Dolomites: createTree({ 'a.txt': 'a' }) }, { expiresInDays: null });
  await shareFiles(
    sender,
    { 'Lease agreement, signed by both parties.pdf': 'b' },
    { expiresInDays: 1, maxViews: 1, password: 'secret' },
  );
  await device.restart();
  await openSettingsRow(page, 'My links');
  await expect(page.getByText('Dolomites')).toBeVisible();
  await device.capture('sharing/my-links');
  await page.getByRole('button', { name: /^Dolomites/ }).click();
  await device.capture('sharing/my-links-actions');
  await getButton(page, 'Revoke link').click();
  await device.capture('sharing/my-links-revoke');
});

test('a link in the app', async ({ sender, openDevice }) => {
  const owner = await openDevice('a', { library: 5 });
  await owner.signIn();
  await owner.runJob();
  await sender.feed.pull();
  const itemIds = (await sender.context.database.select().from(items)).map((item) => item.id);
  const { target } = await shareFiles(sender, {
    Bookings: createTree({ 'a.txt': 'a' }),
    'Notes.txt': 'Meet at the car park at nine.',
  });
  const { url } = await shareTarget(
    sender,
    { ...target, itemIds: [...itemIds, ...target.itemIds] },
    { password: 'secret' },
  );
  const device = await openDevice('b');
  const { page } = device;

  await device.openDeepLink(formatAppUrl(parseShareUrl(url)!));
  await page.getByRole('textbox', { name: 'Password' }).fill('secret');
  await device.capture('sharing/app-password');
  await getButton(page, 'Open').click();
  await expect(page.getByText('Notes.txt')).toBeVisible();
  await device.capture('sharing/app-selection');
  await page
    .getByRole('button', { name: /\.jpg$/i })
    .first()
    .click();
  await device.capture('sharing/app-photo');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Notes/ }).click();
  await device.capture('sharing/app-text');
  await device.openDeepLink(
    (await shareFiles(sender, { 'Stream.mp4': readSample('videos/stream.mp4') })).url,
  );
  await expect(page.locator('video')).toBeVisible();
  await device.capture('sharing/app-video');
  await device.openDeepLink(url.replace('/s/', '/s/A'));
  await expect(page.getByText('Link unavailable')).toBeVisible();
  await device.capture('sharing/app-unavailable');
});

test('the share page', async ({ sender, openPage }) => {
  const page = await openPage();
  const link = await shareFiles(sender, { Dolomites: createTripFolder() });
  async function capturePage(name: string, url?: string): Promise<void> {
    if (url) await page.goto(url);
    await expect(page.getByRole('heading').first()).toBeAttached();
    await captureScreen(page, `sharing/page-${name}`);
  }

  await capturePage('folder', link.url);
  await getButton(page, 'mountains.jpg').click();
  await capturePage('preview');
  await page.goBack();
  await page.getByRole('button', { name: /^Bookings/ }).click();
  await page.route(
    '**/content',
    (route) => route.request().headers().range?.startsWith('bytes=0-') && route.continue(),
  );
  await getButton(page, 'Download Tracks.zip').click();
  await capturePage('downloading');
  await getButton(page, 'Cancel').click();
  await page.unrouteAll();
  await capturePage('missing-key', link.url.replace(/#.*/, ''));
  await capturePage('unavailable', link.url.replace('/s/', '/s/A'));
  await capturePage('open', (await shareTarget(sender, link.target, { maxViews: 1 })).url);
  await page.goto((await shareTarget(sender, link.target, { password: 'secret' })).url);
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await getButton(page, 'Open').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage('password');
  await capturePage(
    'photo',
    (await shareFiles(sender, { 'IMG_2041.jpg': readSample('photos/sunset.jpg') })).url,
  );
  await capturePage(
    'video',
    (await shareFiles(sender, { 'Stream.mp4': readSample('videos/stream.mp4') })).url,
  );
  await capturePage('audio', (await shareFiles(sender, { 'Interview.wav': createWav(95) })).url);
  await capturePage('file', (await shareFiles(sender, { 'Route notes.pdf': 'a' })).url);

  const desktopPage = await openPage();
  await desktopPage.setViewportSize({ width: 1280, height: 900 });
  await desktopPage.goto(link.url);
  await expect(desktopPage.getByRole('heading')).toBeVisible();
  await captureScreen(desktopPage, 'sharing/page-desktop');
  await page.addInitScript(() => Object.defineProperty(crypto, 'subtle', { value: undefined }));
  await capturePage('insecure', link.url);
});
