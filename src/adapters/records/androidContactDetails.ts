import { Contact } from 'expo-contacts';
import { type ExistingContact, Fields, getContactsAsync } from 'expo-contacts/legacy';

import { type ContactDate, isValidContactDate } from '@/lib/contacts/contact';
import type { NativeContact } from '@/lib/contacts/nativeContactRecord';
import { matchVcardDate } from '@/lib/contacts/vcard/vcardFields';

import { toAsciiDigits } from './asciiDigits';

/** The typings lack these fields. `rawDates` has each date as the text that its account wrote. */
type LegacyContact = ExistingContact & {
  lookupKey?: string | null;
  rawDates?: { type: string; value: string | null }[];
};

export interface ListedContact {
  native: NativeContact & { id: string };
  hasUnreadableDate?: boolean;
}

function toLabel(legacyLabel: string): string | undefined {
  return legacyLabel === 'unknown' ? undefined : legacyLabel;
}

/** Accounts write the forms of vCard, with or without a time, and some write `31.12.1990`. */
function parseRawDate(text: string): ContactDate | undefined {
  const date = matchVcardDate(toAsciiDigits(text).replace(/^(\d\d?)\.(\d\d?)\.(\d{4})$/, '$3-$2-$1'));
  return date && isValidContactDate(date) ? date : undefined;
}

/**
 * A contact that is linked across accounts has one note and one employer for each. The listing holds the last, even
 * if it is empty, and the getters return the first.
 */
async function readHiddenFields(native: ListedContact['native']): Promise<NativeContact> {
  const contact = new Contact(native.id);
  const note = native.note || (await contact.getNote());
  const company = native.company ? null : await contact.getCompany();
  if (!company) return { note };
  return {
    note,
    company,
    department: native.department || (await contact.getDepartment()),
    jobTitle: native.jobTitle || (await contact.getJobTitle()),
  };
}

async function addDetails(native: ListedContact['native'], legacy: LegacyContact): Promise<ListedContact> {
  const dates = (legacy.rawDates ?? []).flatMap(({ type, value }) =>
    value?.trim() ? [{ label: toLabel(type), date: parseRawDate(value) }] : [],
  );
  // The lookup key joins the keys of the linked entries with full stops.
  const isLinked = legacy.lookupKey?.includes('.');
  return {
    native: {
      ...native,
      ...(isLinked && (await readHiddenFields(native))),
      dates,
      addresses: legacy.addresses?.map(({ label, street, neighborhood, poBox, postalCode, ...address }) => ({
        ...address,
        label: toLabel(label),
        street: [street, neighborhood, poBox].filter(Boolean).join('\n'),
        postcode: postalCode,
      })),
      imAddresses: legacy.instantMessageAddresses?.map(({ label, service, username }) => ({
        label: toLabel(label),
        service,
        username,
      })),
    },
    hasUnreadableDate: dates.some(({ date }) => !date),
  };
}

/**
 * Adds dates, addresses and messaging accounts from the legacy API. On Android, the current one fails all contacts
 * for one date in an unusual form, and omits post office boxes and messaging accounts.
 */
export async function addAndroidDetails(contacts: ListedContact['native'][]): Promise<ListedContact[]> {
  const { data } = await getContactsAsync({
    fields: [Fields.Dates, Fields.Addresses, Fields.InstantMessageAddresses],
  });
  const legacyContactsById = new Map(data.map((legacy) => [legacy.id, legacy]));
  return Promise.all(
    contacts.map(async (native) => {
      const legacy = legacyContactsById.get(native.id);
      return legacy ? addDetails(native, legacy) : { native };
    }),
  );
}
