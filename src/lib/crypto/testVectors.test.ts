import { nodeCipher } from '@dev/node/nodeCipher';
import { decryptContent, encryptContent } from '@dev/testing/wholeContent';
import { mapValues } from 'es-toolkit';

import { decodeBase64, decodeUtf8, encodeBase64, encodeHex, encodeUtf8 } from '@/lib/bytes/encoding';

import { computeContentHash, deriveAccountKeys } from './accountKeys';
import {
  decryptFaceCluster,
  decryptFolderName,
  decryptItemMetadata,
  decryptItemName,
} from './accountMessages';
import { unwrapItemKey } from './itemKey';
import { unlockMasterKey, unwrapMasterKeyOnDevice } from './masterKey';
import { decryptRendition } from './rendition';
import { deriveShareKeys } from './shareKeys';
import { decryptShareEntry, decryptShareMetadata, unwrapLinkKey } from './shareMessages';
import vectors from './testVectors.json';
import { webCipher } from './webCipher';

const { blob, item, folder, faceCluster, largeContent, share } = vectors;
const keys = mapValues(vectors.accountKeys, decodeBase64);
const blobKey = { blobId: blob.blobId, itemKey: decodeBase64(blob.itemKey) };
const shareBinding = { shareId: share.shareId, encryptionKey: decodeBase64(share.keys.encryptionKey) };
const clock = { yieldToEventLoop: async () => {} };

// The phone's cipher is the first implementation, over quick-crypto instead of node:crypto.
describe.each([
  ['createCipheriv', nodeCipher],
  ['WebCrypto', webCipher],
])('%s', (_name, cipher) => {
  test.each(['setup', 'passphraseChange'] as const)('unlocks the master key after %s', async (stage) => {
    const masterKey = await unlockMasterKey(cipher, vectors[stage].passphrase, vectors[stage].keyParameters);

    expect(encodeBase64(masterKey)).toBe(vectors.masterKey);
  });

  test("unwraps the device's copy of the master key", async () => {
    expect(encodeBase64(await unwrapMasterKeyOnDevice(cipher, vectors.deviceCopy))).toBe(vectors.masterKey);
  });

  test('derives the account keys', async () => {
    expect(await deriveAccountKeys(cipher, decodeBase64(vectors.masterKey))).toEqual(keys);
  });

  test('computes the content hash', async () => {
    const sha256 = await cipher.computeSha256(encodeUtf8(blob.plaintext));

    expect(await computeContentHash(cipher, keys, sha256)).toBe(blob.contentHash);
  });

  test('continues a cloned hash independently', () => {
    const hasher = cipher.createSha256Hasher();
    hasher.update(encodeUtf8(blob.plaintext.slice(0, 5)));
    const clone = hasher.clone();
    hasher.update(encodeUtf8('other'));
    clone.update(encodeUtf8(blob.plaintext.slice(5)));

    expect(encodeHex(clone.digest())).toBe(item.metadata.sha256);
  });

  test('unwraps the item key', async () => {
    expect(await unwrapItemKey(cipher, keys, blob, blob.wrappedKey)).toEqual(blobKey.itemKey);
  });

  test.each([
    [blob.plaintext, blob.content],
    ['', blob.emptyContent],
  ])('decrypts the content "%s"', async (expected, ciphertext) => {
    expect(decodeUtf8(await decryptContent({ cipher, clock }, blobKey, decodeBase64(ciphertext)))).toBe(
      expected,
    );
  });

  test('encrypts content of two parts to the expected bytes', async () => {
    const { plaintextSize, plaintextModulus } = largeContent;
    const plaintext = Buffer.alloc(
      plaintextSize,
      Uint8Array.from({ length: plaintextModulus }, (_, index) => index),
    );
    const nonces = largeContent.nonces.map(decodeBase64);
    const runtime = { clock, cipher: { ...cipher, getRandomBytes: () => nonces.shift()! } };

    const ciphertext = await encryptContent(runtime, blobKey, plaintext);

    expect(encodeHex(await cipher.computeSha256(ciphertext))).toBe(largeContent.ciphertextSha256);
  });

  test.each(['thumbnail', 'preview'] as const)('decrypts the %s', async (purpose) => {
    const plaintext = await decryptRendition(cipher, blobKey, purpose, decodeBase64(blob[purpose]));

    expect(decodeUtf8(plaintext)).toBe(blob.plaintext);
  });

  test("decrypts an item's name and metadata", async () => {
    expect(await decryptItemName(cipher, keys, item.binding, item.encNameCipher)).toBe(item.name);
    expect(await decryptItemMetadata(cipher, keys, item.binding, item.encMetadataCipher)).toEqual(
      item.metadata,
    );
  });

  test("decrypts a folder's name", async () => {
    expect(await decryptFolderName(cipher, keys, folder.binding, folder.encNameCipher)).toBe(folder.name);
  });

  test('decrypts a face cluster', async () => {
    expect(await decryptFaceCluster(cipher, keys, faceCluster.binding, faceCluster.message)).toEqual(
      faceCluster.payload,
    );
  });

  test.each([
    [share.password, share.keys],
    [null, share.keysWithoutPassword],
  ])('derives share keys with password %s', async (password, expected) => {
    const shareKeys = await deriveShareKeys(cipher, decodeBase64(share.linkKey), password);

    expect(mapValues(shareKeys, encodeBase64)).toEqual(expected);
  });

  test("unwraps the owner's copy of a link key", async () => {
    const ownerKeys = await unwrapLinkKey(cipher, keys, share.shareId, share.wrappedLinkKey);

    expect(mapValues(ownerKeys, encodeBase64)).toEqual({
      linkKey: share.linkKey,
      encryptionKey: share.keys.encryptionKey,
    });
  });

  test("decrypts a share's metadata and entry", async () => {
    expect(await decryptShareMetadata(cipher, shareBinding, share.encMetadata)).toEqual(share.metadata);
    expect(await decryptShareEntry(cipher, shareBinding, blob.blobId, share.encEntry)).toEqual(share.entry);
  });
});
