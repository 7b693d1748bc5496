import { formatAppUrl, parseShareUrl } from '@/lib/sharing/shareUrl';
import { getCachedShareLinks, refreshShareLinks } from '@/services/sharing/shareLinks';
import { advanceServerClock } from '@dev/serverControls';
import { shareFiles } from '@dev/testing/linkVisits';
import { createTree } from '@dev/testing/storedFiles';

import { enterPasscode, getButton, openSettingsRow, PASSCODE, setPasscode } from './support/accountSteps';
import { addFiles, chooseFromMenu, expectStatus, openFilesTab } from './support/fileSteps';
import { expect } from './support/fixtures';
import {
  clickDownload,
  getPlaybackSeconds,
  openShareSheet,
  readSample,
  submitShareSheet,
  test,
} from './support/sharing';

const DAY_SECONDS = 24 * 60 * 60;

function toAppUrl(url: string): string {
  return formatAppUrl(parseShareUrl(url)!);
}

test('share link expiry: a 1-day link previews the photo, and is unavailable 2 days later', async ({
  openDevice,
  openPage,
  server,
}) => {
  const device = await openDevice('a', { library: 1 });
  await device.signUp();
  await device.runJob();
  await openShareSheet(device.page);
  await device.page.getByRole('radio', { name: '1 day' }).click();
  const url = await submitShareSheet(device);
  const recipient = await openPage();

  await recipient.goto(url);
  await expect(recipient.getByRole('main').getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await advanceServerClock(server.url, 2 * DAY_SECONDS);
  const response = await recipient.reload();

  expect(response?.status()).toBe(410);
  await expect(recipient.getByRole('heading')).toHaveText('Link unavailable');
});

test('a link from a row in Files shows the file to the recipient', async ({ openDevice, openPage }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  const page = await openFilesTab(device);
  await addFiles(page, { 'Notes.txt': 'Meet at nine.' });
  await expectStatus(page, 'Notes.txt', 'Synced');
  await chooseFromMenu(page, 'Notes.txt', 'Share link');
  const url = await submitShareSheet(device);
  const recipient = await openPage();

  await recipient.goto(url);

  await expect(recipient.getByText('Meet at nine.')).toBeVisible();
});

test('My links copies a link that another device made', async ({ sender, openDevice }) => {
  const { url } = await shareFiles(sender, { 'notes.txt': 'a' }, { maxViews: 5 });
  const device = await openDevice('b');
  await device.signIn();
  await openSettingsRow(device.page, 'My links');
  await expect(device.page.getByText('0 of 5 views · expires in 7 days')).toBeVisible();

  await getButton(device.page, 'Copy link to notes.txt').click();

  await expect.poll(() => device.control(({ phone }) => phone.systemUi.clipboardText)).toBe(url);
});

test('My links revokes a link', async ({ sender, openDevice, request }) => {
  const { url } = await shareFiles(sender, { 'notes.txt': 'a' });
  const device = await openDevice('b');
  const { page } = device;
  await device.signIn();
  await openSettingsRow(page, 'My links');

  await page.getByRole('button', { name: /^notes\.txt/ }).click();
  await getButton(page, 'Revoke link').click();
  await page
    .getByRole('dialog', { name: 'Revoke this link?' })
    .getByRole('button', { name: 'Revoke link' })
    .click();

  await expect(page.getByText('No active links')).toBeVisible();
  expect((await request.get(url)).status()).toBe(410);
});

test('a deep link opens without an account, and saves its files', async ({ sender, openDevice }) => {
  const folder = createTree({ 'fig.jpg': readSample('photos/fig.jpg'), 'notes.txt': 'Meet at nine' });
  const { url } = await shareFiles(sender, { Trip: folder }, { password: 'secret' });
  const device = await openDevice('b');
  const { page } = device;

  await device.openDeepLink(toAppUrl(url));
  await page.getByRole('textbox', { name: 'Password' }).fill('secret');
  await getButton(page, 'Open').click();
  await getButton(page, 'Save 1 to Photos').click();

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  expect((await clickDownload(page, 'Download notes.txt')).suggestedFilename()).toBe('notes.txt');
});

test('a deep link plays its video', async ({ sender, openDevice }) => {
  const { url } = await shareFiles(sender, { 'stream.mp4': readSample('videos/stream.mp4') });
  const device = await openDevice('b');

  await device.openDeepLink(toAppUrl(url));

  await expect.poll(() => getPlaybackSeconds(device.page.locator('video'))).toBeGreaterThan(0);
});

test('a deep link waits for the passcode, and uses no view before it', async ({ sender, openDevice }) => {
  const { url } = await shareFiles(sender, { 'notes.txt': 'Meet at nine' });
  const device = await openDevice('b');
  const { page } = device;
  await device.signIn();
  await setPasscode(device);
  await device.restart();

  await device.openDeepLink(toAppUrl(url));
  await expect(page.getByRole('heading')).toHaveText(['Enter your passcode']);
  await refreshShareLinks(sender.context);
  expect(await getCachedShareLinks(sender.context)).toMatchObject([{ views: 0 }]);
  await enterPasscode(page, PASSCODE);

  await expect(page.getByText('Meet at nine')).toBeVisible();
});
