import { text as readStream } from 'node:stream/consumers';

import {
  addFiles,
  choose,
  chooseFromMenu,
  createFolder,
  editOffline,
  expectStatus,
  getEditor,
  getRow,
  openFilesTab,
  press,
  readMatchingSample,
  saveText,
  submitName,
} from './support/fileSteps';
import { expect, test as base } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

const test = base.extend<{ a: PreviewDevice; b: PreviewDevice }>({
  a: async ({ openDevice }, provide) => {
    const device = await openDevice('a', { library: 'empty' });
    await device.signUp();
    await openFilesTab(device);
    await provide(device);
  },
  b: async ({ a: _first, openDevice }, provide) => {
    const device = await openDevice('b');
    await device.signIn();
    await openFilesTab(device);
    await provide(device);
  },
});

test('keeps both versions of a file that was edited offline on two devices', async ({ a, b }) => {
  await press(a.page, 'Add');
  await choose(a.page, 'New text file');
  await submitName(a.page, 'f');
  await saveText(a.page, 'first');
  await expect(getRow(b.page, 'f.txt')).toContainText(/5 B.* · Just now/);

  await editOffline('f.txt', [
    [a, 'from A'],
    [b, 'from B'],
  ]);

  for (const { page } of [a, b]) {
    await expect(getRow(page, 'f (conflict')).toContainText(/^.*f \(conflict .+ \d{4}-\d\d-\d\d\)\.txt/);
    await expectStatus(page, 'f.txt', 'Synced');
    await getRow(page, 'f.txt').click();
    await expect(getEditor(page)).toHaveValue('from B');
    await press(page, 'Back');
    await getRow(page, 'f (conflict').click();
    await getRow(page, 'Conflict copy').click();
    await expect(getEditor(page)).toHaveValue('from A');
    await press(page, 'Back');
  }

  await getRow(a.page, 'f (conflict').click();
  await choose(a.page, 'Keep the conflict copy');
  await expect(getRow(b.page, 'f (conflict')).toHaveCount(0);
  await getRow(b.page, 'f.txt').click();
  await expect(getEditor(b.page)).toHaveValue('from A');
});

test('shows a rename, a move, a delete and its undo on a second device', async ({ a, b }) => {
  await createFolder(a.page, 'Отчёты 😀');
  await addFiles(a.page, { 'draft.txt': 'text' });

  await chooseFromMenu(a.page, 'draft.txt', 'Rename');
  await submitName(a.page, '<b>final & "done".txt');
  await expect(getRow(b.page, '<b>final & "done".txt')).toBeVisible();

  await chooseFromMenu(a.page, '<b>final & "done".txt', 'Move');
  await getRow(a.page, 'Отчёты 😀').click();
  await press(a.page, 'Move here');
  await expect(getRow(b.page, 'Отчёты 😀')).toContainText('1 item');

  await chooseFromMenu(a.page, 'Отчёты 😀', 'Delete');
  await expect(b.page.getByText('No files yet')).toBeVisible();
  await press(a.page, 'Undo');
  await expect(getRow(b.page, 'Отчёты 😀')).toContainText('1 item');
});

test('offers to replace or keep both when a name exists', async ({ a: { page } }) => {
  await addFiles(page, { 'notes.txt': 'first' });
  await addFiles(page, { 'NOTES.txt': 'second' });
  await choose(page, 'Keep both');
  await expect(getRow(page, 'NOTES (2).txt')).toBeVisible();

  await addFiles(page, { 'notes.txt': 'the third' });
  await choose(page, 'Replace');

  await expect(getRow(page, 'notes.txt')).toContainText('9 B');
});

test('opens an image and a video in the app, and hands other types to the system', async ({
  a: { page },
}) => {
  await addFiles(page, {
    'a #1.jpg': readMatchingSample(/\.jpg$/i),
    'b.mp4': readMatchingSample(/\.mp4$/i),
    'c%.pdf': 'pdf',
  });

  await getRow(page, 'a #1.jpg').click();
  await expect(page.getByRole('img', { name: 'a #1.jpg' })).toBeVisible();
  await press(page, 'Back');
  await getRow(page, 'b.mp4').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await press(page, 'Back');
  const downloadEvent = page.waitForEvent('download');
  await getRow(page, 'c%.pdf').click();

  const download = await downloadEvent;
  expect([download.suggestedFilename(), await readStream(await download.createReadStream())]).toEqual([
    'c%.pdf',
    'pdf',
  ]);
});

test('asks before it drops unsaved text', async ({ a: { page } }) => {
  await addFiles(page, { 'notes.txt': 'first' });
  await getRow(page, 'notes.txt').click();
  await getEditor(page).fill('second');

  await press(page, 'Back');
  await choose(page, 'Save');

  await getRow(page, 'notes.txt').click();
  await expect(getEditor(page)).toHaveValue('second');
});

test('keeps typed text when another device changes the open file', async ({ a, b }) => {
  await addFiles(a.page, { 'notes.txt': 'first' });
  await getRow(b.page, 'notes.txt').click();
  await getEditor(b.page).fill('typed on B');

  await getRow(a.page, 'notes.txt').click();
  await saveText(a.page, 'saved on A');
  await expect(b.page.getByText('Saving keeps both versions')).toBeVisible();
  await press(b.page, 'Save');

  await expect(getRow(a.page, 'notes (conflict')).toBeVisible();
  await expect(getEditor(b.page)).toHaveValue('typed on B');
});

test('finds files in any folder, ignoring case and accents', async ({ a: { page } }) => {
  await createFolder(page, 'Work');
  await getRow(page, 'Work').click();
  await addFiles(page, { 'Résumé.pdf': 'pdf', 'Other.pdf': 'other' });
  await press(page.getByRole('navigation', { name: 'Folder path' }), 'Files');

  await page.getByRole('searchbox').fill(' RESUME ');

  await expect(getRow(page, 'Résumé.pdf')).toContainText('In Work');
  await expect(getRow(page, 'Other.pdf')).toHaveCount(0);
});

test('restores one deleted file, and deletes another for good with the password', async ({
  a: { page },
  login,
}) => {
  await addFiles(page, { 'keep.txt': 'keep', 'drop.txt': 'drop' });
  await expectStatus(page, 'drop.txt', 'Synced');
  await press(page, 'Select');
  await press(page, 'Select all');
  await expect(page.getByText('2 selected')).toBeVisible();
  await press(page, 'Delete');
  await press(page, 'Recently deleted');

  await page.getByRole('checkbox', { name: 'keep.txt' }).click();
  await press(page, 'Restore');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'drop.txt' }).click();
  await press(page, 'Delete for good');
  await page.getByLabel('Account password').fill('not the password');
  await choose(page, 'Delete for good');
  await expect(page.getByText('That is not your account password.')).toBeVisible();
  await page.getByLabel('Account password').fill(login.password);
  await choose(page, 'Delete for good');

  await expect(page.getByText('Nothing here')).toBeVisible();
  await press(page, 'Back');
  await expect(getRow(page, 'keep.txt')).toBeVisible();
});
