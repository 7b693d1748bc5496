import type { MediaKind } from '@/platform/mediaLibrary';

export interface FreeSpaceAsset {
  localId: string;
  kind: MediaKind;
  fileName: string;
  sizeBytes: number;
  durationMs: number | null;
}

export interface FreeSpaceCandidates {
  /** Oldest first. */
  assets: FreeSpaceAsset[];
  totalBytes: number;
  /** Old enough and backed up, but their stored copy has not passed a full check. */
  unverifiedCount: number;
  /** Left out because the library keeps more than the backup holds, such as the original under an edit. */
  partialCount: number;
}

export interface FreeSpaceProgress {
  /** Assets that have been compared with their stored copy. */
  checkedCount: number;
  downloadedBytes: number;
}

export interface FreeSpaceResult {
  deletedCount: number;
  freedBytes: number;
  /** Requested assets that failed the last comparison, and stay on the phone. */
  keptCount: number;
  /** The user declined a system prompt. Assets of earlier prompts are in `deletedCount`. */
  isDeclined: boolean;
}
