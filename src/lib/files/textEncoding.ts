import { encodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';

const BYTE_ORDER_MARK = '\uFEFF';

/** What a save must write back, so that an edit changes only the edited text. */
export interface TextFormat {
  hasByteOrderMark: boolean;
  lineEnding: '\n' | '\r\n';
}

export interface DecodedText {
  /** With "\n" line endings and no byte order mark. */
  text: string;
  format: TextFormat;
}

/** Throws `not_text` unless `bytes` is UTF-8: saving a lossy decoding would corrupt the file. */
export function decodeText(bytes: Uint8Array): DecodedText {
  const rawText = decodeStrictUtf8(bytes);
  if (rawText.includes('\0')) throw new AppError('not_text', 'bytes contains a NUL character');
  const hasByteOrderMark = rawText.startsWith(BYTE_ORDER_MARK);
  return {
    text: rawText.slice(hasByteOrderMark ? 1 : 0).replaceAll('\r\n', '\n'),
    format: { hasByteOrderMark, lineEnding: rawText.includes('\r\n') ? '\r\n' : '\n' },
  };
}

export function encodeText({ text, format }: DecodedText): Uint8Array {
  const prefix = format.hasByteOrderMark ? BYTE_ORDER_MARK : '';
  return encodeUtf8(prefix + text.replace(/\r?\n/g, format.lineEnding));
}

function decodeStrictUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('not_text', 'bytes is not valid UTF-8', { cause });
  }
}
