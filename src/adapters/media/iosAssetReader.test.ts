import { reportError } from '../reportError';
import { iosAssetReader } from './iosAssetReader';

const ORIGINAL_URI = 'file:///var/mobile/Media/DCIM/100APPLE/IMG_0001.HEIC';
const EDITED_URI =
  'file:///var/mobile/Media/PhotoData/Mutations/DCIM/100APPLE/IMG_0001/Adjustments/FullSizeRender.heic';

const mockAsset = {
  getMediaSubtypes: jest.fn(),
  getIsInCloud: jest.fn(),
  getUri: jest.fn(),
  getFilename: async () => 'IMG_0001.HEIC',
};

jest.mock('expo-media-library', () => ({
  Asset: jest.fn(() => mockAsset),
  MediaSubtype: { LIVE_PHOTO: 'livePhoto' },
}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-file-system/legacy', () => ({}));
jest.mock('../expoFileSystem', () => ({}));
jest.mock('../reportError', () => ({ reportError: jest.fn() }));

beforeEach(() => {
  mockAsset.getMediaSubtypes.mockResolvedValue(['livePhoto']);
  mockAsset.getIsInCloud.mockResolvedValue(false);
  mockAsset.getUri.mockReset().mockResolvedValue(ORIGINAL_URI);
});

async function hasUnreadableParts(): Promise<boolean> {
  return (await iosAssetReader.getAssetDetails('ph://1')).hasUnreadableParts;
}

test.each([
  [['livePhoto', 'hdr'], false],
  [['screenshot'], false],
  [[], true],
  [['panorama'], true],
  [['highFrameRate'], true],
  [['livePhoto', 'depthEffect'], true],
])('an asset with subtypes %j can have unreadable parts: %s', async (subtypes, expected) => {
  mockAsset.getMediaSubtypes.mockResolvedValue(subtypes);

  expect(await hasUnreadableParts()).toBe(expected);
});

test.each([EDITED_URI, 'file:///private/var/tmp/render.jpg'])(
  'counts a photo at %s as edited',
  async (uri) => {
    mockAsset.getUri.mockResolvedValue(uri);

    expect(await hasUnreadableParts()).toBe(true);
  },
);

test('returns the details of a photo whose path cannot be read', async () => {
  mockAsset.getUri.mockRejectedValue(new Error('Missing fullSizeImageURL'));

  expect(await hasUnreadableParts()).toBe(true);
  expect(reportError).toHaveBeenCalled();
});

test('does not download an iCloud-only photo', async () => {
  mockAsset.getIsInCloud.mockResolvedValue(true);

  expect(await hasUnreadableParts()).toBe(true);
  expect(mockAsset.getUri).not.toHaveBeenCalled();
});
