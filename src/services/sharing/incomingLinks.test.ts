import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests } from '@dev/testing/itemUploads';
import { shareFiles } from '@dev/testing/linkVisits';
import type { TestDevice } from '@dev/testing/testDevice';

const PASSCODE = '246810';

let device: TestDevice;
let url: string;

beforeEach(async () => {
  device = await createTestDevice({ isStarted: true });
  ({ url } = await shareFiles(device.services, { 'a.txt': 'a' }));
});

async function getVisitStatus(target = device): Promise<string | undefined> {
  await target.clock.waitUntilIdle();
  return target.app.incomingLinks.state.getState()?.visit.state.getState().status;
}

test('opens a link without an account', async () => {
  const recipient = await device.linkDevice({ isSignedIn: false, isStarted: true });

  recipient.phone.deepLinks.openUrl(url);

  expect(await getVisitStatus(recipient)).toBe('open');
});

test("sends no account token to the link's server", async () => {
  const authorizations: (string | null)[] = [];
  device.server.intercept((request, proceed) => {
    if (request.url.pathname.startsWith('/s/')) authorizations.push(request.headers.get('Authorization'));
    return proceed();
  });

  device.phone.deepLinks.openUrl(url);
  await getVisitStatus();

  expect(authorizations).toEqual([null, null]);
});

test('holds a link that launches the app until the passcode is entered', async () => {
  await device.app.lock.setPasscode(PASSCODE);
  device.phone.deepLinks.initialUrl = url;

  await device.restart();
  expect(await getVisitStatus()).toBeUndefined();
  expect(countRequests(device, 'openLink')).toBe(0);
  await device.app.lock.enterPasscode(PASSCODE);

  expect(await getVisitStatus()).toBe('open');
});

test('does not reveal a held link to someone who signs out from the lock screen', async () => {
  await device.app.lock.setPasscode(PASSCODE);
  await device.restart();
  device.phone.deepLinks.openUrl(url);

  await device.waitFor(device.app.session.signOut());

  expect(await getVisitStatus()).toBeUndefined();
});

test('uses one view for a link that is opened twice', async () => {
  device.phone.deepLinks.openUrl(url);
  await getVisitStatus();
  device.app.incomingLinks.closeLink();

  device.phone.deepLinks.openUrl(url);

  expect(await getVisitStatus()).toBe('open');
  expect(countRequests(device, 'openLink')).toBe(1);
});
