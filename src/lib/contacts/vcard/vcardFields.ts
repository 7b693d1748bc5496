import { AppError } from '@/lib/errors/appError';

import type { ContactDate } from '../contact';

/** The contact's text fields that are one vCard property each. */
export const TEXT_PROPERTY_NAMES = {
  nickname: 'nickname',
  maidenName: 'x-maidenname',
  phoneticGivenName: 'x-phonetic-first-name',
  phoneticMiddleName: 'x-phonetic-middle-name',
  phoneticFamilyName: 'x-phonetic-last-name',
  phoneticCompanyName: 'x-phonetic-org',
  jobTitle: 'title',
} as const;

/** The year that Apple writes in a date that has none. */
const OMITTED_YEAR = 1604;

export function matchVcardDate(text: string): ContactDate | undefined {
  const match = /^(?:(\d{4})-?|--)(\d\d?)-?(\d\d?)(?:[T ].*)?$/.exec(text.trim());
  if (!match) return undefined;
  const year = Number(match[1]);
  return {
    year: year > 0 && year !== OMITTED_YEAR ? year : undefined,
    month: Number(match[2]),
    day: Number(match[3]),
  };
}

export function parseVcardDate(text: string): ContactDate {
  const date = matchVcardDate(text);
  if (!date) throw new AppError('malformed_record', 'A vCard date is neither YYYY-MM-DD nor --MM-DD');
  return date;
}

export function formatVcardDate({ year, month, day }: ContactDate): string {
  const padNumber = (value: number, length: number): string => String(value).padStart(length, '0');
  return `${year === undefined ? '-' : padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}
