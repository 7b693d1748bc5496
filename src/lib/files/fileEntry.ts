import type { NodeKind } from './fileNames';

export type SyncStatus = 'synced' | 'pending' | 'conflict';

export const SORT_ORDERS = ['name', 'newest', 'oldest', 'largest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A live file or folder, as a list shows it. */
export interface FileEntry {
  id: string;
  kind: NodeKind;
  name: string;
  parentId: string | null;
  /** Null at the top level. */
  parentName: string | null;
  sizeBytes: number;
  modifiedAtMs: number;
  childCount: number;
  /** For a folder, the most urgent status of anything inside it. */
  status: SyncStatus;
  /** The entry, or something inside it, has a change that the server lacks. */
  isPending: boolean;
  /** The entry itself is a conflict copy. */
  isConflictCopy: boolean;
  /** The content is on this device. */
  isStored: boolean;
}

export interface EntryQuery {
  folderId: string | null;
  /** Unless it is blank, the query covers the whole tree instead of `folderId`. */
  searchText: string;
  sortOrder: SortOrder;
  /** By default, both kinds. */
  kind?: NodeKind;
}

export interface Breadcrumb {
  id: string;
  name: string;
}
