import * as Library from 'expo-media-library';

import { expoMediaLibrary } from './expoMediaLibrary';

jest.mock('expo-media-library', () => ({ addListener: jest.fn(), getPermissionsAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('./androidAssetReader', () => ({}));
jest.mock('./iosAssetReader', () => ({ iosAssetReader: { getAssetDetails: jest.fn() } }));

async function readAssetWithPermission(status: string): Promise<void> {
  jest.mocked(Library.getPermissionsAsync).mockResolvedValue({ status } as never);
  await Promise.allSettled([expoMediaLibrary.getAssetDetails('ph://1')]);
}

test('observes the library only after the permission is granted', async () => {
  const listener = jest.fn();
  expoMediaLibrary.addChangeListener(listener);
  await readAssetWithPermission('undetermined');
  expect(Library.addListener).not.toHaveBeenCalled();

  await readAssetWithPermission('granted');
  jest.mocked(Library.addListener).mock.lastCall?.[0]({ hasIncrementalChanges: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
