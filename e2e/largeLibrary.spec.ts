import { createExifJpeg } from '@dev/testing/exifJpeg';

import { getButton } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getPeople, openPeople } from './support/people';
import type { PreviewDevice } from './support/previewDevice';

const PHOTO_COUNT = 3_000;
const MAX_MOUNTED_PERSON_COUNT = 80;

/** Adds small photos, which differ in the bytes after the end of the image. */
async function addPhotos(device: PreviewDevice): Promise<void> {
  await device.control(
    (controls, { jpeg, length }) => {
      controls.addMediaFiles(
        Array.from({ length }, (_, index) => ({
          name: `IMG_${index}.JPG`,
          bytes: Uint8Array.of(...jpeg, index >> 8, index),
        })),
      );
    },
    { jpeg: await createExifJpeg({}), length: PHOTO_COUNT },
  );
}

/** Writes 5,000 people to the index, all in its one photo. Every tenth is named "Zoë N". */
function addPeople(device: PreviewDevice): Promise<void> {
  return device.control((controls) => {
    const { sqlite } = controls.phone;
    sqlite.query(`
      with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 5000)
      insert into faces (contentHash, faceIndex, clusterId, area, box, embedding)
      select contentHash, n, printf('%04d', n), 1, '{"x":0.2,"y":0.2,"width":0.5,"height":0.5}', ''
      from numbers, items`);
    sqlite.query(`
      insert into clusterPeople (clusterId, personId, label, isHidden)
      select clusterId, clusterId, 'Zoë ' || faceIndex, 0 from faces where faceIndex % 10 = 0`);
    controls.getServices().context.changes.notify('items');
  });
}

test('two searches narrow a selection of 3,000 photos', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();
  await addPhotos(device);
  await getButton(page, 'Choose what to back up').click();
  await getButton(page, /^Photos Allow access/).click();
  await getButton(page, /^Photos 3,000 new/).click();

  await page.getByRole('searchbox').fill('IMG_1');
  await getButton(page, 'Deselect matches').click();
  await expect(page.getByText('1,889 selected', { exact: true })).toBeVisible();
  await page.getByRole('searchbox').fill('IMG_11');
  await getButton(page, 'Select matches').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Back up 2,000 items')).toBeVisible();
});

test('searches 5,000 people from the first match, with a bounded number of cells', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 1 });
  const { page } = device;
  await device.signUp();
  await device.runJob();
  await addPeople(device);
  await openPeople(page);
  await getPeople(page).first().hover();
  await page.mouse.wheel(0, 200_000);
  await expect(getPeople(page, /^Unnamed/).first()).toBeAttached();
  expect(await getPeople(page).count()).toBeLessThan(MAX_MOUNTED_PERSON_COUNT);

  await page.getByRole('searchbox').fill('zoe 2');

  await expect(getPeople(page, 'Zoë 20, 1 photo')).toBeInViewport();
  await expect(getPeople(page, /^(Unnamed|Zoë 10,)/)).toHaveCount(0);
});
