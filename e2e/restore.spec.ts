import { getButton } from './support/accountSteps';
import { countAssets, expectHeading, getSheetButton, listAssetHashes } from './support/backupSteps';
import { expect, test as baseTest } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

const PHOTO_COUNT = 6;

const test = baseTest.extend<{ source: PreviewDevice; target: PreviewDevice }>({
  source: async ({ openDevice }, provide) => {
    const source = await openDevice('a', { library: PHOTO_COUNT });
    await source.signUp();
    await source.runJob();
    await provide(source);
  },
  target: async ({ openDevice, source: _source }, provide) => {
    const target = await openDevice('b');
    await target.signIn();
    await provide(target);
  },
});

test('a new phone is offered the restore, and gets the same bytes', async ({ source, target }) => {
  await getButton(target.page, 'Restore to this phone').click();
  await expect(target.page.getByRole('dialog')).toContainText('Contacts will be merged, duplicates skipped');
  await getSheetButton(target, 'Restore').click();

  await expectHeading(target, 'Restore finished');
  expect(await listAssetHashes(target)).toEqual(await listAssetHashes(source));
});

test('restores only the selected photos', async ({ target }) => {
  await getButton(target.page, 'Restore').click();
  await getButton(target.page, /^Photos All 6/).click();
  await getButton(target.page, 'Deselect all').click();
  await target.page.getByRole('checkbox', { name: /^IMG/ }).first().click();
  await getButton(target.page, 'Done').click();
  await getButton(target.page, /^Restore 1 item/).click();
  await getSheetButton(target, 'Restore').click();

  await expectHeading(target, 'Restore finished');
  expect(await countAssets(target)).toBe(1);
});

test('the summary names the photos that the phone already has', async ({ source }) => {
  await getButton(source.page, 'Restore').click();
  await getButton(source.page, /^Restore 6 items/).click();
  await getSheetButton(source, 'Restore').click();

  await expect(source.page.getByText('Already on this phone')).toHaveCount(PHOTO_COUNT);
  expect(await countAssets(source)).toBe(PHOTO_COUNT);
});

test('a restore that is larger than the free space is refused before it starts', async ({ target }) => {
  await target.control(({ phone }) => void (phone.fileSystem.capacityBytes = 50_000));

  await getButton(target.page, 'Restore to this phone').click();

  await expect(target.page.getByRole('alert')).toContainText('Not enough space');
  await expect(getSheetButton(target, 'Restore')).toBeDisabled();
});
