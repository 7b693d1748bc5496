import { createTestDevice } from '@dev/testing/createTestDevice';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/components';
import { i18n } from '@/locales';
import type { AppServices } from '@/services/appServices';
import { ServicesProvider } from '@/state/services';

import { SessionGuard } from './SessionGuard';

// The icon font loads after the test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const backHandlers: (() => unknown)[] = [];

/** Like Android, calls the newest handler first, until one returns true. */
function pressBack(): void {
  act(() => void backHandlers.findLast((handler) => handler()));
}

function Content({ onBack }: { onBack: () => void }): null {
  useHardwareBack(true, onBack);
  return null;
}

async function renderGuard(isLocked: boolean): Promise<{ app: AppServices; onContentBack: jest.Mock }> {
  const { app } = await createTestDevice({ isSignedIn: false });
  app.lock.state.setState({ isEnabled: true, isAppActive: true, isLocked });
  const onContentBack = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <I18nextProvider i18n={i18n}>
        <ServicesProvider services={app}>
          <SessionGuard>
            <Content onBack={onContentBack} />
          </SessionGuard>
        </ServicesProvider>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  return { app, onContentBack };
}

beforeEach(() => {
  // The query cache would otherwise keep the process alive with its timers.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'exitApp').mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.push(handler as () => unknown);
    return { remove: () => void backHandlers.splice(backHandlers.indexOf(handler as () => unknown), 1) };
  });
});

test.each([
  ['at launch', true],
  ['later', false],
])('Back leaves an app that locked %s, and does not reach its content', async (_time, isLockedAtLaunch) => {
  const { app, onContentBack } = await renderGuard(isLockedAtLaunch);
  act(() => app.lock.state.setState({ isLocked: true }));

  pressBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(onContentBack).not.toHaveBeenCalled();
});

test('Back reaches the content again after unlocking', async () => {
  const { app, onContentBack } = await renderGuard(true);
  act(() => app.lock.state.setState({ isLocked: false }));

  pressBack();

  expect(onContentBack).toHaveBeenCalledTimes(1);
});
