import { getPhoneSearchTerms } from '@/lib/contacts/phoneNumbers';
import type { Category } from '@/lib/jobs/categories';

import { getSearchKey, getSearchTerms } from './searchKey';

/** Like `getSearchTerms`, but a contact's phone number is found by its digits, however it is punctuated. */
export function getCategorySearchTerms(
  category: Category,
  searchText: string,
  regionCode: string | null,
): string[] {
  const phoneTerms =
    category === 'contact' ? getPhoneSearchTerms(getSearchKey(searchText), regionCode) : null;
  return phoneTerms ?? getSearchTerms(searchText);
}
