import * as Contacts from 'expo-contacts';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { v4 as createUuid } from 'uuid';

import { decodeBase64 } from '@/lib/bytes/encoding';
import type { Contact } from '@/lib/contacts/contact';
import { getContactName } from '@/lib/contacts/contactNames';
import { fromNativeContact, toNativeContact } from '@/lib/contacts/nativeContact';
import { AppError } from '@/lib/errors/appError';
import { readLocalRecord, type LocalRecord } from '@/lib/records/localRecord';
import type { CreatedRecord, UnsupportedField } from '@/lib/records/createdRecord';
import { createTimeSlicer, mapInSlices } from '@/lib/time/timers';
import type { ContactListing, ContactStore } from '@/platform/contacts';

import { expoDeviceInfo } from '../expoDeviceInfo';
import { expoRenditionRenderer } from '../expoRenditionRenderer';
import { nativeClock } from '../nativeClock';
import { toPermissionStatus } from '../permissionStatus';
import { addAndroidDetails, type ListedContact } from './androidContactDetails';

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
    Field.ADDRESSES,
    Field.DATES,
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

function toLocalRecords({ native, hasUnreadableDate }: ListedContact): LocalRecord<Contact>[] {
  const name = native.givenName ?? native.familyName ?? '';
  const record = readLocalRecord(native.id, name, () => fromNativeContact(native));
  if (!hasUnreadableDate || !('content' in record)) return [record];
  // The rest of the contact is backed up, and the date is reported as a failure of its own.
  const error = new AppError(
    'malformed_record',
    `Contact localId=${native.id} has a date in an unknown form`,
  );
  return [record, { localId: `${native.id} dates`, name: getContactName(record.content), error }];
}

async function listContacts(): Promise<ContactListing> {
  const fields = [...SHARED_FIELDS, ...PLATFORM_FIELDS[operatingSystem]];
  const details = await Contacts.Contact.getAllDetails(fields).finally(removeCachedImages);
  const contacts =
    operatingSystem === 'ios' ? details.map((native) => ({ native })) : await addAndroidDetails(details);
  return {
    records: (await mapInSlices(contacts, createTimeSlicer(nativeClock), toLocalRecords)).flat(),
    localIdsWithPhoto: new Set(details.filter(({ thumbnail }) => thumbnail).map(({ id }) => id)),
  };
}

async function readPhoto(localId: string): Promise<string | undefined> {
  const contact = new Contacts.Contact(localId);
  // Some accounts give iOS only a thumbnail.
  const uri = (await contact.getImage()) ?? (await contact.getThumbnail());
  if (!uri) return undefined;
  if (operatingSystem === 'ios') return new File(uri).base64().finally(removeCachedImages);
  // Only the legacy module opens the contacts provider's content URIs.
  return runWithTemporaryFile(async (file) => {
    await copyAsync({ from: uri, to: file.uri });
    return file.base64();
  });
}

/** Writes an upright image of bounded size. The library ignores EXIF orientation, and Android refuses over 1 MB. */
async function writePhoto(photo: string, file: File): Promise<void> {
  const { preview } = await runWithTemporaryFile((original) => {
    original.write(decodeBase64(photo));
    return expoRenditionRenderer.render({ kind: 'photo', fileUri: original.uri });
  });
  file.write(preview);
}

async function createContact(contact: Contact): Promise<CreatedRecord> {
  const { record, unsupportedFields } = toNativeContact(contact, operatingSystem);
  const { note, birthday, nonGregorianBirthday, ...sharedRecord } = record;

  // A field that the phone refuses must not fail the contact.
  // Despite their typings, the setters resolve to undefined on iOS.
  async function setField(field: UnsupportedField, setValue: () => Promise<unknown>): Promise<void> {
    await setValue().catch(() => unsupportedFields.push(field));
  }

  // Android can link the new contact to an existing one, whose photo a later `setImage` would replace.
  const created = await runWithTemporaryFile(async (photoFile) => {
    const { photo } = contact;
    if (photo) await setField('photo', () => writePhoto(photo, photoFile));
    return Contacts.Contact.create({
      ...sharedRecord,
      ...(photoFile.exists && { image: photoFile.uri }),
      ...(operatingSystem === 'android' && { note }),
    });
  });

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
