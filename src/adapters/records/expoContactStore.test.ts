import { createContact } from '@/lib/contacts/contact';
import type { ContactStore } from '@/platform/contacts';

const mockContactApi = { getAllDetails: jest.fn(), create: jest.fn() };
const mockGetDetails = jest.fn();

jest.mock('expo-contacts', () => ({
  ContactField: new Proxy({}, { get: (_target, name) => name }),
  Contact: Object.assign(
    jest.fn((id: string) => ({ getDetails: () => mockGetDetails(id) })),
    mockContactApi,
  ),
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-file-system/legacy', () => ({}));

async function loadStore(operatingSystem: 'ios' | 'android'): Promise<ContactStore> {
  jest.resetModules();
  jest.doMock('../expoDeviceInfo', () => ({ expoDeviceInfo: { operatingSystem } }));
  return (await import('./expoContactStore')).expoContactStore;
}

test('asks Android for no birthday field, which it would reject', async () => {
  mockContactApi.getAllDetails.mockReset().mockResolvedValue([]);

  await (await loadStore('android')).listContacts();

  expect(mockContactApi.getAllDetails.mock.calls.flat(2).join()).not.toMatch(/BIRTHDAY/);
});

test('lists every contact when Android rejects the dates of one, and reports those dates', async () => {
  const dates = [{ label: 'birthday', date: { month: 5, day: 9 } }];
  const rejectDate = (): Promise<never> => Promise.reject(new Error('Invalid date format'));
  const people = [
    { id: '1', givenName: 'Ada' },
    { id: '2', givenName: 'Ben' },
  ];
  mockContactApi.getAllDetails.mockImplementation((fields: string[]) =>
    fields.includes('DATES') ? rejectDate() : Promise.resolve(people),
  );
  mockGetDetails.mockImplementation((id: string) => (id === '1' ? rejectDate() : Promise.resolve({ dates })));

  const { records } = await (await loadStore('android')).listContacts();

  expect(records).toMatchObject([
    { content: { givenName: 'Ada' } },
    { name: 'Ada', error: { code: 'malformed_record' } },
    { content: { givenName: 'Ben', birthday: { month: 5, day: 9 } } },
  ]);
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
