import type { Locator, Page } from '@playwright/test';

import type { PreviewDevice } from './previewDevice';

export const PASSCODE = '246810';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Fills the visible fields by label. Screens further down the stack can have the same labels. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Leads from Welcome to Private Key Setup. */
export async function submitSignUp({ page, login }: PreviewDevice): Promise<void> {
  await getButton(page, 'Create account').click();
  await fillFields(page, {
    'E-mail': login.email,
    Password: login.password,
    'Repeat password': login.password,
  });
  await getButton(page, 'Create account').click();
}

/** Leads from Welcome to Key Unlock. */
export async function submitSignIn({ page, login }: PreviewDevice): Promise<void> {
  await getButton(page, 'Sign in').click();
  await fillFields(page, { 'E-mail': login.email, Password: login.password });
  await getButton(page, 'Sign in').click();
}

/** Opens the Settings tab, then the row whose text starts with `rowTitle`. */
export async function openSettingsRow(page: Page, rowTitle: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
}

/** Waits until the pad has finished with the previous entry, then taps each digit. */
export async function enterPasscode(page: Page, digits: string): Promise<void> {
  await page.getByRole('status', { name: '0 of 6 digits entered' }).waitFor();
  for (const digit of digits) await getButton(page, digit).click();
}

export function setPasscode(device: PreviewDevice): Promise<void> {
  return device.control(({ app }, passcode) => app.lock.setPasscode(passcode), PASSCODE);
}
