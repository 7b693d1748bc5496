import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { formatVcard } from '@/lib/contacts/vcard/formatVcard';
import { parseVcards } from '@/lib/contacts/vcard/parseVcard';
import type { ContactStore } from '@/platform/contacts';

import { grantedPermission, readRecordFiles } from './recordFiles';

/** An address book of the `.vcf` files in `directory`. New contacts are appended to `restored.vcf`. */
export function createDirectoryContactStore(directory: string): ContactStore {
  const photosById = new Map<string, string>();
  return {
    ...grantedPermission,
    // Access to a directory is never limited, so there is nothing to widen.
    presentAccessPicker: async () => undefined,

    async listContacts() {
      photosById.clear();
      const records = (await readRecordFiles(directory, '.vcf', parseVcards)).map((record) => {
        if (!('content' in record) || record.content.photo === undefined) return record;
        photosById.set(record.localId, record.content.photo);
        return { ...record, content: { ...record.content, photo: undefined } };
      });
      return { records, localIdsWithPhoto: new Set(photosById.keys()) };
    },

    readPhoto: async (localId) => photosById.get(localId),

    async createContact(contact) {
      mkdirSync(directory, { recursive: true });
      appendFileSync(join(directory, 'restored.vcf'), formatVcard(contact));
      return { unsupportedFields: [] };
    },
  };
}
