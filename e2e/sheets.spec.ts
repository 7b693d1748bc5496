import { getButton } from './support/accountSteps';
import { expect, test as baseTest } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

const test = baseTest.extend<{ device: PreviewDevice }>({
  device: async ({ openDevice }, provide) => {
    const device = await openDevice('a', { library: 'empty' });
    await device.signUp();
    await getButton(device.page, 'Auto-upload off').click();
    await provide(device);
  },
});

test('dragging a sheet down closes it', async ({ device: { page } }) => {
  await page.getByRole('dialog').hover({ position: { x: 150, y: 12 } });
  await page.mouse.down();
  await page.mouse.move(160, 840, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the screen below a sheet is hidden from screen readers until a tap outside', async ({ device }) => {
  await expect(getButton(device.page, 'Back up now')).toBeHidden();

  await device.page.mouse.click(195, 100);

  await expect(getButton(device.page, 'Back up now')).toBeVisible();
});

test('signing out removes an open sheet', async ({ device }) => {
  await device.control(({ app }) => app.session.signOut());

  await expect(getButton(device.page, 'Create account')).toBeVisible();
  await expect(device.page.getByRole('dialog')).toBeHidden();
});
