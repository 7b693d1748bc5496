import type { Job, VerifyDepth } from './jobTypes';

/** The counts describe the present, so a backup that repairs an item lowers them. */
export interface LastVerification {
  job: Job;
  depth: VerifyDepth;
  notBackedUpCount: number;
  damagedCount: number;
  /** The part of `damagedCount` that this phone can upload again. */
  repairableCount: number;
}
