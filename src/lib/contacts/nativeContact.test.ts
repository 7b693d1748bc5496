import { IOS_CONTACT } from '@dev/testing/recordFixtures';

import { createContact } from './contact';
import { fromNativeContact, toNativeContact } from './nativeContact';
import type { NativeContact } from './nativeContactRecord';

const CONTACT = createContact({ ...IOS_CONTACT, photo: undefined });

describe('fromNativeContact', () => {
  test('leaves out the ids and image URIs, which change between reads', () => {
    const native = {
      id: '1',
      givenName: 'Ada',
      image: 'file:///a.png',
      phones: [{ id: '9', label: 'home', number: '1' }],
    };

    expect(JSON.stringify(fromNativeContact(native))).toBe(
      JSON.stringify(createContact({ givenName: 'Ada', phones: [{ label: 'home', value: '1' }] })),
    );
  });

  test('reads the largest integer as a missing year, as iOS reports it', () => {
    const { dates } = fromNativeContact({
      dates: [{ label: 'anniversary', date: { year: 2 ** 63, month: 6, day: 5 } }],
    });

    expect(dates).toEqual([{ label: 'anniversary', month: 6, day: 5 }]);
  });

  test('keeps an entry once that each linked account repeats', () => {
    const native = {
      phones: ['1', '2'].map((id) => ({ id, label: 'mobile', number: '0143' })),
      addresses: ['3', '4'].map((id) => ({ id, label: 'home', city: 'Bend' })),
      dates: ['5', '6'].map((id) => ({ id, label: 'birthday', date: { month: 5, day: 9 } })),
    };

    expect(fromNativeContact(native)).toMatchObject({
      phones: [{ value: '0143' }],
      addresses: [{ city: 'Bend' }],
      birthday: { month: 5, day: 9 },
      dates: [],
    });
  });

  test('finds the birthday, nickname and maiden name in the lists of Android', () => {
    const native = {
      isFavourite: true,
      dates: [
        { label: 'birthday', date: { year: null, month: 2, day: 29 } },
        { label: null, date: null },
      ],
      extraNames: [
        { label: 'maidenName', name: 'Byron' },
        { label: 'default', name: 'Ada' },
        { label: 'initials', name: 'AB' },
      ],
    } as unknown as NativeContact;

    expect(fromNativeContact(native)).toEqual(
      createContact({
        isFavorite: true,
        birthday: { month: 2, day: 29 },
        nickname: 'Ada',
        maidenName: 'Byron',
        extraNames: [{ label: 'initials', value: 'AB' }],
      }),
    );
  });
});

describe('toNativeContact', () => {
  test('loses nothing of an iOS contact on iOS', () => {
    const { record, unsupportedFields } = toNativeContact(CONTACT, 'ios');

    expect(fromNativeContact(record)).toEqual(CONTACT);
    expect(unsupportedFields).toEqual([]);
  });

  test('writes the birthday and other names into the lists of Android', () => {
    const { record } = toNativeContact(CONTACT, 'android');

    expect(record.dates?.[0]).toEqual({ label: 'birthday', date: { month: 2, day: 29 } });
    expect(record.extraNames).toEqual([
      { label: 'default', name: 'Zo' },
      { label: 'maidenName', name: 'Tanaka' },
    ]);
  });

  test('names exactly the fields that Android loses', () => {
    const { record, unsupportedFields } = toNativeContact(CONTACT, 'android');

    expect(unsupportedFields).toEqual(['nonGregorianBirthday', 'instantMessages', 'socialProfiles']);
    expect(fromNativeContact(record)).toEqual({
      ...CONTACT,
      nonGregorianBirthday: undefined,
      instantMessages: [],
      socialProfiles: [],
    });
  });

  test('makes the first other name the nickname on iOS, and names the fields that iOS loses', () => {
    const contact = createContact({ isFavorite: true, extraNames: [{ value: 'Ace' }, { value: 'AB' }] });

    expect(toNativeContact(contact, 'ios')).toMatchObject({
      record: { nickname: 'Ace' },
      unsupportedFields: ['isFavorite', 'extraNames'],
    });
  });
});
