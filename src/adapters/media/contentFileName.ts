export const FORMAT_HEADER_BYTES = 12;

/** The formats in which iOS renders an edited asset. The first extension is the usual one. */
const FORMATS = [
  { signature: /^ffd8ff/, extensions: ['JPG', 'JPEG'] },
  { signature: /^89504e47/, extensions: ['PNG'] },
  // An `ftyp` box with the brand `heic` or `heix`.
  { signature: /^.{8}66747970686569(63|78)/, extensions: ['HEIC', 'HEIF'] },
  // An `ftyp` box with the brand `qt  `.
  { signature: /^.{8}6674797071742020/, extensions: ['MOV'] },
];

export function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.${extension}`;
}

/** Returns `fileName` with an extension that matches the content. An unknown format keeps its name. */
export function getContentFileName(fileName: string, headerHex: string): string {
  const extensions = FORMATS.find(({ signature }) => signature.test(headerHex))?.extensions ?? [];
  const isMatching = extensions.some((extension) => fileName.toUpperCase().endsWith(`.${extension}`));
  return isMatching || !extensions[0] ? fileName : replaceExtension(fileName, extensions[0]);
}
