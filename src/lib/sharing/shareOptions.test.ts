import { shareFormSchema } from './shareOptions';

const form = { expiresInDays: 7, viewLimit: 'other', otherViewLimit: '3', password: '' };

test.each([
  [' 12 ', 12],
  ['1,000', 1_000],
  ['1\u00a0000', 1_000],
  ['２５', 25],
  ['٢٥', 25],
])('reads the view limit %j', (otherViewLimit, expected) => {
  expect(shareFormSchema.parse({ ...form, otherViewLimit })).toEqual({
    expiresInDays: 7,
    maxViews: expected,
    password: null,
  });
});

test.each(['', '0', '-1', '2.5', '1e3', '1000001'])('rejects the view limit %j', (otherViewLimit) => {
  expect(shareFormSchema.safeParse({ ...form, otherViewLimit }).error?.issues).toMatchObject([
    { path: ['otherViewLimit'] },
  ]);
});

test('ignores the typed limit once another choice is selected', () => {
  expect(shareFormSchema.parse({ ...form, viewLimit: null, otherViewLimit: 'x' }).maxViews).toBeNull();
});

test('rejects a password of only spaces', () => {
  expect(shareFormSchema.safeParse({ ...form, password: '  ' }).error?.issues).toMatchObject([
    { path: ['password'] },
  ]);
});
