import { v4 as createUuid } from 'uuid';

import { createContact, type Contact, type ContactInput } from '@/lib/contacts/contact';
import { fromNativeContact, toNativeContact } from '@/lib/contacts/nativeContact';
import type { NativeContactRecord } from '@/lib/contacts/nativeContactRecord';
import { AppError } from '@/lib/errors/appError';
import { readLocalRecord } from '@/lib/records/localRecord';
import type { CreatedRecord } from '@/lib/records/createdRecord';
import type { ContactListing, ContactStore } from '@/platform/contacts';
import type { DeviceInfo } from '@/platform/deviceInfo';
import type { PermissionStatus } from '@/platform/permissions';

import type { FakePermission } from './fakePermission';

interface FakeContact {
  record: NativeContactRecord;
  photo?: string;
  /** Whether limited access includes it. */
  isShared?: boolean;
}

const PICKER_SELECTION_COUNT = 3;

/** Holds contacts in the shape of expo-contacts, so that each platform loses what it would on a phone. */
export class FakeContactStore implements ContactStore {
  readonly permission: FakePermission;
  /** Runs before each `createContact`: the point at which a test fails the write or interrupts the job. */
  onCreate: (contact: Contact) => void | Promise<void> = () => undefined;

  constructor(
    private readonly phone: { deviceInfo: DeviceInfo; permission: FakePermission },
    readonly contacts = new Map<string, FakeContact>(),
  ) {
    this.permission = phone.permission;
  }

  /** Adds a contact as the user does, or replaces the one with `localId`. */
  setContact(input: ContactInput, localId = createUuid()): string {
    const contact = createContact(input);
    const { record } = toNativeContact(contact, this.phone.deviceInfo.operatingSystem);
    this.contacts.set(localId, { record, photo: contact.photo });
    return localId;
  }

  /** Returns what the phone's own contacts app shows. */
  getContacts(): Contact[] {
    return [...this.contacts.values()].map(({ record, photo }) => ({ ...fromNativeContact(record), photo }));
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission.request();
  }

  async presentAccessPicker(): Promise<void> {
    const hiddenEntries = [...this.contacts].filter(([, { isShared }]) => !isShared);
    for (const [localId, contact] of hiddenEntries.slice(0, PICKER_SELECTION_COUNT)) {
      this.contacts.set(localId, { ...contact, isShared: true });
    }
  }

  async listContacts(): Promise<ContactListing> {
    this.assertAllowed();
    const entries = [...this.contacts].filter(
      ([, { isShared }]) => isShared || this.permission.status === 'granted',
    );
    return {
      records: entries.map(([localId, { record }]) =>
        readLocalRecord(localId, record.givenName ?? '', () =>
          fromNativeContact(this.omitGuardedNote(record)),
        ),
      ),
      localIdsWithPhoto: new Set(entries.filter(([, { photo }]) => photo).map(([localId]) => localId)),
    };
  }

  async readPhoto(localId: string): Promise<string | undefined> {
    this.assertAllowed();
    return this.contacts.get(localId)?.photo;
  }

  async createContact(contact: Contact): Promise<CreatedRecord> {
    this.assertAllowed();
    await this.onCreate(contact);
    const { record, unsupportedFields } = toNativeContact(contact, this.phone.deviceInfo.operatingSystem);
    // Android parses the name again, and drops the full stop of a title.
    if (this.phone.deviceInfo.operatingSystem === 'android') {
      record.givenName = record.givenName?.replace(/^(\w+)\.(?=\w)/, '$1 ');
    }
    const storedRecord = this.omitGuardedNote(record);
    if (storedRecord.note !== record.note) unsupportedFields.push('note');
    const localId = createUuid();
    this.contacts.set(localId, { record: storedRecord, photo: contact.photo, isShared: true });
    return { localId, unsupportedFields };
  }

  /** On iOS, only an app with Apple's entitlement reads or writes notes. */
  private omitGuardedNote(record: NativeContactRecord): NativeContactRecord {
    return this.phone.deviceInfo.operatingSystem === 'ios' ? { ...record, note: undefined } : record;
  }

  private assertAllowed(): void {
    if (!this.permission.isAllowed)
      throw new AppError('permission_denied', 'The contacts permission is missing');
  }
}
