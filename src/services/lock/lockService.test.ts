import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import type { LockState } from './lockService';

const PASSCODE = '246810';
const HOUR_MS = 3_600_000;

async function createUnlockedDevice(): Promise<TestDevice> {
  const device = await createTestDevice({ isStarted: true });
  await device.app.lock.setPasscode(PASSCODE);
  return device;
}

async function createLockedDevice(): Promise<TestDevice> {
  const device = await createUnlockedDevice();
  await device.restart();
  return device;
}

async function enterWrongPasscodes(device: TestDevice, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) await device.app.lock.enterPasscode('000000');
}

function getLockState(device: TestDevice): LockState {
  return device.app.lock.state.getState();
}

test('stores the passcode stretched, and only in the secure store', async () => {
  const { phone } = await createUnlockedDevice();

  expect(JSON.parse(phone.secureStore.entries.get('passcode') ?? '')).toMatchObject({
    iterationCount: 310_000,
  });
  expect([...phone.secureStore.entries.values(), ...phone.preferences.entries.values()].join()).not.toContain(
    PASSCODE,
  );
});

test('locks at launch until the passcode is entered', async () => {
  const device = await createLockedDevice();
  expect(getLockState(device).isLocked).toBe(true);

  await device.app.lock.enterPasscode(PASSCODE);

  expect(getLockState(device).isLocked).toBe(false);
});

test('accepts only the new passcode after a change', async () => {
  const { app } = await createUnlockedDevice();

  await app.lock.setPasscode('135790');

  expect([await app.lock.enterPasscode(PASSCODE), await app.lock.enterPasscode('135790')]).toEqual([
    false,
    true,
  ]);
});

test('does not lock after the passcode was removed', async () => {
  const device = await createUnlockedDevice();

  await device.app.lock.removePasscode();
  await device.restart();

  expect(getLockState(device).isLocked).toBe(false);
  expect(device.phone.screenProtection.isAppSwitcherCovered).toBe(false);
});

describe('in the background', () => {
  test.each([
    [59_000, false],
    [60_000, true],
  ])('after %d ms, isLocked is %s', async (durationMs, isLocked) => {
    const device = await createUnlockedDevice();

    device.phone.appLifecycle.setState('background');
    await device.clock.jump(durationMs);
    device.phone.appLifecycle.setState('active');

    expect(getLockState(device).isLocked).toBe(isLocked);
  });

  test.each([
    ['only the wall clock advanced, as in deep sleep', HOUR_MS],
    ['the clock was set back', -HOUR_MS],
  ])('locks when %s', async (_description, offsetMs) => {
    const device = await createUnlockedDevice();

    device.phone.appLifecycle.setState('background');
    device.clock.setTimeMs(device.clock.getTimeMs() + offsetMs);
    device.phone.appLifecycle.setState('active');

    expect(getLockState(device).isLocked).toBe(true);
  });

  test('covers the content as soon as the app switcher opens', async () => {
    const device = await createUnlockedDevice();

    device.phone.appLifecycle.setState('inactive');

    expect(getLockState(device).isAppActive).toBe(false);
    expect(device.phone.screenProtection.isAppSwitcherCovered).toBe(true);
  });
});

describe('after wrong entries', () => {
  test('the fifth blocks even the correct passcode', async () => {
    const device = await createLockedDevice();

    await enterWrongPasscodes(device, 5);

    expect(await device.app.lock.enterPasscode(PASSCODE)).toBe(false);
    expect(getLockState(device)).toMatchObject({ isLocked: true, blockedSeconds: 60 });
  });

  test('the fifth can still be correct', async () => {
    const device = await createLockedDevice();
    await enterWrongPasscodes(device, 4);

    await device.app.lock.enterPasscode(PASSCODE);

    expect(getLockState(device)).toMatchObject({ isLocked: false, remainingAttemptCount: 5 });
  });

  test('the block counts down, and ends after 60 s', async () => {
    const device = await createLockedDevice();
    await enterWrongPasscodes(device, 5);

    await device.clock.advance(59_000);
    expect(getLockState(device).blockedSeconds).toBe(1);
    await device.clock.advance(1_000);

    expect(await device.app.lock.enterPasscode(PASSCODE)).toBe(true);
  });

  test('the block survives a restart and a clock change', async () => {
    const device = await createLockedDevice();
    await enterWrongPasscodes(device, 5);

    device.clock.setTimeMs(device.clock.getTimeMs() + HOUR_MS);
    await device.restart();
    device.clock.setTimeMs(device.clock.getTimeMs() + HOUR_MS);
    await device.clock.advance(1_000);

    expect(getLockState(device)).toMatchObject({ isLocked: true, blockedSeconds: 59 });
  });

  test('a restart does not reset their count', async () => {
    const device = await createLockedDevice();
    await enterWrongPasscodes(device, 3);

    await device.restart();

    expect(getLockState(device).remainingAttemptCount).toBe(2);
  });
});

describe('biometrics', () => {
  test.each([
    { isEnabled: true, isRecognized: true, wrongEntryCount: 0, isLocked: false },
    { isEnabled: true, isRecognized: false, wrongEntryCount: 0, isLocked: true },
    { isEnabled: false, isRecognized: true, wrongEntryCount: 0, isLocked: true },
    { isEnabled: true, isRecognized: true, wrongEntryCount: 5, isLocked: true },
  ])('%j', async ({ isEnabled, isRecognized, wrongEntryCount, isLocked }) => {
    const device = await createLockedDevice();
    await device.app.lock.setBiometricsEnabled(isEnabled);
    device.phone.biometrics.isRecognized = isRecognized;
    await enterWrongPasscodes(device, wrongEntryCount);

    await device.app.lock.unlockWithBiometrics('Unlock');

    expect(getLockState(device).isLocked).toBe(isLocked);
  });
});

test('signing out removes the passcode and its block', async () => {
  const device = await createLockedDevice();
  await enterWrongPasscodes(device, 5);

  await device.app.session.signOut();

  expect(getLockState(device)).toMatchObject({ isEnabled: false, isLocked: false, blockedSeconds: 0 });
});
