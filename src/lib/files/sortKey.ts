import { getNameKey } from './fileNames';

const NUMBER_WIDTH = 16;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns `text` without case and accents, which search and sorting both ignore. */
export function getSearchKey(text: string): string {
  return getNameKey(text).normalize('NFD').replace(COMBINING_ACCENTS, '').normalize('NFC');
}

/** Returns a key whose binary order puts "Scan 2" before "scan 10", so that SQLite can sort and page. */
export function getSortKey(name: string): string {
  return getSearchKey(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
