import type { Page } from '@playwright/test';

const LARGE_TEXT_SCALE = 2;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. react-native-web has no font scale, so this marks each text element with its scaled size, and
 * returns the style sheet that applies the sizes. Disabling that sheet restores the text.
 */
function scaleText(scale: number): CSSStyleSheet {
  // react-native-web drops the scaling props, so they are read from the components that rendered `element`.
  function getTextScale(element: HTMLElement): number {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    let fiber = (hostFiber as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const sizes = [...document.body.querySelectorAll<HTMLElement>('*')]
    .filter(
      (element) =>
        element.matches('input, textarea') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, textScale: getTextScale(element) };
    });
  for (const { element, fontSize, lineHeight, textScale } of sizes) {
    element.dataset.scaledText = '';
    element.style.setProperty('--font-size', `calc(${fontSize} * ${textScale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${textScale})`,
    );
  }
  // The share page's content security policy ignores a style element.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '[data-scaled-text] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }',
  );
  document.adoptedStyleSheets = [sheet];
  return sheet;
}

/** Sets the font scale that the app's layout reads, and waits for the render. The share page has none. */
function setLayoutFontScale(page: Page, scale: number): Promise<unknown> {
  return page.evaluate((value) => {
    window.copal?.setFontScale(value);
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, scale);
}

/** Shows the text that is on the page now at 200%, until the returned function is called. */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  await setLayoutFontScale(page, LARGE_TEXT_SCALE);
  const sheet = await page.evaluateHandle(scaleText, LARGE_TEXT_SCALE);
  return async () => {
    await sheet.evaluate((value) => void (value.disabled = true));
    await setLayoutFontScale(page, 1);
  };
}
