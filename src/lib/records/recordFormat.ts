import { z } from 'zod';

import { AppError } from '@/lib/errors/appError';

const RECORD_FORMAT_VERSION = 1;

export const formatVersionSchema = z.literal(RECORD_FORMAT_VERSION).default(RECORD_FORMAT_VERSION);

/** Null, empty and blank text all become an absent field, so that they hash alike. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || undefined)
  .optional();

/**
 * Returns `input` in canonical form: zod emits the fields in the order of `schema`.
 * Throws `malformed_record`, with the paths of the invalid fields and without their values.
 */
export function canonicalizeRecord<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => issue.path.join('.'));
  const code = paths.includes('formatVersion') ? 'unsupported_format' : 'malformed_record';
  throw new AppError(code, `Invalid record fields: ${paths.join(', ')}`);
}
