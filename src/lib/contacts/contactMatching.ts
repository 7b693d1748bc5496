import { isSubset, memoize } from 'es-toolkit';
import { parseDigits } from 'libphonenumber-js';

import { normalizeForMatching } from '@/lib/records/matchingText';

import type { Contact } from './contact';
import { getContactName } from './contactNames';
import { parsePhoneNumber } from './phoneNumbers';

function normalizePhone(text: string, regionCode: string | null): string {
  const phone = parsePhoneNumber(text, regionCode);
  return phone ? phone.getURI() : parseDigits(text) || normalizeForMatching(text);
}

function getContactNameKey(contact: Contact): string {
  return normalizeForMatching(getContactName(contact));
}

function listPhoneKeys(phones: Contact['phones'], regionCode: string | null): string[] {
  return phones.map(({ value }) => normalizePhone(value, regionCode));
}

function listEmailKeys(contact: Contact): string[] {
  return contact.emails.map(({ value }) => value.toLowerCase());
}

function hasSharedKey(firstKeys: string[], secondKeys: string[]): boolean {
  return firstKeys.some((key) => secondKeys.includes(key));
}

/** The details that both platforms keep, which tell apart contacts without a phone or an e-mail address. */
function listPortableDetails(contact: Contact): string[] {
  const texts = [
    contact.company,
    ...contact.urls.map(({ value }) => value),
    ...contact.addresses.map(({ street, city }) => `${street ?? ''}${city ?? ''}`),
  ];
  return texts.flatMap((text) => (text ? [normalizeForMatching(text)] : []));
}

interface ContactIndex {
  add(contact: Contact): void;
  /** Looks for a contact with the same name and a shared phone number, or e-mail address if `contact` has no number. */
  hasDuplicate(contact: Contact): boolean;
}

/** `regionCode` completes the numbers that are written without a country code. */
export function createContactIndex(contacts: Contact[], regionCode: string | null): ContactIndex {
  const namesakesByName = new Map<string, Contact[]>();
  // Parsing a number is slow, so it happens only where names are equal, and once for each contact.
  const getPhoneKeys = memoize((phones: Contact['phones']) => listPhoneKeys(phones, regionCode));

  function add(contact: Contact): void {
    const nameKey = getContactNameKey(contact);
    const namesakes = namesakesByName.get(nameKey);
    if (namesakes) namesakes.push(contact);
    else namesakesByName.set(nameKey, [contact]);
  }

  function isDuplicate(contact: Contact, namesake: Contact): boolean {
    if (contact.phones[0] && contact.phones[0].value === namesake.phones[0]?.value) return true;
    if (contact.phones.length > 0)
      return hasSharedKey(getPhoneKeys(contact.phones), getPhoneKeys(namesake.phones));
    if (contact.emails.length > 0) return hasSharedKey(listEmailKeys(contact), listEmailKeys(namesake));
    return isSubset(listPortableDetails(namesake), listPortableDetails(contact));
  }

  contacts.forEach(add);
  return {
    add,
    hasDuplicate: (contact) =>
      namesakesByName.get(getContactNameKey(contact))?.some((namesake) => isDuplicate(contact, namesake)) ??
      false,
  };
}

/** Tells an edit from another person under a local id that the phone has reused. */
export function isEditedContact(previous: Contact, current: Contact, regionCode: string | null): boolean {
  const nameKey = getContactNameKey(current);
  return (
    (nameKey !== '' && nameKey === getContactNameKey(previous)) ||
    hasSharedKey(listEmailKeys(previous), listEmailKeys(current)) ||
    hasSharedKey(listPhoneKeys(previous.phones, regionCode), listPhoneKeys(current.phones, regionCode))
  );
}
