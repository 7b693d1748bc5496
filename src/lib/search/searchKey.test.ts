import { getSearchTerms, matchesSearchTerms } from './searchKey';

test.each([
  ['O’Brien', "O'Brien"],
  ["o'brien", 'O’Brien'],
  ['lukasz soren', 'Łukasz Søren'],
  ['STRASSE', 'Straße'],
  ['istanbul', 'İstanbul'],
  ['zoe\u0308', 'Zoë'],
  ['ελενη', 'Ελένη'],
  ['ｉｍｇ＿１２', 'IMG_12.jpg'],
  ['ﾊﾟｽ', 'パスポート'],
  ['file', 'ﬁle.pdf'],
  ['2020-2021', 'Taxes 2020–2021'],
  ['\u202dada\u202c', 'Ada'],
  [' lovelace\u00a0 ada ', 'Ada Lovelace'],
])('the search %j finds %j', (searchText, name) => {
  expect(matchesSearchTerms(name, getSearchTerms(searchText))).toBe(true);
});

test.each([
  ['ada byron', 'Ada Lovelace'],
  ['ハス', 'パスポート'],
])('the search %j does not find %j', (searchText, name) => {
  expect(matchesSearchTerms(name, getSearchTerms(searchText))).toBe(false);
});
