export const MIN_PASSPHRASE_LENGTH = 12;

/** Makes a passphrase independent of the keyboard: Unicode form, smart punctuation and outer whitespace. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[\u2018\u2019\u201a]/g, "'")
    .replace(/[\u201c\u201d\u201e]/g, '"')
    .replace(/\u2014/g, '--')
    .trim();
}

/** Counts code points after normalization. */
export function getPassphraseLength(passphrase: string): number {
  return Array.from(normalizePassphrase(passphrase)).length;
}

export function arePassphrasesEqual(first: string, second: string): boolean {
  return normalizePassphrase(first) === normalizePassphrase(second);
}
