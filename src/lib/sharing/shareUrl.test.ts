import fc from 'fast-check';

import { formatAppUrl, formatShareUrl, parseShareUrl } from './shareUrl';

const address = {
  serverUrl: 'https://example.org:8443/copal',
  token: 'To-k_en',
  linkKey: new Uint8Array(32).fill(251),
};
const webUrl = formatShareUrl(address);

test.each([
  ['the web form', webUrl],
  ['the app form', formatAppUrl(address)],
  ['surrounding whitespace', ` ${webUrl}\n`],
  ['punctuation after the key', `${webUrl}).`],
  ['a tracking parameter', webUrl.replace('#', '?utm_source=chat#')],
])('parses %s', (_description, url) => {
  expect(parseShareUrl(url)).toEqual(address);
});

test('keeps the key in the fragment of both forms', () => {
  const encodedKey = webUrl.split('#')[1]!;

  expect(formatAppUrl(address).split('#')).toEqual([expect.not.stringContaining(encodedKey), encodedKey]);
});

test.each([webUrl.split('#')[0]!, webUrl.slice(0, -1), `${webUrl}A`])('finds no key in %s', (url) => {
  expect(parseShareUrl(url)).toEqual({ ...address, linkKey: null });
});

test.each([
  'copal://expo-development-client/?url=http%3A%2F%2F127.0.0.1%3A8081',
  'copal://s?url=javascript%3Aalert(1)%2Fs%2Ftoken',
  'copal://s?url=%E0%A4%A',
  'https://trusted.example@other.example/s/token',
  'https://example.org/s/../account',
  `https://example.org/${'s/'.repeat(5_000)}token`,
])('rejects URL %#', (url) => {
  expect(parseShareUrl(url)).toBeNull();
});

test('does not throw on arbitrary text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', 'copal://s?url=', 'https://example.org/s/'),
      fc.string({ unit: 'binary' }),
      (prefix, text) => {
        parseShareUrl(prefix + text);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
