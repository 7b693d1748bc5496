import { formatServerUrl, normalizeServerUrl } from './serverUrl';

test.each([
  ['backup.example.org', 'https://backup.example.org'],
  ['  Backup.Example.ORG/ \n', 'https://backup.example.org'],
  ['HTTPS://backup.example.org:443//', 'https://backup.example.org'],
  ['backup.example.org:8443/copal/?from=mail#top', 'https://backup.example.org:8443/copal'],
  ['ｂａｃｋｕｐ．ｅｘａｍｐｌｅ．ｏｒｇ', 'https://backup.example.org'],
  ['http://backup.example.org', 'http://backup.example.org'],
  ['192.168.1.20:8000', 'http://192.168.1.20:8000'],
  ['nas.local:443', 'http://nas.local:443'],
  ['localhost:8000', 'http://localhost:8000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['10.example.org', 'https://10.example.org'],
  ['172.32.0.1', 'https://172.32.0.1'],
])('normalizes %j to %s', (text, expectedUrl) => {
  expect(normalizeServerUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'my server',
  'ftp://backup.example.org',
  'https://',
  'https//backup.example.org',
  'https:/backup.example.org',
  'sam@example.org',
  'backup.example.org:99999',
  `${'a'.repeat(600)}.org`,
])('rejects %j', (text) => {
  expect(() => normalizeServerUrl(text)).toThrow(expect.objectContaining({ code: 'invalid_server_url' }));
});

test('shows the scheme of an unencrypted address only', () => {
  expect(['https://a.example', 'http://a.example'].map(formatServerUrl)).toEqual([
    'a.example',
    'http://a.example',
  ]);
});
