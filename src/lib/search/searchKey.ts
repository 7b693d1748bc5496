import { getNameKey } from '@/lib/files/fileNames';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns `text` without case and accents, which search and sorting both ignore. */
export function getSearchKey(text: string): string {
  return getNameKey(text).normalize('NFD').replace(COMBINING_ACCENTS, '').normalize('NFC');
}

/** Returns the words of `searchText`, each of which a matching search key contains. */
export function getSearchTerms(searchText: string): string[] {
  return getSearchKey(searchText).match(/\S+/g) ?? [];
}
