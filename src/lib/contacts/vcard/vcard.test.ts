import { getReadableContents } from '@/lib/records/localRecord';
import { IOS_CONTACT } from '@dev/testing/recordFixtures';

import { createContact, type Contact } from '../contact';
import { formatVcard } from './formatVcard';
import { parseVcards } from './parseVcard';

function createCard(version: string, ...lines: string[]): string {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

function parseContact(text: string): Contact | undefined {
  return getReadableContents(parseVcards(text))[0];
}

describe('formatVcard', () => {
  test('writes every field so that it reads back unchanged', () => {
    const contact = createContact({
      ...IOS_CONTACT,
      note: 'a, b; c\\n\nd',
      isFavorite: true,
      extraNames: [{ label: 'initials', value: 'ZQ' }],
    });

    expect(JSON.stringify(parseContact(formatVcard(contact)))).toBe(JSON.stringify(contact));
  });

  test.each([{ company: 'Bakery' }, { emails: [{ value: 'a@example.com' }] }, { department: 'Sales' }, {}])(
    'invents no name for %j',
    (fields) => {
      expect(parseContact(formatVcard(createContact(fields)))).toEqual(createContact(fields));
    },
  );

  test('keeps a line break in a value from starting a property', () => {
    const contact = createContact({
      givenName: 'A\r\nTEL:1',
      socialProfiles: [{ service: 'x\r\nTEL:2', username: '"a":b;' }],
    });

    expect(parseContact(formatVcard(contact))?.phones).toEqual([]);
  });

  test('folds lines at 75 bytes', () => {
    const lines = formatVcard(createContact({ ...IOS_CONTACT, note: '田'.repeat(100) })).split('\r\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(76);
  });
});

describe('parseVcards', () => {
  test('reads the vCard 2.1 that Android exports', () => {
    const card = createCard(
      '2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4D=C3=BC=6C=6C=65=72;=4A=C3=',
      '=B6=72=67;;;',
      'TEL;CELL;PREF:0170 1234567',
      'TEL;X-Boat:12',
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Jo;1;;;',
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/relation;Eva;14;;;',
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;2010-06-05;0;Moved in;;',
      'PHOTO;ENCODING=BASE64;JPEG:/9j/',
      '  QUJD',
      '',
    );

    expect(parseContact(card)).toMatchObject({
      givenName: 'Jörg',
      familyName: 'Müller',
      nickname: 'Jo',
      phones: [
        { label: 'mobile', value: '0170 1234567' },
        { label: 'Boat', value: '12' },
      ],
      relations: [{ label: 'spouse', value: 'Eva' }],
      dates: [{ label: 'Moved in', year: 2010, month: 6, day: 5 }],
      photo: '/9j/QUJD',
    });
  });

  test('reads the labels and the omitted year that an iPhone exports', () => {
    const card = createCard(
      '3.0',
      'N:;Ada;;;',
      'item1.URL;type=pref:http\\://example.com',
      'item1.X-ABLabel:_$!<HomePage>!$_',
      'TEL;type=IPHONE;type=CELL;type=VOICE:1',
      'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29',
    );

    expect(parseContact(card)).toEqual(
      createContact({
        givenName: 'Ada',
        birthday: { month: 2, day: 29 },
        urls: [{ label: 'homepage', value: 'http://example.com' }],
        phones: [{ label: 'iPhone', value: '1' }],
      }),
    );
  });

  test('reads the URI values and compact dates of vCard 4.0', () => {
    const card = createCard(
      '4.0',
      'FN:Ada',
      'TEL;VALUE=uri;TYPE="work,voice":tel:+1-202-555-0143',
      'BDAY:--0229',
      'PHOTO:data:image/png;base64,iVBORw==',
    );

    expect(parseContact(card)).toMatchObject({
      phones: [{ label: 'work', value: '+1-202-555-0143' }],
      birthday: { month: 2, day: 29 },
      photo: 'iVBORw==',
    });
  });

  test.each([
    ['a byte order mark', (text: string) => `\uFEFF${text}`],
    ['LF line ends', (text: string) => text.replaceAll('\r\n', '\n')],
    ['CR line ends', (text: string) => text.replaceAll('\r\n', '\r')],
    [
      'lower-case keywords',
      (text: string) => text.replace('BEGIN:VCARD', 'begin:vcard').replace('END:VCARD', 'end:vCard '),
    ],
    ['no final line end', (text: string) => text.trimEnd()],
  ])('reads a file with %s', (_, convert) => {
    expect(parseContact(convert(formatVcard(IOS_CONTACT)))).toEqual(IOS_CONTACT);
  });

  test.each([
    ['a line that is no property', createCard('3.0', 'FN:Bad', 'no colon here')],
    ['an impossible date', createCard('3.0', 'FN:Bad', 'BDAY:1990-13-45')],
    ['a missing end', 'BEGIN:VCARD\nFN:Bad\n'],
  ])('reports a card with %s by name, and reads the next one', (_, card) => {
    expect(parseVcards(card + createCard('3.0', 'FN:Good'))).toMatchObject([
      { name: 'Bad', error: { code: 'malformed_record' } },
      { content: { givenName: 'Good' } },
    ]);
  });
});
