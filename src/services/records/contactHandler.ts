import { orderBy } from 'es-toolkit';

import { createContactIndex } from '@/lib/contacts/contactMatching';
import { AppError } from '@/lib/errors/appError';
import { getReadableContents } from '@/lib/records/localRecord';
import type { AccountContext } from '@/services/account/accountContext';
import type { CategoryHandler, RestoreRun } from '@/services/jobs/categoryHandler';

import { backUpRecords } from './backUpRecords';
import { contactType } from './contactType';
import { loadRecords, splitIntoGroups } from './loadRecords';
import { restoreEach } from '@/services/restore/restoreEach';
import { rememberRestoredRecords, scanRecords } from './scanRecords';
import { takeAllItems } from './takeAllItems';

async function restoreContacts(context: AccountContext, run: RestoreRun): Promise<void> {
  const { contacts, deviceInfo } = context.platform;
  const { records } = await contacts.listContacts();
  const phoneContacts = createContactIndex(getReadableContents(records), deviceInfo.getRegionCode());
  const originalHashesById = new Map<string, string>();

  // Of the backed-up contacts that duplicate each other, the latest is restored, and of one backup the fullest.
  const items = orderBy(
    await takeAllItems(run),
    [(item) => Math.floor(item.updatedAtMs / 60_000), 'sizeBytes'],
    ['desc', 'desc'],
  );
  for (const group of splitIntoGroups(items)) {
    const getContact = await loadRecords(context, contactType, group, run.transferOptions);
    await restoreEach(context, run, group, async (item) => {
      const contact = getContact(item);
      if (contact instanceof AppError) throw contact;
      if (phoneContacts.hasDuplicate(contact)) return 'duplicate';
      const { localId, unsupportedFields } = await contacts.createContact(contact);
      phoneContacts.add({ ...contact, photo: undefined });
      if (localId !== undefined) originalHashesById.set(localId, item.contentHash);
      return unsupportedFields;
    });
  }

  const previousIds = new Set(records.map(({ localId }) => localId));
  await rememberRestoredRecords(context, contactType, {
    originalHashesById,
    previousIds,
    signal: run.signal,
  });
}

export function createContactHandler(context: AccountContext): CategoryHandler {
  return {
    scan: (signal) => scanRecords(context, contactType, signal),
    backUp: (run) => backUpRecords(context, contactType, run),
    restore: (run) => restoreContacts(context, run),
  };
}
