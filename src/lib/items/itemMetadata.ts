import { z } from 'zod';

/** The plaintext of `encMetadataCipher`. Fields that this version does not know are kept. */
export const itemMetadataSchema = z.looseObject({
  /** Of the plaintext, in hexadecimal. */
  sha256: z.string(),
  sizeBytes: z.int().nonnegative(),
  mimeType: z.string(),
  modifiedAtMs: z.number(),
  /** The name of the device that wrote this version of a file. */
  modifiedBy: z.string().optional(),
  sourceLocalId: z.string().optional(),
  takenAtMs: z.number().optional(),
  /** Minutes east of UTC where the photo or video was taken. */
  utcOffsetMinutes: z.number().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
  durationMs: z.number().optional(),
  /** The other half of a Live Photo. A video that has one is not shown on its own. */
  pairedItemId: z.string().optional(),
});

export type ItemMetadata = z.infer<typeof itemMetadataSchema>;
