import { encodeUtf8 } from '@/lib/bytes/encoding';

import { decodeText, encodeText } from './textEncoding';

const WINDOWS_BYTES = encodeUtf8('\uFEFFone\r\ntwo');

test('hides the byte order mark and CRLF from the editor', () => {
  expect(decodeText(WINDOWS_BYTES).text).toBe('one\ntwo');
});

test('writes an edit in the format that was read', () => {
  const { format } = decodeText(WINDOWS_BYTES);

  expect(encodeText({ text: 'one\nthree', format })).toEqual(encodeUtf8('\uFEFFone\r\nthree'));
});

test.each([
  ['Latin-1', [0x63, 0x61, 0x66, 0xe9]],
  ['UTF-16', [0x61, 0x00, 0x62, 0x00]],
])('rejects %s bytes', (_encoding, bytes) => {
  expect(() => decodeText(Uint8Array.from(bytes))).toThrow(expect.objectContaining({ code: 'not_text' }));
});
