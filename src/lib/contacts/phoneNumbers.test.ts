import { getSearchKey } from '@/lib/search/searchKey';

import { getPhoneSearchTerms } from './phoneNumbers';

test.each([
  ['+44 20 7946 0958', 'US', ['2079460958']],
  ['020 7946 0958', 'GB', ['2079460958']],
  ['0044 (20) 7946-0958', 'DE', ['2079460958']],
  ['\u202d+1 (202) 555\u20110143\u202c', null, ['2025550143']],
  ['(202) 555-01', 'US', ['202', '555', '01']],
  ['٥٥٥', 'EG', ['555']],
  ['Room 12', 'US', null],
  ['+', 'US', null],
])('the search %j in region %s looks for %j', (searchText, regionCode, expectedTerms) => {
  expect(getPhoneSearchTerms(getSearchKey(searchText), regionCode)).toEqual(expectedTerms);
});
