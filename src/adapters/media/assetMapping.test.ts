import { escapeFileUri, toMediaAsset } from './assetMapping';

const IOS_VIDEO = {
  id: 'ph://9F983DBA-EC35-42B8-8773-B597CF782EDD/L0/001',
  filename: 'IMG_0042.MOV',
  mediaType: 'video',
  width: 1_080,
  height: 1_920,
  duration: 12_480,
  creationTime: 1_750_000_000_123,
  modificationTime: 1_750_000_100_456,
};

const ANDROID_DOWNLOAD = {
  id: 'content://media/external/images/media/1000000033',
  filename: null,
  mediaType: 'image',
  width: 0,
  height: null,
  duration: null,
  creationTime: null,
  modificationTime: 1_750_000_100_000,
};

test('maps an iOS video', () => {
  expect(toMediaAsset(IOS_VIDEO)).toEqual({
    localId: IOS_VIDEO.id,
    kind: 'video',
    fileName: 'IMG_0042.MOV',
    createdAtMs: 1_750_000_000_123,
    modifiedAtMs: 1_750_000_100_456,
    width: 1_080,
    height: 1_920,
    durationMs: 12_480,
  });
});

test('maps an Android image without name, date or dimensions', () => {
  expect(toMediaAsset(ANDROID_DOWNLOAD)).toEqual({
    localId: ANDROID_DOWNLOAD.id,
    kind: 'photo',
    fileName: 'Photo.jpg',
    createdAtMs: null,
    modifiedAtMs: 1_750_000_100_000,
    width: null,
    height: null,
    durationMs: null,
  });
});

test.each(["Mum's birthday!.jpg", 'IMG_0001~2.jpg', 'Zoë (100%).heic'])(
  'escapes %s to the characters in which Android finds an extension',
  (fileName) => {
    const escapedName = escapeFileUri(encodeURIComponent(fileName));

    expect(escapedName).toMatch(/^[\w.()%-]+$/);
    expect(decodeURIComponent(escapedName)).toBe(fileName);
  },
);
