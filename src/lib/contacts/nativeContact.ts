import { compact, isEqual, partition, pick, uniqWith } from 'es-toolkit';

import type { UnsupportedField } from '@/lib/records/createdRecord';

import { createContact, type Contact, type ContactDate, type LabeledValue } from './contact';
import type { NativeContact, NativeContactRecord } from './nativeContactRecord';

const SHARED_TEXT_FIELDS = [
  'prefix',
  'givenName',
  'middleName',
  'familyName',
  'suffix',
  'phoneticGivenName',
  'phoneticMiddleName',
  'phoneticFamilyName',
  'company',
  'phoneticCompanyName',
  'department',
  'jobTitle',
  'note',
] as const;

const ADDRESS_FIELDS = ['label', 'street', 'city', 'region', 'postcode', 'country'] as const;

// Android has no fields for these three, and keeps them in lists under a label.
const BIRTHDAY_LABEL = 'birthday';
const NICKNAME_LABEL = 'default';
const MAIDEN_NAME_LABEL = 'maidenName';

/** In `dates`, iOS reports a missing year as NSDateComponentUndefined, the largest integer. */
function fromNativeDate({ year, month, day }: ContactDate): ContactDate {
  return { year: year && year <= 9_999 ? year : undefined, month, day };
}

/** Returns the first entry with `label`, and all the other entries. */
function extractEntry<Entry extends { label?: string }>(
  entries: Entry[],
  label: string,
): [Entry | undefined, Entry[]] {
  const match = entries.find((entry) => entry.label === label);
  return [match, entries.filter((entry) => entry !== match)];
}

/** A contact that is linked across accounts lists an entry once for each of them. */
function listDistinct<Entry, Result>(
  entries: Entry[] | null | undefined,
  mapEntry: (entry: Entry) => Result,
): Result[] {
  return uniqWith((entries ?? []).map(mapEntry), isEqual);
}

/** The result has no photo: `image` is only a URI. */
export function fromNativeContact(native: NativeContact): Contact {
  const allDates = compact(
    listDistinct(native.dates, ({ label, date }) => date && { label, ...fromNativeDate(date) }),
  );
  const [birthday, dates] = native.birthday
    ? [fromNativeDate(native.birthday), allDates]
    : extractEntry(allDates, BIRTHDAY_LABEL);
  const allNames = listDistinct(native.extraNames, ({ label, name }) => ({ label, value: name ?? '' }));
  const [nickname, otherNames] = extractEntry(allNames, NICKNAME_LABEL);
  const [maidenName, extraNames] = extractEntry(otherNames, MAIDEN_NAME_LABEL);
  const { nonGregorianBirthday } = native;

  return createContact({
    ...pick(native, SHARED_TEXT_FIELDS),
    nickname: native.nickname ?? nickname?.value,
    maidenName: native.maidenName ?? maidenName?.value,
    isFavorite: native.isFavourite ?? false,
    birthday,
    nonGregorianBirthday: nonGregorianBirthday
      ? { calendar: nonGregorianBirthday.calendar, ...fromNativeDate(nonGregorianBirthday) }
      : undefined,
    phones: listDistinct(native.phones, ({ label, number }) => ({ label, value: number ?? '' })),
    emails: listDistinct(native.emails, ({ label, address }) => ({ label, value: address ?? '' })),
    urls: listDistinct(native.urlAddresses, ({ label, url }) => ({ label, value: url ?? '' })),
    relations: listDistinct(native.relations, ({ label, name }) => ({ label, value: name ?? '' })),
    extraNames,
    addresses: listDistinct(native.addresses, (address) => pick(address, ADDRESS_FIELDS)),
    dates,
    instantMessages: native.imAddresses ?? [],
    socialProfiles: native.socialProfiles ?? [],
  });
}

interface NativeContactWrite {
  record: NativeContactRecord;
  unsupportedFields: UnsupportedField[];
}

function toNativeNames(entries: LabeledValue[]): { label: string; name: string }[] {
  return entries.map(({ label, value }) => ({ label, name: value }));
}

function toSharedRecord(contact: Contact): NativeContactRecord {
  return {
    ...pick(contact, SHARED_TEXT_FIELDS),
    phones: contact.phones.map(({ label, value }) => ({ label, number: value })),
    emails: contact.emails.map(({ label, value }) => ({ label, address: value })),
    urlAddresses: contact.urls.map(({ label, value }) => ({ label, url: value })),
    relations: toNativeNames(contact.relations),
    addresses: contact.addresses,
    dates: contact.dates.map(({ label, ...date }) => ({ label, date })),
  };
}

function toIosContact(contact: Contact): NativeContactWrite {
  // Android files many nicknames under other labels, and the first of them fits the one field that iOS has.
  const [promotedNames, extraNames] = partition(
    contact.extraNames,
    (entry) => contact.nickname === undefined && entry === contact.extraNames[0],
  );
  const unsupportedFields: UnsupportedField[] = [];
  if (contact.isFavorite) unsupportedFields.push('isFavorite');
  if (extraNames.length > 0) unsupportedFields.push('extraNames');
  const record: NativeContactRecord = {
    ...toSharedRecord(contact),
    nickname: contact.nickname ?? promotedNames[0]?.value,
    maidenName: contact.maidenName,
    birthday: contact.birthday,
    nonGregorianBirthday: contact.nonGregorianBirthday,
    imAddresses: contact.instantMessages,
    socialProfiles: contact.socialProfiles,
  };
  return { record, unsupportedFields };
}

function toAndroidContact(contact: Contact): NativeContactWrite {
  const unsupportedFields: UnsupportedField[] = [];
  if (contact.nonGregorianBirthday) unsupportedFields.push('nonGregorianBirthday');
  if (contact.instantMessages.length > 0) unsupportedFields.push('instantMessages');
  if (contact.socialProfiles.length > 0) unsupportedFields.push('socialProfiles');
  const dates = [
    ...(contact.birthday ? [{ label: BIRTHDAY_LABEL, ...contact.birthday }] : []),
    ...contact.dates,
  ];
  const record: NativeContactRecord = {
    ...toSharedRecord(contact),
    isFavourite: contact.isFavorite,
    // The library rejects a year of fewer than four digits.
    dates: dates.map(({ label, year, month, day }) => ({
      label,
      date: { year: year && year >= 1_000 ? year : undefined, month, day },
    })),
    extraNames: toNativeNames([
      ...(contact.nickname ? [{ label: NICKNAME_LABEL, value: contact.nickname }] : []),
      ...(contact.maidenName ? [{ label: MAIDEN_NAME_LABEL, value: contact.maidenName }] : []),
      ...contact.extraNames,
    ]),
  };
  return { record, unsupportedFields };
}

export function toNativeContact(contact: Contact, operatingSystem: 'ios' | 'android'): NativeContactWrite {
  return operatingSystem === 'ios' ? toIosContact(contact) : toAndroidContact(contact);
}
