import type { Category } from './categories';
import type { SelectableItem } from './selection';

/** `deleted`: the user deleted it from the account. `skipped`: the user skipped it after a failure. */
export type LocalItemStatus = 'new' | 'changed' | 'backedUp' | 'deleted' | 'skipped';

/** `id` is the phone's local id in a backup list, and the item id in a restore list. */
export interface SelectionRow extends SelectableItem {
  name: string;
  /** A phone number, an e-mail address or a calendar's title. */
  detail: string | null;
  dateMs: number | null;
  sizeBytes: number | null;
  durationMs: number | null;
  /** Null in a restore list. */
  status: LocalItemStatus | null;
}

export interface SelectionTotals {
  /** Every row of the list. */
  itemCount: number;
  /** The rows that are selected by default. */
  defaultCount: number;
  /** The part of `defaultCount` that was edited since its backup. */
  changedCount: number;
  selectedCount: number;
  selectedBytes: number;
  /** Selected rows whose size the phone does not report, which `selectedBytes` leaves out. */
  unknownSizeCount: number;
}

export interface SelectionSummary {
  categories: Record<Category, SelectionTotals>;
  selectedCount: number;
  selectedBytes: number;
  unknownSizeCount: number;
}
