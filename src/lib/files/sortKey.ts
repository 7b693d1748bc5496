import { getSearchKey } from '@/lib/search/searchKey';

const NUMBER_WIDTH = 16;

/** Returns a key whose binary order puts "Scan 2" before "scan 10", so that SQLite can sort and page. */
export function getSortKey(name: string): string {
  return getSearchKey(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
