import { encodeUtf8 } from '@/lib/bytes/encoding';

import { getImportedName, splitName } from './fileNames';

/** The limit of a path component on APFS, ext4 and F2FS. */
const MAX_DISK_NAME_BYTES = 255;
const UNSAFE_CHARACTERS = /[\\:*?"<>|\p{Cs}]/gu;

/** Returns one path component that resembles `name` and cannot leave its directory. */
export function getDiskName(name: string): string {
  const { stem, extension } = splitName(getImportedName(name).replace(UNSAFE_CHARACTERS, '_'), 'file');
  const codePoints = Array.from(stem);
  // iOS stores names decomposed, which can take more bytes.
  while (encodeUtf8((codePoints.join('') + extension).normalize('NFD')).length > MAX_DISK_NAME_BYTES) {
    codePoints.pop();
  }
  return codePoints.join('') + extension;
}
