import { nodeCipher as cipher } from '@dev/node/nodeCipher';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

import { decodeBase64 } from '@/lib/bytes/encoding';

import {
  decryptFaceCluster,
  decryptFolderName,
  decryptItemMetadata,
  decryptItemName,
  encryptItemName,
} from './accountMessages';
import { unwrapItemKey } from './itemKey';
import vectors from './testVectors.json';

const INTEGRITY_FAILURE = { code: 'integrity_failure' };

const { blob, item, folder, faceCluster } = vectors;
const keys = mapValues(vectors.accountKeys, decodeBase64);

test('round-trips any name', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (name) => {
      const message = await encryptItemName(cipher, keys, item.binding, name);

      expect(await decryptItemName(cipher, keys, item.binding, message)).toBe(name);
    }),
    { seed: 1 },
  ));

test.each([
  { id: 'other' },
  { kind: 'photo' },
  { deviceId: 'other' },
  { version: 4 },
  { parentFolderId: null },
  { contentHash: 'other' },
])('detects a name and metadata moved to an item with %j', async (change) => {
  const binding = { ...item.binding, ...change };

  await expect(decryptItemName(cipher, keys, binding, item.encNameCipher)).rejects.toMatchObject(
    INTEGRITY_FAILURE,
  );
  await expect(decryptItemMetadata(cipher, keys, binding, item.encMetadataCipher)).rejects.toMatchObject(
    INTEGRITY_FAILURE,
  );
});

test('detects metadata served as the name', async () => {
  await expect(decryptItemName(cipher, keys, item.binding, item.encMetadataCipher)).rejects.toMatchObject(
    INTEGRITY_FAILURE,
  );
});

test.each([{ id: 'other' }, { version: 1 }, { parentId: 'other' }])(
  'detects a name moved to a folder with %j',
  async (change) => {
    const decryption = decryptFolderName(
      cipher,
      keys,
      { ...folder.binding, ...change },
      folder.encNameCipher,
    );

    await expect(decryption).rejects.toMatchObject(INTEGRITY_FAILURE);
  },
);

test.each([{ id: 'other' }, { version: 2 }])(
  'detects a payload moved to a face cluster with %j',
  async (change) => {
    const decryption = decryptFaceCluster(
      cipher,
      keys,
      { ...faceCluster.binding, ...change },
      faceCluster.message,
    );

    await expect(decryption).rejects.toMatchObject(INTEGRITY_FAILURE);
  },
);

test.each([{ blobId: 'other' }, { contentHash: 'other' }])(
  'detects an item key moved to a blob with %j',
  async (change) => {
    await expect(unwrapItemKey(cipher, keys, { ...blob, ...change }, blob.wrappedKey)).rejects.toMatchObject(
      INTEGRITY_FAILURE,
    );
  },
);

test('rejects arbitrary text with a typed error', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'binary' }), fc.base64String({ minLength: 40 })),
      async (message) => {
        await expect(decryptItemMetadata(cipher, keys, item.binding, message)).rejects.toMatchObject({
          code: expect.stringMatching(/^(integrity_failure|unsupported_format)$/),
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  ));
