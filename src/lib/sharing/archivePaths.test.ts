import fc from 'fast-check';

import { getNameKey } from '@/lib/files/fileNames';

import { assignArchivePaths } from './archivePaths';

function getPaths(...paths: string[][]): string[] {
  return assignArchivePaths(paths.map((path) => ({ name: path.at(-1)!, folderPath: path.slice(0, -1) }))).map(
    ({ path }) => path,
  );
}

test('neutralizes parent references and absolute paths', () => {
  expect(getPaths(['../x'], ['..', 'y'], ['/etc/z'], ['C:\\w'], ['', 'v'])).toEqual([
    '.._x',
    '_../y',
    '_etc_z',
    'C__w',
    '_/v',
  ]);
});

test('numbers names that differ only in case or Unicode form', () => {
  expect(getPaths(['É.jpg'], ['e\u0301.JPG'], ['É.jpg'])).toEqual(['É.jpg', 'é (2).JPG', 'É (3).jpg']);
});

test('renames a file that has the name of a folder', () => {
  expect(getPaths(['notes'], ['Notes', 'a'])).toEqual(['notes (2)', 'Notes/a']);
});

test('gives any names distinct paths inside the archive', () => {
  const names = fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', 'a', 'A', '\0', ':'), maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fc.array(names, { minLength: 1, maxLength: 3 })), (sourcePaths) => {
      const paths = getPaths(...sourcePaths);

      expect(new Set(paths.map(getNameKey)).size).toBe(paths.length);
      expect(paths.flatMap((path) => path.split(/[/\\]/)).filter((name) => /^\.{0,2}$/.test(name))).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
