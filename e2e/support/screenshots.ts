import path from 'node:path';

import type { Page } from '@playwright/test';

const VARIANTS = {
  default: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 568 }, textScale: 1 },
  large: { viewport: { width: 430, height: 932 }, textScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, textScale: 2 },
};
/** Longer than the app's transitions, which run in JavaScript and cannot be awaited. */
const TRANSITION_DURATION_MS = 450;

const variantName = (process.env.SCREENSHOT_VARIANT ?? 'default') as keyof typeof VARIANTS;
if (!(variantName in VARIANTS))
  throw new Error(`SCREENSHOT_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}`);

export const SCREENSHOT_VARIANT = VARIANTS[variantName];

/** Runs in the page. react-native-web has no font scale, so this multiplies the size of each text but icons. */
function scaleText(scale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  for (const element of elements.filter(({ dataset }) => dataset.isScaled === undefined)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/ionicons/i.test(fontFamily)) continue;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.isScaled = '';
  }
}

/** Writes `artifacts/screenshots/VARIANT/NAME-light.png` and `NAME-dark.png`. `name` is `feature/state`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    if (SCREENSHOT_VARIANT.textScale !== 1) await page.evaluate(scaleText, SCREENSHOT_VARIANT.textScale);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.evaluate(() => document.fonts.ready);
    const filePath = path.join(
      __dirname,
      '../../artifacts/screenshots',
      variantName,
      `${name}-${colorScheme}.png`,
    );
    await page.screenshot({ path: filePath });
  }
}
