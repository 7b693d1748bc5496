import * as Library from 'expo-media-library';
import { createAssetAsync } from 'expo-media-library/legacy';

import { expoMediaLibrary } from './expoMediaLibrary';

jest.mock('expo-media-library', () => ({
  addListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  Asset: Object.assign(
    jest.fn((id: string) => ({
      id,
      getShape: jest.fn(),
      getFilename: jest.fn(),
      getMediaType: jest.fn(),
      getDuration: jest.fn(),
      getCreationTime: jest.fn(),
      getModificationTime: jest.fn(),
    })),
    { create: jest.fn() },
  ),
}));
jest.mock('expo-media-library/legacy', () => ({ createAssetAsync: jest.fn() }));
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

describe('saveAsset', () => {
  function failCreation(message: string): void {
    jest.mocked(Library.getPermissionsAsync).mockResolvedValue({ status: 'granted' } as never);
    jest.spyOn(Library.Asset, 'create').mockRejectedValue(new Error(message));
  }

  test('uses the legacy API for a type that the current one rejects', async () => {
    failCreation('java.lang.IllegalArgumentException: Invalid MIME type: image/svg+xml');
    jest.mocked(createAssetAsync).mockResolvedValue({ id: '7', mediaType: 'photo' } as never);

    const asset = await expoMediaLibrary.saveAsset('file:///logo.svg', 'photo');

    expect(asset.localId).toBe('content://media/external/images/media/7');
  });

  test('reports a file that the system refuses', async () => {
    failCreation('PHPhotosErrorDomain error 3302');

    await expect(expoMediaLibrary.saveAsset('file:///clip.webm', 'video')).rejects.toMatchObject({
      code: 'library_refused',
    });
  });
});
