import type { Item } from '@/database/schema/items';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { SkipReason } from '@/lib/jobs/jobTypes';
import type { TransferOptions } from '@/services/transfer/transferOptions';

/** What a scan reports about one photo, video, contact or event. */
export interface ScannedItem {
  localId: string;
  /** Any string that changes whenever the content may have changed. */
  fingerprint: string;
  name: string;
  /** A second line for lists, which search also covers. */
  detail?: string | null;
  /** Lists and jobs take the newest first, and items without a date by name. */
  dateMs?: number | null;
  modifiedAtMs?: number | null;
  sizeBytes?: number | null;
  width?: number | null;
  height?: number | null;
  durationMs?: number | null;
}

export interface BackupItem extends Required<ScannedItem> {
  /** The item that this device last wrote for `localId`, if the index remembers one. */
  itemId: string | null;
  /** The user selected it by hand, so it is uploaded even if it was deleted from the account. */
  isExplicit: boolean;
}

export type BackupOutcome = { localId: string } &
  /** The account holds the content. The job counts it as done once the feed shows `contentHash`. */
  (
    | {
        result: 'stored';
        itemId: string;
        contentHash: string;
        pairedContentHash?: string;
        sizeBytes: number;
        bytesUploaded: number;
      }
    | { result: 'skipped'; reason: SkipReason; contentHash?: string }
    | { result: 'failed'; errorCode: ErrorCode }
  );

export type RestoreOutcome = { itemId: string } &
  /** `unsupportedFields` names what the phone cannot hold. */
  (
    | { result: 'restored'; unsupportedFields?: string[] }
    | { result: 'skipped'; reason: SkipReason }
    | { result: 'failed'; errorCode: ErrorCode }
  );

/** One attempt at one category of a job. After an interruption, a new run offers the unreported items again. */
export interface CategoryRun<Input, Outcome> {
  jobId: string;
  /** Aborted on pause, cancel, sign-out and loss of the permitted network. */
  signal: AbortSignal;
  /** For every transfer of the run: holds `signal`, and stops requests on a network that is not permitted. */
  transferOptions: TransferOptions;
  /** Returns the next items, each once per run, and an empty list when none is left. */
  takeBatch(maxItemCount: number): Promise<Input[]>;
  /** Persists the outcomes in one transaction. Every taken item needs one. */
  report(outcomes: Outcome[]): Promise<void>;
  /** Shows progress within a large item. `itemKey` is the local id in a backup, and the item id otherwise. */
  addTransferredBytes(itemKey: string, byteCount: number): void;
}

export interface BackupRun extends CategoryRun<BackupItem, BackupOutcome> {
  /** Corrects the progress of an item whose size the scan did not know. */
  setItemSize(localId: string, sizeBytes: number): void;
}

export interface RestoreRun extends CategoryRun<Item, RestoreOutcome> {
  /** The items that earlier runs of this job restored or skipped, for skip rules that count matches. */
  listFinishedItems(): Promise<Item[]>;
}

/**
 * The job runner checks the permission first. A fault of one item is an outcome. A rejection stops
 * the job if `isInterruption` accepts it, and otherwise fails the category's remaining items.
 */
export interface CategoryHandler {
  /** Lists everything of the category that the phone shows, without a request to the server. */
  scan(signal: AbortSignal): Promise<ScannedItem[]>;
  backUp(run: BackupRun): Promise<void>;
  restore(run: RestoreRun): Promise<void>;
}
