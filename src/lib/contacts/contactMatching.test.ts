import { createPerson } from '@dev/testing/recordFixtures';

import { createContact } from './contact';
import { createContactIndex } from './contactMatching';

describe('with Ada Byron, +1 202 555 0143, on a phone in the US', () => {
  const index = createContactIndex([createPerson('Ada', '+1 202 555 0143', { familyName: 'Byron' })], 'US');

  test.each([
    '(202) 555-0143',
    '1-202-555-0143',
    '\u202A+1 (202) 555\u20110143\u202C',
    '２０２５５５０１４３',
  ])('the same name with %s is a duplicate', (phone) => {
    expect(index.hasDuplicate(createPerson('Ada', phone, { familyName: 'Byron' }))).toBe(true);
  });

  test.each(['+44 20 2555 0143', '202 555 0143 ext. 9'])('the same name with %s is not', (phone) => {
    expect(index.hasDuplicate(createPerson('Ada', phone, { familyName: 'Byron' }))).toBe(false);
  });

  test('another name with that number is not', () => {
    expect(index.hasDuplicate(createPerson('Anne', '+1 202 555 0143', { familyName: 'Byron' }))).toBe(false);
  });

  test('the name in one field and in capitals is a duplicate', () => {
    expect(index.hasDuplicate(createPerson('ADA  BYRON', '2025550143'))).toBe(true);
  });
});

test('compares names across Unicode forms', () => {
  const index = createContactIndex([createPerson('José'.normalize('NFD'), '112')], null);

  expect(index.hasDuplicate(createPerson('José'.normalize('NFC'), '1-1-2'))).toBe(true);
});

test('tells contacts without a number apart by e-mail address', () => {
  const index = createContactIndex([createContact({ emails: [{ value: 'a@example.com' }] })], 'US');

  expect(index.hasDuplicate(createContact({ emails: [{ value: 'A@Example.com' }] }))).toBe(true);
  expect(index.hasDuplicate(createContact({ emails: [{ value: 'b@example.com' }] }))).toBe(false);
});

test('tells namesakes with only an address apart', () => {
  const index = createContactIndex(
    [createPerson('Clinic', undefined, { addresses: [{ city: 'Bend' }] })],
    'US',
  );

  expect(index.hasDuplicate(createPerson('Clinic', undefined, { addresses: [{ city: 'Salem' }] }))).toBe(
    false,
  );
});
