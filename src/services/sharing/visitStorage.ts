import { z } from 'zod';

const visitRecordSchema = z.object({
  viewId: z.string(),
  accessKey: z.string(),
  encryptionKey: z.string(),
  hasViewLimit: z.boolean(),
  /** Null until the server has answered. */
  grant: z.string().nullable(),
});

export type VisitRecord = z.infer<typeof visitRecordSchema>;

/** Lets a visit continue after a reload without another view. A browser's `sessionStorage` satisfies it. */
export interface VisitStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function createMemoryVisitStorage(): VisitStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export function readVisitRecord(storage: VisitStorage, key: string): VisitRecord | undefined {
  return visitRecordSchema.safeParse(JSON.parse(storage.getItem(key) ?? 'null')).data;
}
