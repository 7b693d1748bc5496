import type { CalendarEvent } from '@/lib/calendars/calendarEvent';
import { getReadableContents } from '@/lib/records/localRecord';

const RANGE = { startMs: Date.UTC(2026, 2), endMs: Date.UTC(2026, 3) };

const mockListEvents = jest.fn();
const mockLegacyApi = { getCalendarsAsync: jest.fn(), getEventAsync: jest.fn() };

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: async () => [{ id: '1', title: 'Work', allowsModifications: true }],
  listEvents: mockListEvents,
}));
jest.mock('expo-calendar/legacy', () => mockLegacyApi);

async function readEvents(operatingSystem: 'ios' | 'android'): Promise<CalendarEvent[]> {
  jest.resetModules();
  jest.doMock('../expoDeviceInfo', () => ({ expoDeviceInfo: { operatingSystem, getTimeZone: () => 'UTC' } }));
  const { expoCalendarStore } = await import('./expoCalendarStore');
  return getReadableContents(await expoCalendarStore.listEvents(RANGE, new AbortController().signal));
}

function createNativeEvent(id: string, startDate: string, fields: object = {}): object {
  return { id, startDate, endDate: startDate, timeZone: 'UTC', getAttendees: async () => [], ...fields };
}

test.each(['arab', 'arabext', 'deva', 'beng', 'mymr'])(
  'reads the dates that Android writes in %s digits',
  async (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const startDate = '2026-03-19T08:45:00.000Z'.replace(/\d/g, (digit) => format(Number(digit)));
    const recurrenceRule = { frequency: 'daily', endDate: startDate };
    mockListEvents.mockResolvedValue([createNativeEvent('1', startDate, { recurrenceRule })]);
    mockLegacyApi.getEventAsync.mockResolvedValue({ startDate });

    const time = '2026-03-19T08:45:00Z';
    expect(await readEvents('android')).toMatchObject([
      { start: time, end: time, recurrence: { rule: { until: time } } },
    ]);
  },
);

test('keeps attendees on iOS although the first legacy call voids the listed events', async () => {
  const startDate = '2026-03-19T08:45:00.000Z';
  let isStoreReset = false;
  const callLegacyApi = async (): Promise<object> => {
    isStoreReset = true;
    return { startDate };
  };
  mockLegacyApi.getCalendarsAsync.mockImplementation(callLegacyApi);
  mockLegacyApi.getEventAsync.mockImplementation(callLegacyApi);
  mockListEvents.mockImplementation(async () => {
    const wasStoreReset = isStoreReset;
    const getAttendees = async (): Promise<object[]> =>
      isStoreReset === wasStoreReset ? [{ name: 'Ada' }] : [];
    return [
      createNativeEvent('1', startDate, { recurrenceRule: { frequency: 'yearly' } }),
      createNativeEvent('2', startDate, { getAttendees }),
    ];
  });

  expect((await readEvents('ios'))[1]?.attendees).toEqual([{ name: 'Ada' }]);
});
