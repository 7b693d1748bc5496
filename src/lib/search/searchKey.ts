import { deburr } from 'es-toolkit';

import { getNameKey } from '@/lib/files/fileNames';

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Direction marks and zero-width characters, which pasted text carries. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Returns `text` without the differences that search and sorting ignore: case, accents, width and typography. */
export function getSearchKey(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  // NFKD separates the accents of every script, and `deburr` removes them and maps letters such as "ø".
  return deburr(getNameKey(text.normalize('NFKC')).normalize('NFKD'))
    .replace(FORMAT_CHARACTERS, '')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u201c-\u201e]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .normalize('NFC');
}

/** Returns the words of `searchText`, each of which a matching search key contains. */
export function getSearchTerms(searchText: string): string[] {
  return getSearchKey(searchText).match(/\S+/g) ?? [];
}

export function matchesSearchTerms(text: string, terms: string[]): boolean {
  const key = getSearchKey(text);
  return terms.every((term) => key.includes(term));
}
