import { startSender } from '@dev/testing/linkSender';
import { createTree, storeTree } from '@dev/testing/storedFiles';
import { range } from 'es-toolkit';

import { getRow, openFilesTab } from './support/fileSteps';
import { expect, test } from './support/fixtures';

const FILE_COUNT = 10_000;
const MAX_MOUNTED_ROW_COUNT = 80;

test('scrolls to the end of a folder of 10,000 files with a bounded number of rows', async ({
  openDevice,
  server,
  login,
}) => {
  test.slow();
  const sender = await startSender(server.url, login);
  const files = new Map(range(1, FILE_COUNT + 1).map((number) => [`Scan ${number}.pdf`, 'content']));
  await storeTree(sender.services.context, createTree({ Scans: files }));
  await sender.stop();
  const device = await openDevice('b');
  await device.signIn();
  const page = await openFilesTab(device);

  await getRow(page, 'Scans').click({ timeout: 120_000 });
  await getRow(page, 'Scan 1.pdf').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getRow(page, `Scan ${FILE_COUNT}.pdf`)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  expect(await getRow(page, 'Scan ').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
