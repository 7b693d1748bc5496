export const MAX_PERSON_NAME_LENGTH = 100;

/** Returns null for a blank name. */
export function normalizePersonName(text: string): string | null {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || null;
}
