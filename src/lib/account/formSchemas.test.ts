import type { z } from 'zod';

import {
  deviceNameSchema,
  keySetupSchema,
  passphraseChangeSchema,
  signInSchema,
  signUpSchema,
} from './formSchemas';

function listInvalidFields(schema: z.ZodType, values: unknown): unknown[] {
  return schema.safeParse(values).error?.issues.map((issue) => issue.path[0]) ?? [];
}

function createKeySetup(newPassphrase: string, repeatedPassphrase = newPassphrase): object {
  return { newPassphrase, repeatedPassphrase, isConfirmed: true };
}

test('trims the e-mail address, and leaves the password as typed', () => {
  const values = signInSchema.parse({ email: ' sam@example.org\u00a0', password: ' secret ' });

  expect(values).toEqual({ email: 'sam@example.org', password: ' secret ' });
});

test('reports every invalid sign-up field at once', () => {
  const values = { email: 'sam', newPassword: 'short', repeatedPassword: 'other' };

  expect(listInvalidFields(signUpSchema, values).sort()).toEqual([
    'email',
    'newPassword',
    'repeatedPassword',
  ]);
});

test.each([
  ['12 characters', 'abcdefghijkl', []],
  ['11 characters and a space', 'abcdefghijk ', ['newPassphrase']],
  ['6 emoji', '🔑'.repeat(6), ['newPassphrase']],
  ['1,025 characters', 'a'.repeat(1_025), ['newPassphrase']],
])('judges a passphrase of %s', (_description, passphrase, expectedFields) => {
  expect(listInvalidFields(keySetupSchema, createKeySetup(passphrase))).toEqual(expectedFields);
});

test('accepts a repeated passphrase that differs only in its apostrophe', () => {
  expect(
    listInvalidFields(keySetupSchema, createKeySetup("it's a long phrase", 'it’s a long phrase')),
  ).toEqual([]);
});

test('requires the repeated passphrase to match in a passphrase change', () => {
  const values = {
    ...createKeySetup('a long passphrase', 'another passphrase'),
    password: 'p',
    passphrase: 'k',
  };

  expect(listInvalidFields(passphraseChangeSchema, values)).toEqual(['repeatedPassphrase']);
});

test('reduces the whitespace in a pasted device name', () => {
  expect(deviceNameSchema.parse(' Kitchen\r\n\tiPad ')).toBe('Kitchen iPad');
});
