import type { Contact } from '@/lib/contacts/contact';
import type { LocalRecord } from '@/lib/records/localRecord';
import type { CreatedRecord } from '@/lib/records/createdRecord';

import type { LimitedAccessGuarded } from './permissions';

export interface ContactListing {
  /** Without their photos, which together can exceed the phone's memory. */
  records: LocalRecord<Contact>[];
  localIdsWithPhoto: Set<string>;
}

export interface ContactStore extends LimitedAccessGuarded {
  listContacts(): Promise<ContactListing>;
  /** Returns the image file in base64. */
  readPhoto(localId: string): Promise<string | undefined>;
  /** Adds the contact to the default account. */
  createContact(contact: Contact): Promise<CreatedRecord>;
}
