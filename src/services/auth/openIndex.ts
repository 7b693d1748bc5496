import { z } from 'zod';

import { openDatabase, type Database } from '@/database/database';
import { encodeHex } from '@/lib/bytes/encoding';
import { KEY_BYTES } from '@/lib/crypto/message';
import type { Platform } from '@/platform/platform';

import { defineSecret } from './secretStorage';

const indexKeySecret = defineSecret('indexKey', z.string());

/** Opens the index. One whose key is absent is unreadable, so it is replaced and the feed fills it again. */
export async function openIndex({ cipher, secureStore, sqlite }: Platform): Promise<Database> {
  let keyHex = await indexKeySecret.get(secureStore);
  if (keyHex === null) {
    await sqlite.remove();
    keyHex = encodeHex(cipher.getRandomBytes(KEY_BYTES));
    await indexKeySecret.set(secureStore, keyHex);
  }
  return openDatabase(sqlite, keyHex);
}
