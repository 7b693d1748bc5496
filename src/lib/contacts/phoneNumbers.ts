import {
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

const PHONE_NUMBER_PATTERN = /^[\p{Nd}\s()+./-]+$/u;

/** `regionCode` completes a number that is written without a country code. */
export function parsePhoneNumber(text: string, regionCode: string | null): PhoneNumber | undefined {
  const country = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  return parsePhoneNumberFromString(text.normalize('NFKC'), country);
}

/**
 * Returns the digit sequences that a matching number contains, or null if `searchKey` is not a number.
 * A whole number loses its country code and trunk prefix, because the contact may have either.
 */
export function getPhoneSearchTerms(searchKey: string, regionCode: string | null): string[] | null {
  if (!PHONE_NUMBER_PATTERN.test(searchKey) || parseDigits(searchKey) === '') return null;
  const phone = parsePhoneNumber(searchKey, regionCode);
  if (phone?.isPossible()) return [phone.nationalNumber];
  return searchKey.match(/\p{Nd}+/gu)!.map((digits) => parseDigits(digits));
}
