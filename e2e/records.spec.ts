import { readFile } from 'node:fs/promises';

import { createSelection } from '@/lib/jobs/selection';

import { expect, test } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

const SAMPLE_CONTACT_COUNT = 44;

function listContacts(device: PreviewDevice): Promise<string[]> {
  return device.control(({ phone }) =>
    phone.contacts
      .getContacts()
      .map((contact) => JSON.stringify(contact))
      .sort(),
  );
}

async function restoreThroughScreens({ page }: PreviewDevice): Promise<void> {
  await page.getByRole('button', { name: 'Restore', exact: true }).last().click();
  await page.getByRole('button', { name: /^Restore \d+ items/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Contacts will be merged, duplicates skipped');
  await sheet.getByRole('button', { name: 'Restore' }).click();
}

test('contact restore: a second device gets the contacts, and a second restore adds none', async ({
  openDevice,
}) => {
  const a = await openDevice('a', { library: 'sample' });
  await a.signUp();
  await a.runJob({ type: 'backup', selection: createSelection(['contact']) });
  const b = await openDevice('b', { library: 'empty' });
  await b.signIn();

  await restoreThroughScreens(b);
  await expect.poll(() => listContacts(b)).toEqual(await listContacts(a));
  await b.page.getByRole('button', { name: 'Back' }).click();
  await restoreThroughScreens(b);

  await expect(b.page.getByText(`${SAMPLE_CONTACT_COUNT} skipped`).first()).toBeVisible();
  expect(await listContacts(b)).toHaveLength(SAMPLE_CONTACT_COUNT);
});

test('a linked device finds a contact offline and exports it', async ({ openDevice }) => {
  const a = await openDevice('a', { library: 'sample' });
  await a.signUp();
  await a.runJob({ type: 'backup', selection: createSelection(['contact']) });
  const b = await openDevice('b', { library: 'empty' });
  await b.signIn();
  const { page } = b;
  await page.getByRole('button', { name: /^Contacts/ }).click();
  await expect(page.getByText('+1 202 555 0143')).toBeVisible();
  await b.setConnectionType('none');

  await page.getByRole('searchbox').fill('555-0188');
  await page.getByRole('button', { name: /Amara Bennett/ }).click();
  await expect(page.getByText('29 February')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export contact' }).click();

  expect((await download).suggestedFilename()).toBe('Amara Bennett.vcf');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('BDAY:--02-29');
});

test('one event is restored from its own screen', async ({ openDevice }) => {
  const a = await openDevice('a', { library: 'sample' });
  await a.signUp();
  await a.runJob({ type: 'backup', selection: createSelection(['calendarEvent']) });
  const b = await openDevice('b', { library: 'empty' });
  await b.signIn();

  await b.page.getByRole('button', { name: /^Calendars/ }).click();
  await b.page.getByRole('button', { name: /Dentist/ }).click();
  await b.page.getByRole('button', { name: 'Restore to this phone' }).click();

  const listTitles = () =>
    b.control(({ phone }) => [...phone.calendars.events.values()].map(({ title }) => title));
  await expect.poll(listTitles).toEqual(['Dentist']);
});
