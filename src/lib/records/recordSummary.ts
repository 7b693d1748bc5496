export type RecordKind = 'contact' | 'calendarEvent';

/** What a list shows of a record. */
export interface RecordSummary {
  title: string;
  detail: string | null;
  hasPhoto?: boolean;
  /** This and the following fields are for events only. */
  start?: string;
  end?: string;
  color?: string;
  frequency?: 'daily' | 'weekly' | 'monthly' | 'yearly' | 'irregular';
}
