import sharp from 'sharp';

import { createSelection } from '@/lib/jobs/selection';

import { expect, test } from '../support/fixtures';

const PHOTO_PATH = 'dev/sampleLibrary/photos/dogs.jpg';

test('contacts', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'sample' });
  const { page } = device;
  await device.signUp();
  await page.getByRole('button', { name: /^Contacts/ }).click();
  await expect(page.getByText('No contacts backed up yet')).toBeVisible();
  await device.capture('records/contacts-empty');

  const photo = await sharp(PHOTO_PATH).resize(240, 240).toBuffer();
  await device.control(
    ({ phone }, base64) =>
      phone.contacts.setContact({
        givenName: 'Alexandria-Wilhelmina',
        familyName: 'Featherstonehaugh of the Long Meadow Kennels',
        emails: [{ value: 'alexandria.wilhelmina.featherstonehaugh@kennels.example' }],
        photo: base64,
      }),
    photo.toString('base64'),
  );
  await device.runJob({ type: 'backup', selection: createSelection(['contact']) });
  await expect(page.getByText('45 contacts')).toBeVisible();
  await device.capture('records/contacts');

  await page.getByRole('button', { name: /Amara Bennett/ }).click();
  await expect(page.getByText('Architect')).toBeVisible();
  await device.capture('records/contact');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /Alexandria/ }).click();
  await expect(page.getByRole('button', { name: 'Export contact' })).toBeVisible();
  await device.capture('records/contact-long-name');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setConnectionType('none');
  await page.getByRole('searchbox').fill('Quixote');
  await expect(page.getByText('No results')).toBeVisible();
  await device.capture('records/contacts-offline-no-results');
});

test('calendars', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'sample' });
  const { page } = device;
  await device.signUp();
  await device.runJob({ type: 'backup', selection: createSelection(['calendarEvent']) });
  await page.getByRole('button', { name: /^Calendars/ }).click();
  await expect(page.getByText('Design review')).toBeVisible();
  await device.capture('records/events');

  await page.getByRole('button', { name: /Design review/ }).click();
  await expect(page.getByText('15 minutes before')).toBeVisible();
  await device.capture('records/event');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Repeating' }).click();
  await expect(page.getByText('Team check-in')).toBeVisible();
  await device.capture('records/events-repeating');

  await page.getByRole('button', { name: /Team check-in/ }).click();
  await expect(page.getByText('Every week')).toBeVisible();
  await device.capture('records/event-series');
});
