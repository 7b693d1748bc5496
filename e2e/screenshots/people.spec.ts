import { expect, test } from '../support/fixtures';
import { getTiles } from '../support/gallery';
import { choosePersonOption, getPeople, namePerson, openPeople, waitForIndexing } from '../support/people';

test('people', async ({ openDevice }) => {
  test.slow();
  const device = await openDevice('a', { library: 32 });
  const { page } = device;
  await device.signUp();
  await openPeople(page);
  await expect(page.getByText('Faces appear after photos are backed up')).toBeVisible();
  await device.capture('people/empty');

  await page.getByRole('tab', { name: 'Home' }).click();
  await device.runJob();
  await device.setConnectionType('cellular');
  await openPeople(page);
  await expect(page.getByText('Waiting for Wi-Fi to find faces')).toBeVisible();
  await device.capture('people/waiting');
  await device.setConnectionType('wifi');
  await expect(getPeople(page).nth(2)).toBeVisible({ timeout: 240_000 });
  await device.capture('people/indexing');
  await waitForIndexing(page);
  for (const name of ['Robin', 'Sam', 'Alex Lindqvist'])
    await namePerson(page, getPeople(page, /^Unnamed/).first(), name);
  await device.capture('people/grid');

  await getPeople(page).first().click();
  await device.capture('people/person');
  await page.getByRole('button', { name: 'Person options' }).click();
  await device.capture('people/options');
  await page.getByRole('dialog').getByRole('button', { name: 'Rename' }).click();
  await device.capture('people/name');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await getTiles(page).first().click();
  await device.capture('people/selection');
  await page.getByRole('button', { name: 'Not this person' }).click();
  await device.capture('people/not-this-person');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await choosePersonOption(page, 'Merge with someone');
  await device.capture('people/merge');
  await getPeople(page).last().click();
  await device.capture('people/merge-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await choosePersonOption(page, 'Hide from People');
  await device.setConnectionType('none');
  await device.capture('people/offline');
  await page.getByRole('button', { name: 'People options' }).click();
  await page.getByRole('button', { name: 'Hidden people' }).click();
  await device.capture('people/hidden');
});
