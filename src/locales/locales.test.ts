import { en } from './en';

test('uses only typographic apostrophes and ellipses', () => {
  expect(JSON.stringify(en).match(/.{0,20}('|\.\.\.).{0,20}/g)).toBeNull();
});
