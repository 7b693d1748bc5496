import { difference, union } from 'es-toolkit';

import { CATEGORIES, type Category } from './categories';

/**
 * Stored as differences from the default, so that selecting 100,000 items lists none of them.
 * A backup's default is every item that is not backed up; a restore's is every item of its source.
 */
export interface CategorySelection {
  includesDefault: boolean;
  includedIds: string[];
  excludedIds: string[];
}

export type Selection = Record<Category, CategorySelection>;

/** A null `sourceDeviceId` means all devices. */
export type SelectionScope = { type: 'backup' } | { type: 'restore'; sourceDeviceId: string | null };

export interface SelectableItem {
  id: string;
  isSelectedByDefault: boolean;
}

export const ALL_ITEMS: CategorySelection = { includesDefault: true, includedIds: [], excludedIds: [] };
export const NO_ITEMS: CategorySelection = { includesDefault: false, includedIds: [], excludedIds: [] };

/** Selects the default items of `categories`, and nothing of the others. */
export function createSelection(categories: readonly Category[] = CATEGORIES): Selection {
  const select = (category: Category) => (categories.includes(category) ? ALL_ITEMS : NO_ITEMS);
  return {
    photo: select('photo'),
    video: select('video'),
    contact: select('contact'),
    calendarEvent: select('calendarEvent'),
  };
}

export function getSelectedCategories(selection: Selection): Category[] {
  return CATEGORIES.filter(
    (category) => selection[category].includesDefault || selection[category].includedIds.length > 0,
  );
}

/** Returns a constant-time test, for lists that call it once per row. */
export function createSelectionTest(selection: CategorySelection): (item: SelectableItem) => boolean {
  const includedIds = new Set(selection.includedIds);
  const excludedIds = new Set(selection.excludedIds);
  return (item) =>
    includedIds.has(item.id) ||
    (selection.includesDefault && item.isSelectedByDefault && !excludedIds.has(item.id));
}

export function setItemsSelected(
  selection: CategorySelection,
  ids: readonly string[],
  isSelected: boolean,
): CategorySelection {
  const { includesDefault, includedIds, excludedIds } = selection;
  if (isSelected) {
    return {
      includesDefault,
      includedIds: union(includedIds, ids),
      excludedIds: difference(excludedIds, ids),
    };
  }
  return {
    includesDefault,
    includedIds: difference(includedIds, ids),
    excludedIds: includesDefault ? union(excludedIds, ids) : [],
  };
}
