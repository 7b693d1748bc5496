import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { enlargeText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
export const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Longer than the app's transitions and layout updates, which run in JavaScript and cannot be awaited. */
const TRANSITION_DURATION_MS = 450;

async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips a second page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Writes `artifacts/screenshots/NAME-VARIANT.png` for the variants light, dark, small and large-text, and fails the
 * test at its end on a serious or critical axe violation in either color scheme. `name` is `feature/state`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await writeScreenshot(page, `${name}-light`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, `${name}-dark`);
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}-dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });

  const restoreText = await enlargeText(page);
  await writeScreenshot(page, `${name}-large-text`);
  await restoreText();

  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_VIEWPORT);
  await writeScreenshot(page, `${name}-small`);
  await page.setViewportSize(viewport);

  expect.soft(await listSeriousViolations(page), `axe violations in ${name}-light`).toEqual([]);
}
