import type { Locator, Page } from '@playwright/test';

export function getTiles(page: Page): Locator {
  return page.getByTestId('tile-list').getByLabel(/^(Photo|Video), /);
}

export async function openGallery(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Gallery' }).click();
}

/** Drags from `start` by `distance`, in steps, as a finger would. */
export async function drag(
  page: Page,
  start: { x: number; y: number },
  distance: { x: number; y: number },
): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance.x, start.y + distance.y, { steps: 12 });
  await page.mouse.up();
}

/** Moves two touches apart, or together, around the center of the screen. */
export async function pinch(page: Page, startDistance: number, endDistance: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (distance: number) => [
    { id: 0, x: 195 - distance / 2, y: 400 },
    { id: 1, x: 195 + distance / 2, y: 400 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(startDistance),
  });
  for (let step = 1; step <= 12; step += 1) {
    const touchPoints = getTouchPoints(startDistance + ((endDistance - startDistance) * step) / 12);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
