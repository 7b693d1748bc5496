/** Drops the differences that phones introduce when they store text: case, spacing, punctuation, Unicode form. */
export function normalizeForMatching(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
}
