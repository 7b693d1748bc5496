import { expect, type Locator, type Page } from '@playwright/test';

import { readPortraits } from '@dev/testing/portraits';

import type { PreviewDevice } from './previewDevice';

const INDEXING_TIMEOUT_MS = 240_000;

export async function backUpPortraits(device: PreviewDevice, names: string[]): Promise<void> {
  const files = (await readPortraits(names)).map(({ name, bytes }) => ({
    name,
    bytes: new Uint8Array(bytes),
  }));
  await device.control((controls, value) => void controls.addMediaFiles(value), files);
  await device.runJob();
}

export async function openPeople(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'People' }).click();
}

export function getPeople(page: Page, name: string | RegExp = /, \d+ photos?$/): Locator {
  return page.getByRole('button', { name });
}

export async function waitForIndexing(page: Page): Promise<void> {
  await expect(getPeople(page).first()).toBeVisible({ timeout: INDEXING_TIMEOUT_MS });
  await expect(page.getByText('Finding faces on this phone')).toBeHidden({ timeout: INDEXING_TIMEOUT_MS });
}

export async function choosePersonOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Person options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Starts and ends on the People tab. */
export async function namePerson(page: Page, person: Locator, name: string): Promise<void> {
  await person.click();
  await page.getByRole('button', { name: 'Add a name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getPeople(page, new RegExp(`^${name}, \\d`))).toBeVisible();
}
