import { CalendarEventScreen } from '@/screens/records/CalendarEventScreen';
import { CalendarsScreen } from '@/screens/records/CalendarsScreen';
import { ContactScreen } from '@/screens/records/ContactScreen';
import { ContactsScreen } from '@/screens/records/ContactsScreen';

export const recordsScreens = {
  Contacts: ContactsScreen,
  Contact: ContactScreen,
  Calendars: CalendarsScreen,
  CalendarEvent: CalendarEventScreen,
};
