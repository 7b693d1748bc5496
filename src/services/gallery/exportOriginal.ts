import type { Item } from '@/database/schema/items';
import { getDiskName } from '@/lib/files/diskNames';
import { getMimeType } from '@/lib/files/fileTypes';
import type { AccountContext } from '@/services/account/accountContext';
import { shareTemporaryFile } from '@/services/temporaryFiles/shareTemporaryFile';
import { downloadToFile } from '@/services/transfer/downloadToFile';
import type { TransferOptions } from '@/services/transfer/transferOptions';

/** Hands the verified file to the system's share sheet, which also takes the formats that the photo library refuses. */
export function exportOriginal(context: AccountContext, item: Item, options: TransferOptions): Promise<void> {
  const file = { name: getDiskName(item.name), mimeType: getMimeType(item.name) };
  return shareTemporaryFile(context.platform, file, (uri) => downloadToFile(context, item, uri, options));
}
