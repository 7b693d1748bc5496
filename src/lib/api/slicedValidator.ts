import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { createTimeSlicer } from '@/lib/time/timers';
import type { Clock } from '@/platform/clock';

const ENTRIES_PER_SLICE = 50;

const objectSchema = z.record(z.string(), z.unknown());
const listSchema = z.array(z.unknown());

/**
 * Returns a `responseValidator` that accepts what `schema` accepts, and yields while it checks the list
 * under `listKey`. The generated validator would block the JavaScript thread for the whole list.
 */
export function createSlicedValidator<ListKey extends string>(
  clock: Clock,
  schema: z.ZodType & { shape: Record<ListKey, z.ZodType> },
  listKey: ListKey,
): (data: unknown) => Promise<void> {
  return async (data) => {
    const response = objectSchema.parse(data);
    schema.parse({ ...response, [listKey]: [] });
    const yieldIfDue = createTimeSlicer(clock);
    for (const entries of chunk(listSchema.parse(response[listKey]), ENTRIES_PER_SLICE)) {
      await yieldIfDue();
      schema.shape[listKey].parse(entries);
    }
  };
}
