import { createContact, decodeContact } from './contact';

test('gives equal contacts the same JSON, whatever their field order and blank values', () => {
  const first = createContact({ familyName: 'Byron', givenName: 'Ada', note: ' ', phones: [{ value: '' }] });
  const second = createContact({ givenName: 'Ada ', middleName: null, familyName: 'Byron' });

  expect(JSON.stringify(first)).toBe(JSON.stringify(second));
});

test('keeps the stored form of version 1', () => {
  expect(JSON.stringify(createContact({ phones: [{ value: '1' }], givenName: 'Ada' }))).toBe(
    '{"formatVersion":1,"givenName":"Ada","isFavorite":false,"phones":[{"label":"other","value":"1"}],"emails":[],' +
      '"urls":[],"relations":[],"extraNames":[],"addresses":[],"dates":[],"instantMessages":[],"socialProfiles":[]}',
  );
});

test('rejects a newer format version', () => {
  expect(() => decodeContact('{"formatVersion":2}')).toThrow(
    expect.objectContaining({ code: 'unsupported_format' }),
  );
});
