import * as Contacts from 'expo-contacts';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { v4 as createUuid } from 'uuid';

import { decodeBase64 } from '@/lib/bytes/encoding';
import type { Contact } from '@/lib/contacts/contact';
import { getContactName } from '@/lib/contacts/contactNames';
import { fromNativeContact, toNativeContact } from '@/lib/contacts/nativeContact';
import type { NativeContact } from '@/lib/contacts/nativeContactRecord';
import { toAppError } from '@/lib/errors/appError';
import { readLocalRecord, type LocalRecord } from '@/lib/records/localRecord';
import type { CreatedRecord, UnsupportedField } from '@/lib/records/createdRecord';
import type { ContactListing, ContactStore } from '@/platform/contacts';

import { expoDeviceInfo } from '../expoDeviceInfo';
import { toPermissionStatus } from '../permissionStatus';

const { ContactField: Field } = Contacts;
const { operatingSystem } = expoDeviceInfo;

const SHARED_FIELDS = [
  Field.PREFIX,
  Field.GIVEN_NAME,
  Field.MIDDLE_NAME,
  Field.FAMILY_NAME,
  Field.SUFFIX,
  Field.PHONETIC_GIVEN_NAME,
  Field.PHONETIC_MIDDLE_NAME,
  Field.PHONETIC_FAMILY_NAME,
  Field.COMPANY,
  Field.PHONETIC_COMPANY_NAME,
  Field.DEPARTMENT,
  Field.JOB_TITLE,
  Field.NOTE,
  Field.PHONES,
  Field.EMAILS,
  Field.URL_ADDRESSES,
  Field.RELATIONS,
  Field.ADDRESSES,
  // Only shows whether there is a photo.
  Field.THUMBNAIL,
];

/** Android rejects a request for the birthday fields. */
const PLATFORM_FIELDS = {
  ios: [
    Field.NICKNAME,
    Field.MAIDEN_NAME,
    Field.BIRTHDAY,
    Field.NON_GREGORIAN_BIRTHDAY,
    Field.IM_ADDRESSES,
    Field.SOCIAL_PROFILES,
  ],
  android: [Field.EXTRA_NAMES, Field.IS_FAVOURITE],
};

/** iOS writes every image that it returns into this directory, as plaintext. */
function removeCachedImages(): void {
  const directory = new Directory(Paths.cache, 'Contacts');
  if (directory.exists) directory.delete();
}

async function runWithTemporaryFile<Result>(operation: (file: File) => Promise<Result>): Promise<Result> {
  const file = new File(Paths.cache, `contact-photo-${createUuid()}`);
  try {
    return await operation(file);
  } finally {
    if (file.exists) file.delete();
  }
}

/** On Android, one date in an unusual format fails the read of all dates. They are then read contact by contact. */
async function readDatesById(localIds: string[]): Promise<Map<string, NativeContact['dates'] | Error>> {
  try {
    const details = await Contacts.Contact.getAllDetails([Field.DATES]);
    return new Map(details.map(({ id, dates }) => [id, dates]));
  } catch {
    const datesById = new Map<string, NativeContact['dates'] | Error>();
    for (const localId of localIds) {
      const details = await new Contacts.Contact(localId).getDetails([Field.DATES]).then(
        ({ dates }) => dates,
        (error: unknown) => toAppError(error, 'malformed_record'),
      );
      datesById.set(localId, details);
    }
    return datesById;
  }
}

async function listContacts(): Promise<ContactListing> {
  const fields = [...SHARED_FIELDS, ...PLATFORM_FIELDS[operatingSystem]];
  const details = await Contacts.Contact.getAllDetails(fields).finally(removeCachedImages);
  const datesById = await readDatesById(details.map(({ id }) => id));

  const records = details.flatMap((native): LocalRecord<Contact>[] => {
    const dates = datesById.get(native.id);
    const record = readLocalRecord(native.id, native.givenName ?? native.familyName ?? '', () =>
      fromNativeContact({ ...native, dates: dates instanceof Error ? [] : dates }),
    );
    if (!(dates instanceof Error) || !('content' in record)) return [record];
    // The rest of the contact is backed up, and its dates are reported as a failure of their own.
    return [
      record,
      { localId: `${native.id} dates`, name: getContactName(record.content), error: toAppError(dates) },
    ];
  });
  return {
    records,
    localIdsWithPhoto: new Set(details.filter(({ thumbnail }) => thumbnail).map(({ id }) => id)),
  };
}

async function readPhoto(localId: string): Promise<string | undefined> {
  const uri = await new Contacts.Contact(localId).getImage();
  if (!uri) return undefined;
  if (operatingSystem === 'ios') return new File(uri).base64().finally(removeCachedImages);
  // Only the legacy module opens the contacts provider's content URIs.
  return runWithTemporaryFile(async (file) => {
    await copyAsync({ from: uri, to: file.uri });
    return file.base64();
  });
}

async function createContact(contact: Contact): Promise<CreatedRecord> {
  const { record, unsupportedFields } = toNativeContact(contact, operatingSystem);
  const { note, birthday, nonGregorianBirthday, ...sharedRecord } = record;
  const created = await Contacts.Contact.create(
    operatingSystem === 'ios' ? sharedRecord : { ...sharedRecord, note },
  );

  // The contact exists from here on, so a field that the phone refuses must not fail it.
  // Despite their typings, the setters resolve to undefined on iOS.
  async function setField(field: UnsupportedField, setValue: () => Promise<unknown>): Promise<void> {
    await setValue().catch(() => unsupportedFields.push(field));
  }

  const { photo } = contact;
  if (photo) {
    await setField('photo', () =>
      runWithTemporaryFile((file) => {
        file.write(decodeBase64(photo));
        return created.setImage(file.uri);
      }),
    );
  }
  if (operatingSystem === 'ios') {
    // `create` drops birthdays, and a note needs an entitlement that Apple grants on request.
    if (birthday) await setField('birthday', () => created.setBirthday(birthday));
    if (nonGregorianBirthday) {
      await setField('nonGregorianBirthday', () =>
        created.setNonGregorianBirthday(nonGregorianBirthday as Contacts.NonGregorianBirthday),
      );
    }
    if (note) await setField('note', () => created.setNote(note));
  }
  return { localId: created.id, unsupportedFields };
}

export const expoContactStore: ContactStore = {
  getPermission: async () => toPermissionStatus(await Contacts.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Contacts.requestPermissionsAsync()),
  async presentAccessPicker() {
    await Contacts.Contact.presentAccessPicker();
  },
  listContacts,
  readPhoto,
  createContact,
};
