import { z } from 'zod';

import { canonicalizeRecord, formatVersionSchema, optionalTextSchema } from '@/lib/records/recordFormat';

export const DEFAULT_LABEL = 'other';

const labelSchema = optionalTextSchema.transform((label) => label ?? DEFAULT_LABEL);

const dateShape = {
  year: z.int().min(1).max(9_999).optional(),
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
};

const dateSchema = z.object(dateShape);

/** A list without the entries that hold nothing but a label. */
function defineList<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .array(z.object({ label: labelSchema, ...shape }))
    .transform((entries) =>
      entries.filter((entry) => Object.entries(entry).some(([key, value]) => key !== 'label' && value)),
    )
    .default([]);
}

const labeledValuesSchema = defineList({ value: z.string().trim() });

// The order of the fields is part of the stored format: changing it changes every hash.
const contactSchema = z.object({
  formatVersion: formatVersionSchema,
  prefix: optionalTextSchema,
  givenName: optionalTextSchema,
  middleName: optionalTextSchema,
  familyName: optionalTextSchema,
  suffix: optionalTextSchema,
  maidenName: optionalTextSchema,
  nickname: optionalTextSchema,
  phoneticGivenName: optionalTextSchema,
  phoneticMiddleName: optionalTextSchema,
  phoneticFamilyName: optionalTextSchema,
  company: optionalTextSchema,
  phoneticCompanyName: optionalTextSchema,
  department: optionalTextSchema,
  jobTitle: optionalTextSchema,
  note: optionalTextSchema,
  isFavorite: z.boolean().default(false),
  birthday: dateSchema.optional(),
  nonGregorianBirthday: z
    .object({ calendar: z.string(), ...dateShape, month: z.int().min(1).max(13) })
    .optional(),
  phones: labeledValuesSchema,
  emails: labeledValuesSchema,
  urls: labeledValuesSchema,
  relations: labeledValuesSchema,
  extraNames: labeledValuesSchema,
  addresses: defineList({
    street: optionalTextSchema,
    city: optionalTextSchema,
    region: optionalTextSchema,
    postcode: optionalTextSchema,
    country: optionalTextSchema,
  }),
  dates: defineList(dateShape),
  instantMessages: defineList({ service: optionalTextSchema, username: optionalTextSchema }),
  socialProfiles: defineList({
    service: optionalTextSchema,
    username: optionalTextSchema,
    userId: optionalTextSchema,
    url: optionalTextSchema,
  }),
  /** The image file, in base64. */
  photo: z.string().optional(),
});

export type Contact = z.output<typeof contactSchema>;
export type ContactInput = z.input<typeof contactSchema>;
export type ContactDate = NonNullable<Contact['birthday']>;
export type LabeledValue = Contact['phones'][number];

export function createContact(input: ContactInput): Contact {
  return canonicalizeRecord(contactSchema, input);
}

export function decodeContact(json: string): Contact {
  return canonicalizeRecord(contactSchema, JSON.parse(json));
}

export function isValidContactDate(date: ContactDate): boolean {
  return dateSchema.safeParse(date).success;
}

/** Returns the subtype of the image's MIME type, from the first bytes of `photo`. */
export function getPhotoFormat(photo: string): 'png' | 'jpeg' {
  return photo.startsWith('iVBOR') ? 'png' : 'jpeg';
}

export function getPhotoUri({ photo }: Contact): string | undefined {
  return photo && `data:image/${getPhotoFormat(photo)};base64,${photo}`;
}
