import fc from 'fast-check';

import { getDiskName } from './diskNames';

test('keeps an ordinary name', () => {
  expect(getDiskName('Отчёт 100% #1 😀.pdf')).toBe('Отчёт 100% #1 😀.pdf');
});

test('keeps the extension of a name that exceeds 255 bytes', () => {
  expect(getDiskName(`${'写'.repeat(251)}.pdf`)).toBe(`${'写'.repeat(83)}.pdf`);
});

test('returns one encodable path component for any name', () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom('.', '/', '\\', '\0', ' ', 'a', '한', '😀', '\ud83d'),
    maxLength: 300,
  });

  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const diskName = getDiskName(name);

      expect(diskName).not.toMatch(/^\.{0,2}$|[/\\\0]/);
      expect(Buffer.byteLength(decodeURIComponent(encodeURIComponent(diskName)))).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
