import { z } from 'zod';

import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { AppError } from '@/lib/errors/appError';

export const MAX_SHARE_ENTRY_COUNT = 10_000;

/** The server's limit. A download lists the parts of its files before it starts. */
const MAX_CONTENT_BYTES = 65_536 * PART_BYTES;

const MAX_DATE_MS = 8.64e15;

const shareMetadataSchema = z.object({
  kind: z.enum(['file', 'folder', 'selection']),
  /** Null for a selection. */
  title: z.string().nullable(),
  /** The item whose thumbnail stands for the link in the owner's list. */
  coverItemId: z.string().nullable(),
});

const shareEntrySchema = z.object({
  /** Folder names, then the file's name. They come from the sender, and can hold any characters. */
  path: z.array(z.string()).min(1),
  sizeBytes: z.int().nonnegative().max(MAX_CONTENT_BYTES),
  mimeType: z.string(),
  modifiedAtMs: z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS),
  itemKey: z.base64(),
});

export type ShareMetadata = z.infer<typeof shareMetadataSchema>;
export type ShareEntry = z.infer<typeof shareEntrySchema>;

/** A decrypted entry, as the recipient has it. */
export interface SharedFile {
  id: string;
  name: string;
  folderPath: string[];
  sizeBytes: number;
  modifiedAtMs: number;
  blobId: string;
  itemKey: Uint8Array;
  hasThumbnail: boolean;
  hasPreview: boolean;
}

function parseMessage<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError('unsupported_format', 'A share message does not match its schema');
  return result.data;
}

export function parseShareMetadata(value: unknown): ShareMetadata {
  return parseMessage(shareMetadataSchema, value);
}

export function parseShareEntry(value: unknown): ShareEntry {
  return parseMessage(shareEntrySchema, value);
}
