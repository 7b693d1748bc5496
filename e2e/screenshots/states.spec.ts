import { createSelection } from '@/lib/jobs/selection';

import { getButton } from '../support/accountSteps';
import { addFiles, openFilesTab } from '../support/fileSteps';
import { expect, test } from '../support/fixtures';

for (const state of ['loading', 'error'] as const) {
  test(`each tab in its ${state} state`, async ({ openDevice }) => {
    const device = await openDevice('a', { library: 'empty' });
    await device.signUp();
    await device.control(({ phone, storage }) => {
      phone.reportError = () => undefined;
      return storage.flush();
    });
    await getButton(device.page, 'Back up now').waitFor();
    await device.control(async ({ app, phone: { sqlite } }, isLoading) => {
      const query = sqlite.query.bind(sqlite);
      sqlite.query = (sql, parameters) => {
        if (!/^\s*(select|with)/i.test(sql)) return query(sql, parameters);
        if (isLoading) return new Promise(() => undefined) as never;
        throw new Error('disk I/O error');
      };
      // Leaving the signed-in state for one frame unmounts the screens, which drops their cached queries.
      const signedInState = app.session.state.getState();
      app.session.state.setState({ status: 'loading' }, true);
      await new Promise(requestAnimationFrame);
      app.session.state.setState(signedInState, true);
    }, state === 'loading');

    for (const name of ['Home', 'Files', 'Gallery', 'People']) {
      await device.page.getByRole('tab', { name }).click();
      await device.capture(`${name.toLowerCase()}/${state}`);
    }
  });
}

test('a screen that throws while it renders', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  await device.control(({ phone }) => {
    window.reportError = () => undefined;
    // React cannot render an object as text.
    Object.assign(phone.deviceInfo, { appVersion: {} });
  });
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(device.page, 'Try again').waitFor();
  await device.capture('app/crash');
});

test('the auto-upload sheet, and warnings before a restore and a sign-out', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'sample' });
  const { page } = device;
  await device.signUp();
  await getButton(page, 'Auto-upload off').click();
  await device.capture('home/auto-upload');
  await getButton(page, 'Close').click();

  await device.runJob({ type: 'backup', selection: createSelection(['contact']) });
  await device.control(({ phone }) => void (phone.contacts.permission.status = 'limited'));
  await device.leaveInBackground(1_000);
  await getButton(page, 'Restore').click();
  await page.getByRole('button', { name: /^Restore \d+ items/ }).click();
  await expect(page.getByText('it may add duplicates')).toBeVisible();
  await device.capture('restore/limited-contacts');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await device.setConnectionType('none');
  await addFiles(await openFilesTab(device), { 'Notes.txt': 'Meet at nine.' });
  await page.getByText('1 file added').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change in Files has not been uploaded')).toBeVisible();
  await device.capture('settings/sign-out-pending-changes');
});
