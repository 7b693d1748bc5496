import { parseDigits } from 'libphonenumber-js';

import { decodeContact, type Contact } from '@/lib/contacts/contact';
import { isEditedContact } from '@/lib/contacts/contactMatching';
import { getContactCaption } from '@/lib/contacts/contactNames';
import { toAppError } from '@/lib/errors/appError';
import type { LocalRecord } from '@/lib/records/localRecord';
import { i18n } from '@/locales';
import type { ContactStore } from '@/platform/contacts';

import type { RecordType } from './recordType';

/** A photo that cannot be read fails the record, so that no version without it replaces one with it. */
async function addPhoto(
  store: ContactStore,
  localId: string,
  contact: Contact,
): Promise<LocalRecord<Contact>> {
  try {
    return { localId, content: { ...contact, photo: await store.readPhoto(localId) } };
  } catch (error) {
    return { localId, name: getContactCaption(contact).title, error: toAppError(error, 'source_unreadable') };
  }
}

export const contactType: RecordType<Contact> = {
  kind: 'contact',
  mimeType: 'application/vnd.copal.contact+json',
  decode: decodeContact,

  summarize(contact) {
    const { title, detail } = getContactCaption(contact);
    return {
      title: title || i18n.t('records.contact.untitled'),
      detail,
      hasPhoto: contact.photo !== undefined,
    };
  },

  listSearchTexts: (contact) => [
    contact.nickname,
    contact.maidenName,
    contact.phoneticGivenName,
    contact.phoneticFamilyName,
    contact.company,
    contact.jobTitle,
    ...contact.emails.map(({ value }) => value),
    ...contact.phones.map(({ value }) => parseDigits(value)),
  ],

  isEdit: ({ deviceInfo }, previous, current) =>
    isEditedContact(previous, current, deviceInfo.getRegionCode()),

  async readAll({ contacts }, _signal, onRecord) {
    const { records, localIdsWithPhoto } = await contacts.listContacts();
    for (const record of records) {
      const hasPhoto = 'content' in record && localIdsWithPhoto.has(record.localId);
      await onRecord(hasPhoto ? await addPhoto(contacts, record.localId, record.content) : record);
    }
  },
};
