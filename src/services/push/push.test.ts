import { FakePushService } from '@dev/fakes/fakePushService';
import { listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';

import { followFeed } from './followFeed';

const POLL = /^POST \/push\/poll/;

async function createDevices() {
  const sender = await createTestDevice({ photoCount: 1 });
  return { sender, receiver: await sender.linkDevice({ isStarted: true }) };
}

test('a push message makes the device read the feed', async () => {
  const sender = await createTestDevice({ photoCount: 1 });
  const receiver = await sender.linkDevice();
  const push = new FakePushService();
  followFeed(receiver.context, { feed: receiver.services.feed, push });
  await receiver.clock.waitUntilIdle();
  await sender.runBackup();

  push.sendMessage(receiver.context.deviceId);
  await receiver.clock.waitUntilIdle();

  expect(await listStoredItems(receiver)).toHaveLength(1);
});

test("another device's backup arrives without a refresh", async () => {
  const { sender, receiver } = await createDevices();

  await sender.runBackup();
  await receiver.clock.advance(5_000);

  expect(await listStoredItems(receiver)).toHaveLength(1);
});

test('does not poll in the background', async () => {
  const { receiver } = await createDevices();
  receiver.phone.appLifecycle.setState('background');
  const pollCount = receiver.phone.network.countRequests(POLL);

  await receiver.clock.advance(5 * 60_000);

  expect(receiver.phone.network.countRequests(POLL)).toBe(pollCount);
});

test('backs off while polls fail, and catches up afterwards', async () => {
  const { sender, receiver } = await createDevices();
  const removeFault = receiver.phone.network.injectFault({ proxyStatus: 502 }, { count: Infinity });
  await receiver.clock.advance(10 * 60_000);
  expect(receiver.phone.network.countRequests(POLL)).toBeLessThan(20);
  await sender.runBackup();

  removeFault();
  await receiver.clock.advance(2 * 60_000);

  expect(await listStoredItems(receiver)).toHaveLength(1);
});

test('without push, the feed is read when the app opens', async () => {
  const { sender, receiver } = await createDevices();
  receiver.phone.network.injectFault('hang', { match: POLL, count: Infinity });
  receiver.phone.appLifecycle.setState('background');
  await sender.runBackup();

  receiver.phone.appLifecycle.setState('active');
  await receiver.clock.waitUntilIdle();

  expect(await listStoredItems(receiver)).toHaveLength(1);
});
