import { AppState } from 'react-native';

import { expoScreenProtection } from './expoScreenProtection';

const mockActivity = { isSecure: false };

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() }, Platform: { OS: 'android' } }));
// Like the library, it sets the flag for a new key, and clears it with the last key.
jest.mock('expo-screen-capture', () => {
  const keys = new Set<string>();
  return {
    async preventScreenCaptureAsync(key: string) {
      if (!keys.has(key)) mockActivity.isSecure = true;
      keys.add(key);
    },
    async allowScreenCaptureAsync(key: string) {
      keys.delete(key);
      if (keys.size === 0) mockActivity.isSecure = false;
    },
  };
});

async function replaceActivity(): Promise<void> {
  mockActivity.isSecure = false;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await new Promise(setImmediate);
}

test('covers an activity that replaced the covered one', async () => {
  await expoScreenProtection.setAppSwitcherCovered(true);

  await replaceActivity();

  expect(mockActivity.isSecure).toBe(true);
});

test('uncovers an activity that replaced the covered one', async () => {
  await expoScreenProtection.setAppSwitcherCovered(true);
  await replaceActivity();

  await expoScreenProtection.setAppSwitcherCovered(false);

  expect(mockActivity.isSecure).toBe(false);
});
