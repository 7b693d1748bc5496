export const records = {
  /** What a phone could not hold, for the summary of a restore. */
  fields: {
    note: 'Notes',
    photo: 'Contact photos',
    birthday: 'Birthdays',
    nonGregorianBirthday: 'Birthdays in other calendars',
    isFavorite: 'Favorite marks',
    extraNames: 'Other names',
    instantMessages: 'Messaging accounts',
    socialProfiles: 'Social profiles',
    url: 'Event links (kept in the notes)',
    status: 'Tentative or canceled marks',
    attendees: 'Attendees (names kept in the notes)',
    recurrence: 'Repeat rules (the dates were restored)',
    calendar: 'New calendars (events went to an existing one)',
  },
  unreadableName: 'Unreadable entry',
  contact: {
    untitled: 'No name',
  },
  event: {
    untitled: 'Untitled event',
    attendeesNote: 'Attendees: {{names}}',
  },
} as const;
