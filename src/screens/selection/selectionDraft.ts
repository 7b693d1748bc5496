import { mapValues } from 'es-toolkit';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Category } from '@/lib/jobs/categories';
import {
  createSelection,
  NO_ITEMS,
  setItemsSelected,
  type CategorySelection,
  type Selection,
} from '@/lib/jobs/selection';
import type { SelectionSummary } from '@/lib/jobs/selectionTypes';

/** The selection that is being edited, shared by Backup Selection or Restore and the item picker above it. */
export const useSelectionDraft = create<Selection>(() => createSelection());

export function replaceDraft(selection: Selection = createSelection()): void {
  useSelectionDraft.setState(selection);
}

export function setDraftCategory(category: Category, categorySelection: CategorySelection): void {
  useSelectionDraft.setState({ [category]: categorySelection });
}

export function setDraftItems(category: Category, ids: string[], isSelected: boolean): void {
  setDraftCategory(category, setItemsSelected(useSelectionDraft.getState()[category], ids, isSelected));
}

/** For the screen that starts the job. The draft returns to the default when it unmounts or `scopeKey` changes. */
export function useOwnedSelectionDraft(scopeKey?: string | null): Selection {
  useEffect(() => () => replaceDraft(), [scopeKey]);
  return useSelectionDraft();
}

/** Keeps the job from asking for access to a category in which the user saw no items. */
export function dropEmptyCategories(selection: Selection, summary: SelectionSummary): Selection {
  return mapValues(selection, (categorySelection, category) =>
    summary.categories[category].itemCount > 0 ? categorySelection : NO_ITEMS,
  );
}
