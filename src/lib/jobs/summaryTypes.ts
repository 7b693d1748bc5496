import type { ErrorCode } from '@/lib/errors/errorCodes';

import type { Category } from './categories';
import type { Job, JobCounts, SkipReason } from './jobTypes';

export interface JobItemResult {
  /** Only a verify job covers files. */
  category: Category | 'file';
  /** The local id in a backup, and the item id otherwise. */
  id: string;
  name: string;
  errorCode: ErrorCode | null;
  skipReason: SkipReason | null;
  /** Verify: this phone has the content, so the next backup replaces a damaged copy. */
  isRepairable: boolean;
}

export interface JobSummary {
  job: Job;
  /** Only the categories that the job had items of. */
  categories: (JobCounts & { category: Category | 'file' })[];
  /** Fields that the phone cannot hold, with the number of restored records that had each. */
  unsupportedFields: { field: string; itemCount: number }[];
}
