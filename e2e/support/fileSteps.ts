import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { getButton } from './accountSteps';
import type { PreviewDevice } from './previewDevice';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/public/sample-library');

export function readMatchingSample(namePattern: RegExp): Buffer {
  const name = readdirSync(SAMPLE_DIRECTORY).find((candidate) => namePattern.test(candidate));
  return readFileSync(path.join(SAMPLE_DIRECTORY, name ?? ''));
}

export async function openFilesTab({ page }: PreviewDevice): Promise<Page> {
  await page.getByRole('tab', { name: 'Files' }).click();
  return page;
}

export async function press(scope: Page | Locator, name: string): Promise<void> {
  await getButton(scope, name).click();
}

/** Presses a button of the open sheet. */
export async function choose(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** `name` is the start of the row's title. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}`) });
}

export async function expectStatus(page: Page, name: string, status: string): Promise<void> {
  await expect(getRow(page, name).getByRole('img', { name: status, exact: true })).toBeVisible();
}

export async function chooseFromMenu(page: Page, name: string, action: string): Promise<void> {
  await press(page, `More actions for ${name}`);
  await choose(page, action);
}

export async function addFiles(page: Page, files: Record<string, string | Buffer>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add');
  await choose(page, 'Add files');
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
  );
}

export async function submitName(page: Page, name: string): Promise<void> {
  const field = page.getByRole('dialog').getByRole('textbox', { name: 'Name' });
  await field.fill(name);
  await field.press('Enter');
}

export async function createFolder(page: Page, name: string): Promise<void> {
  await press(page, 'Add');
  await choose(page, 'New folder');
  await submitName(page, name);
  await expect(getRow(page, name)).toBeVisible();
}

export function getEditor(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

/** Replaces the text in the open editor, saves it and returns to the list. */
export async function saveText(page: Page, text: string): Promise<void> {
  await getEditor(page).fill(text);
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await press(page, 'Back');
}

/** Edits `name` on both devices while they are offline, the second one last, and reconnects them. */
export async function editOffline(name: string, edits: [PreviewDevice, string][]): Promise<void> {
  for (const [device] of edits) await device.setConnectionType('none');
  for (const [{ page }, text] of edits) {
    await getRow(page, name).click();
    await saveText(page, text);
    await expectStatus(page, name, 'Pending');
  }
  for (const [device] of edits) await device.setConnectionType('wifi');
}
