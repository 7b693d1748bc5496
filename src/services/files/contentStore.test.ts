import { createTestDevice } from '@dev/testing/createTestDevice';
import { createFilePair, FileDriver } from '@dev/testing/fileDriver';

import { encodeUtf8 } from '@/lib/bytes/encoding';
import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { importPickedFiles } from './importFiles';
import { exportFile } from './readFiles';
import type { DuplicateNamePolicy } from './writeFiles';

function importFiles(
  { device }: FileDriver,
  files: [string, Uint8Array][],
  policy: DuplicateNamePolicy | null = null,
) {
  device.phone.systemUi.chooseFiles = async () => files.map(([name, bytes]) => ({ name, bytes }));
  return importPickedFiles(device.context, null, { choosePolicy: async () => policy, onProgress: jest.fn() });
}

test('stores neither the name nor the text of pending and downloaded files in plaintext', async () => {
  const drivers = await createFilePair({ 'secret.txt': 'secret text' });
  await importFiles(drivers[0], [['secret 2.txt', encodeUtf8('secret draft')]]);

  const storedFiles = drivers.flatMap(({ device: { phone } }) =>
    phone.fileSystem
      .listFileUris()
      .map((uri) => uri + Buffer.from(phone.fileSystem.readFile(uri)).toString()),
  );

  expect(storedFiles).toEqual(Array(3).fill(expect.not.stringContaining('secret')));
});

test('removes the content that an edit replaced', async () => {
  const [a] = await createFilePair({ 'f.txt': 'first' });

  await a.writeFile('f.txt', 'second');
  await a.sync();

  expect(a.device.phone.fileSystem.listFileUris()).toHaveLength(1);
});

test('removes the picked copies when the user cancels at a duplicate name', async () => {
  const [a] = await createFilePair({ 'f.txt': 'first' });
  const { fileSystem } = a.device.phone;

  await importFiles(a, [['f.txt', encodeUtf8('second')]]);

  expect([await a.readTree(), fileSystem.listFileUris(fileSystem.cacheDirectoryUri)]).toEqual([
    { 'f.txt': 'first' },
    [],
  ]);
});

test('does not let one picked file replace another of the same name', async () => {
  const [a] = await createFilePair({ 'f.txt': 'old' });

  await importFiles(
    a,
    [
      ['f.txt', encodeUtf8('one')],
      ['f.txt', encodeUtf8('two')],
    ],
    'replace',
  );

  expect(await a.readTree()).toEqual({ 'f (2).txt': 'two', 'f.txt': 'one' });
});

test('reports a file that does not fit on the phone, and adds the others', async () => {
  const driver = new FileDriver(await createTestDevice());
  driver.device.phone.fileSystem.capacityBytes = PART_BYTES * 1.5;

  const result = await importFiles(driver, [
    ['big.bin', new Uint8Array(PART_BYTES)],
    ['f.txt', encodeUtf8('text')],
  ]);

  expect(result).toEqual({
    addedCount: 1,
    failures: [{ name: 'big.bin', errorCode: 'device_storage_full' }],
  });
});

test('exports a file with a 255-character name, and removes the plaintext afterwards', async () => {
  const name = `${'写'.repeat(251)}.pdf`;
  const [, b] = await createFilePair({ [name]: 'text' });
  const { fileSystem, systemUi } = b.device.phone;

  await exportFile(b.device.context, await b.getId(name), b.readOptions);
  await b.device.clock.advance(5 * 60_000);

  expect(systemUi.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^写+\.pdf$/), mimeType: 'application/pdf' },
  ]);
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
});
