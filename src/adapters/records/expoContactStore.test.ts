import { createContact } from '@/lib/contacts/contact';
import type { ContactListing, ContactStore } from '@/platform/contacts';

const mockContactApi = { getAllDetails: jest.fn(), create: jest.fn() };
const mockGetters = {
  getNote: jest.fn(),
  getCompany: jest.fn(),
  getDepartment: jest.fn(),
  getJobTitle: jest.fn(),
  getImage: jest.fn(),
  getThumbnail: jest.fn(),
};
const mockGetLegacyContacts = jest.fn();
const mockRender = jest.fn();
const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-contacts', () => ({
  ContactField: new Proxy({}, { get: (_target, name) => name }),
  Contact: Object.assign(
    jest.fn(() => mockGetters),
    mockContactApi,
  ),
}));
jest.mock('expo-contacts/legacy', () => ({ Fields: {}, getContactsAsync: mockGetLegacyContacts }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      get exists() {
        return mockFiles.has(uri);
      },
      write: (bytes: Uint8Array) => mockFiles.set(uri, bytes),
      delete: () => mockFiles.delete(uri),
      base64: async () => `content of ${uri}`,
    };
  }),
}));
jest.mock('expo-file-system/legacy', () => ({}));
jest.mock('../expoRenditionRenderer', () => ({ expoRenditionRenderer: { render: mockRender } }));

async function loadStore(operatingSystem: 'ios' | 'android'): Promise<ContactStore> {
  jest.resetModules();
  jest.doMock('../expoDeviceInfo', () => ({ expoDeviceInfo: { operatingSystem } }));
  return (await import('./expoContactStore')).expoContactStore;
}

/** Lists one contact, of which the legacy API returns `legacyFields`. */
async function listOnAndroid(legacyFields: object): Promise<ContactListing['records']> {
  mockContactApi.getAllDetails.mockReset().mockResolvedValue([{ id: '1', givenName: 'Ada', note: null }]);
  mockGetLegacyContacts.mockResolvedValue({ data: [{ id: '1', lookupKey: '0r1-2B', ...legacyFields }] });
  return (await (await loadStore('android')).listContacts()).records;
}

describe('listing on Android', () => {
  test('asks for no birthday or date field, which the library can reject', async () => {
    await listOnAndroid({});

    expect(mockContactApi.getAllDetails.mock.calls.flat(2).join()).not.toMatch(/BIRTHDAY|DATES/);
  });

  test.each([
    ['1990-05-09', 1990],
    ['19900509', 1990],
    ['1990-05-09T00:00:00.000Z', 1990],
    ['9.5.1990', 1990],
    ['١٩٩٠-٠٥-٠٩', 1990],
    ['--05-09', undefined],
    ['0000-05-09', undefined],
    ['1604-05-09', undefined],
  ])('reads the birthday %s', async (value, year) => {
    expect(await listOnAndroid({ rawDates: [{ type: 'birthday', value }] })).toEqual([
      { localId: '1', content: createContact({ givenName: 'Ada', birthday: { year, month: 5, day: 9 } }) },
    ]);
  });

  test.each(['in spring', '0000-00-00'])('reports the date %s, and keeps the other dates', async (value) => {
    const rawDates = [
      { type: 'anniversary', value },
      { type: 'birthday', value: '--05-09' },
    ];

    expect(await listOnAndroid({ rawDates })).toMatchObject([
      { content: { givenName: 'Ada', birthday: { month: 5, day: 9 }, dates: [] } },
      { name: 'Ada', error: { code: 'malformed_record' } },
    ]);
  });

  test('keeps a post office box as a line of the street', async () => {
    const addresses = [{ label: 'work', street: '1 Lake Road', poBox: 'PO Box 7', postalCode: '97701' }];

    expect(await listOnAndroid({ addresses })).toMatchObject([
      { content: { addresses: [{ label: 'work', street: '1 Lake Road\nPO Box 7', postcode: '97701' }] } },
    ]);
  });

  test('keeps messaging accounts', async () => {
    const instantMessageAddresses = [{ label: null, service: 'jabber', username: 'ada' }];

    expect(await listOnAndroid({ instantMessageAddresses })).toMatchObject([
      { content: { instantMessages: [{ label: 'other', service: 'jabber', username: 'ada' }] } },
    ]);
  });

  test('finds the note and employer that the empty fields of a linked account hide', async () => {
    mockGetters.getNote.mockResolvedValue('Vegetarian');
    mockGetters.getCompany.mockResolvedValue('Engines Ltd');
    mockGetters.getJobTitle.mockResolvedValue('Analyst');

    expect(await listOnAndroid({ lookupKey: '0r1-2B.3789r2-2B' })).toMatchObject([
      { content: { note: 'Vegetarian', company: 'Engines Ltd', jobTitle: 'Analyst' } },
    ]);
  });
});

test('reads the thumbnail of an iOS contact that has no full image', async () => {
  mockGetters.getImage.mockResolvedValue(null);
  mockGetters.getThumbnail.mockResolvedValue('file:///thumbnail.png');

  expect(await (await loadStore('ios')).readPhoto('1')).toBe('content of file:///thumbnail.png');
});

describe('creating', () => {
  test('passes a scaled photo with the new contact, and leaves no file', async () => {
    const preview = Uint8Array.of(1, 2);
    mockRender.mockResolvedValue({ preview });
    let writtenImage: Uint8Array | undefined;
    mockContactApi.create.mockImplementation(async ({ image }: { image: string }) => {
      writtenImage = mockFiles.get(image);
      return { id: '1' };
    });

    await (await loadStore('android')).createContact(createContact({ givenName: 'Ada', photo: 'QUJD' }));

    expect(writtenImage).toBe(preview);
    expect(mockFiles.size).toBe(0);
  });

  test('names a photo that the phone cannot decode, and adds the contact without it', async () => {
    mockRender.mockRejectedValue(new Error());
    mockContactApi.create.mockResolvedValue({ id: '1' });

    const result = await (await loadStore('android')).createContact(createContact({ photo: 'QUJD' }));

    expect(mockContactApi.create.mock.lastCall?.[0]).not.toHaveProperty('image');
    expect(result).toEqual({ localId: '1', unsupportedFields: ['photo'] });
  });

  test('sets the birthday after creating a contact on iOS, and names a refused note', async () => {
    const created = {
      id: '1',
      setBirthday: jest.fn().mockResolvedValue(undefined),
      setNote: jest.fn().mockRejectedValue(new Error()),
    };
    mockContactApi.create.mockResolvedValue(created);
    const contact = createContact({ givenName: 'Ada', note: 'Vegetarian', birthday: { month: 2, day: 29 } });

    const result = await (await loadStore('ios')).createContact(contact);

    expect(mockContactApi.create.mock.lastCall?.[0]).not.toHaveProperty('note');
    expect(created.setBirthday).toHaveBeenCalledWith({ month: 2, day: 29 });
    expect(result).toEqual({ localId: '1', unsupportedFields: ['note'] });
  });
});
