import { getIdentityKey } from './identityKey';

test('returns the same key for the same object, and another key for its copy', () => {
  const value = { ids: ['a'] };

  expect(getIdentityKey(value)).toBe(getIdentityKey(value));
  expect(getIdentityKey({ ...value })).not.toBe(getIdentityKey(value));
});
