import { execFileSync } from 'node:child_process';

import { listPortraitNames } from '@dev/testing/portraits';

import { expect, test } from './support/fixtures';
import { getTiles } from './support/gallery';
import {
  backUpPortraits,
  choosePersonOption,
  getPeople,
  namePerson,
  openPeople,
  waitForIndexing,
} from './support/people';
import type { PreviewDevice } from './support/previewDevice';

async function indexPortraits(device: PreviewDevice, names: string[]): Promise<void> {
  await device.signUp();
  await backUpPortraits(device, names);
  await openPeople(device.page);
  await waitForIndexing(device.page);
}

test('five photos of one face become one named person, apart from three others', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await indexPortraits(device, listPortraitNames(['a']));
  await expect(getPeople(page)).toHaveCount(1);

  await namePerson(page, getPeople(page), 'Mira');
  await backUpPortraits(device, listPortraitNames(['b', 'c', 'd']));

  await expect(getPeople(page, 'Unnamed person, 5 photos')).toHaveCount(3, { timeout: 90_000 });
  await expect(getPeople(page)).toHaveCount(4);
  await expect(getPeople(page).first()).toHaveAccessibleName('Mira, 5 photos');
});

test('a name reaches a second phone, and the server can read neither it nor an embedding', async ({
  openDevice,
  server,
}) => {
  const first = await openDevice('a', { library: 'empty' });
  await indexPortraits(first, ['a0', 'a1']);
  await namePerson(first.page, getPeople(first.page), 'Mira Lindqvist');
  const second = await openDevice('b');

  await second.signIn();
  await openPeople(second.page);

  await expect(getPeople(second.page, 'Mira Lindqvist, 2 photos')).toBeVisible();
  const [embedding] = await first.control(
    ({ phone }) => phone.sqlite.query('select embedding from faces')[0] ?? [],
  );
  const dump = execFileSync('pg_dump', [
    '--data-only',
    '--table=face_clusters',
    server.databaseUrl,
  ]).toString();
  const rows = (dump.match(/[\w+/]{100,}/g) ?? []).map((text) =>
    Buffer.from(text, 'base64').toString('latin1'),
  );
  expect(rows.length).toBeGreaterThan(1);
  for (const secret of ['Lindqvist', String(embedding)]) expect([dump, ...rows].join()).not.toContain(secret);
});

test('two people can be merged, and the merge undone', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await indexPortraits(device, ['a0', 'a1', 'b0']);

  await getPeople(page, '2 photos').click();
  await choosePersonOption(page, 'Merge with someone');
  await getPeople(page, 'Unnamed person, 1 photo').click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(getTiles(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getTiles(page)).toHaveCount(2);
});

test('a person can be hidden and shown again', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await indexPortraits(device, ['a0']);

  await getPeople(page).click();
  await choosePersonOption(page, 'Hide from People');
  await page.getByRole('button', { name: 'Hidden people' }).click();
  await getPeople(page).click();
  await choosePersonOption(page, 'Show in People');
  await expect(page.getByText('No one is hidden')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getPeople(page)).toHaveCount(1);
});

test('"Not this person" in the viewer moves the photo to someone else', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await indexPortraits(device, ['a0', 'a1', 'a2']);

  await getPeople(page).click();
  await getTiles(page).first().click();
  await page.getByRole('button', { name: 'Not this person' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getTiles(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getPeople(page)).toHaveText([/2 photos/, /1 photo/]);
});
