/** A part of a contact or event that the phone could not hold. */
export type UnsupportedField =
  | 'note'
  | 'photo'
  | 'birthday'
  | 'nonGregorianBirthday'
  | 'isFavorite'
  | 'extraNames'
  | 'instantMessages'
  | 'socialProfiles'
  | 'url'
  | 'status'
  | 'isPrivate'
  | 'attendees'
  | 'recurrence'
  | 'calendar';

export interface CreatedRecord {
  /** The id under which the store lists it. A store that keeps every record exactly may leave it out. */
  localId?: string;
  unsupportedFields: UnsupportedField[];
}
