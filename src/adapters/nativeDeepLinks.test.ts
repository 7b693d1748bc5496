import { AppState, Linking } from 'react-native';

import { nativeDeepLinks } from './nativeDeepLinks';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  Linking: { addEventListener: jest.fn(), getInitialURL: jest.fn() },
}));

async function activateApp(launchUrl: string): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await new Promise(setImmediate);
}

test('delivers the link that started a new activity once', async () => {
  const listener = jest.fn();
  nativeDeepLinks.addUrlListener(listener);

  await activateApp('copal://s?url=first');
  await activateApp('copal://s?url=first');

  expect(listener.mock.calls).toEqual([['copal://s?url=first']]);
});

test('does not repeat the initial link when the app becomes active', async () => {
  const listener = jest.fn();
  nativeDeepLinks.addUrlListener(listener);
  jest.mocked(Linking.getInitialURL).mockResolvedValue('copal://s?url=second');

  expect(await nativeDeepLinks.getInitialUrl()).toBe('copal://s?url=second');
  await activateApp('copal://s?url=second');

  expect(listener).not.toHaveBeenCalled();
});
