import { nodeCipher as cipher } from '@dev/node/nodeCipher';

import { decodeBase64, encodeBase64 } from '@/lib/bytes/encoding';

import { createMasterKey, unlockMasterKey, wrapMasterKeyWithPassphrase } from './masterKey';
import { arePassphrasesEqual, getPassphraseLength } from './passphrase';
import vectors from './testVectors.json';

const { setup, passphraseChange } = vectors;

test('unlocks with the passphrase typed in another Unicode form and with plain quotes', async () => {
  const masterKey = await unlockMasterKey(cipher, 'Zo\u00eb\'s "first" backup', setup.keyParameters);

  expect(encodeBase64(masterKey)).toBe(vectors.masterKey);
});

test('treats the smart punctuation of iOS as the characters that were typed', () => {
  expect(arePassphrasesEqual('\u201eone\u201c\u2014\u201atwo\u2018', `"one"--'two'`)).toBe(true);
});

test('counts a passphrase in normalized code points', () => {
  expect(getPassphraseLength(' e\u0301🔑 ')).toBe(2);
});

test('derives different master keys for two accounts with one passphrase', async () => {
  const { masterKey } = await createMasterKey(cipher, setup.passphrase);

  expect(encodeBase64(masterKey)).not.toBe(vectors.masterKey);
});

test('rejects a wrong passphrase', async () => {
  await expect(unlockMasterKey(cipher, 'another passphrase', setup.keyParameters)).rejects.toMatchObject({
    code: 'key_mismatch',
  });
});

test('keeps the master key across a passphrase change', async () => {
  const keyParameters = await wrapMasterKeyWithPassphrase(
    cipher,
    decodeBase64(vectors.masterKey),
    'a third passphrase',
  );

  expect(encodeBase64(await unlockMasterKey(cipher, 'a third passphrase', keyParameters))).toBe(
    vectors.masterKey,
  );
});

test('rejects the previous passphrase after a change', async () => {
  await expect(
    unlockMasterKey(cipher, setup.passphrase, passphraseChange.keyParameters),
  ).rejects.toMatchObject({ code: 'key_mismatch' });
});

test('verifies keyCheck after unwrapping', async () => {
  const keyParameters = { ...passphraseChange.keyParameters, keyCheck: encodeBase64(new Uint8Array(32)) };

  await expect(unlockMasterKey(cipher, passphraseChange.passphrase, keyParameters)).rejects.toMatchObject({
    code: 'key_mismatch',
  });
});

test.each([
  { kdfParams: { algorithm: 'PBKDF2-SHA1', iterations: 310_000 } },
  { kdfParams: { algorithm: 'PBKDF2-SHA256', iterations: 309_999 } },
  { kdfParams: { algorithm: 'PBKDF2-SHA256', iterations: 10_000_001 } },
  { kdfParams: { algorithm: 'PBKDF2-SHA256', iterations: 310_000.5 } },
  { kdfSalt: '' },
])('rejects the key parameters %j', async (change) => {
  await expect(
    unlockMasterKey(cipher, setup.passphrase, { ...setup.keyParameters, ...change }),
  ).rejects.toMatchObject({ code: 'weak_kdf_params' });
});
