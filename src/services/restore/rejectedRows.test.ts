import { alterJson } from '@dev/testing/alteredResponses';
import { listStoredItems, selectPhotos } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';

import { countRejectedItems } from '@/database/items/rejectedRowQueries';
import { listJobItemResults } from '@/database/jobs/jobSummaryQueries';
import { getFeed, type FeedPage, type Item } from '@/lib/api/generated';

const OTHER_ID = '00000000-0000-4000-8000-000000000000';

/** Backs up two photos, and links a phone to which the server sends the first one's row with `changes`. */
async function linkPhoneWithAlteredRow(changes: Partial<Item>) {
  const oldPhone = await createTestDevice({ photoCount: 2 });
  await oldPhone.runBackup();
  const [alteredRow] = (await getFeed({ client: oldPhone.context.api })).items as [Item];
  alterJson<FeedPage>(oldPhone, 'getFeed', (page) => ({
    ...page,
    items: page.items.map((row) => (row.id === alteredRow.id ? { ...row, ...changes } : row)),
  }));
  const newPhone = await oldPhone.linkDevice();
  await newPhone.services.feed.pull();
  return newPhone;
}

test.each<Partial<Item>>([{ version: 7 }, { deviceId: OTHER_ID }, { kind: 'contact' }])(
  'a restore counts a row that was altered to %j as failed',
  async (changes) => {
    const newPhone = await linkPhoneWithAlteredRow(changes);

    expect(await newPhone.runRestore()).toMatchObject({ state: 'done', total: 2, done: 1, failedCount: 1 });
  },
);

test('the summary gives the reason', async () => {
  const newPhone = await linkPhoneWithAlteredRow({ version: 7 });

  const job = await newPhone.runRestore();

  expect(
    await listJobItemResults(newPhone.context.database, job.id, 'failed', { offset: 0, limit: 10 }),
  ).toMatchObject([{ category: 'photo', name: '', errorCode: 'integrity_failure' }]);
});

test('the count is known before a restore starts', async () => {
  const newPhone = await linkPhoneWithAlteredRow({ version: 7 });

  expect(await countRejectedItems(newPhone.context.database)).toBe(1);
});

test('a restore of chosen items does not fail for a rejected row', async () => {
  const newPhone = await linkPhoneWithAlteredRow({ version: 7 });
  const selection = selectPhotos((await listStoredItems(newPhone)).map((item) => item.id));

  const job = await newPhone.runJob({ type: 'restore', sourceDeviceId: null, selection });

  expect(job).toMatchObject({ total: 1, done: 1, failedCount: 0 });
});
