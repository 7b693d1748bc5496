export const MAX_NAME_LENGTH = 255;

/** A longer tail after the last dot is part of a sentence, not a file type. */
const MAX_EXTENSION_LENGTH = 16;
const COMPOUND_EXTENSION = /\.tar\.(?:gz|bz2|xz|zst)$/i;
const CONTROL_CHARACTERS = /\p{Cc}/gu;

export type NodeKind = 'file' | 'folder';

type NameProblem = 'empty' | 'tooLong' | 'separator' | 'reserved';

/** Returns the form in which a typed or pasted name is stored. */
export function normalizeName(name: string): string {
  return name.replace(CONTROL_CHARACTERS, ' ').normalize('NFC').trim();
}

/** Returns a key that is equal for names that differ only in case or Unicode form. */
export function getNameKey(name: string): string {
  // The round trip through upper case also folds "ß" to "ss". A final sigma depends on its position.
  return name.normalize('NFD').toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}

export function findNameProblem(name: string): NameProblem | null {
  const normalizedName = normalizeName(name);
  if (normalizedName === '') return 'empty';
  if (countCodePoints(normalizedName) > MAX_NAME_LENGTH) return 'tooLong';
  if (normalizedName.includes('/')) return 'separator';
  if (normalizedName === '.' || normalizedName === '..') return 'reserved';
  return null;
}

/** `extension` includes its dot. Folders, and names such as ".profile", have none. */
export function splitName(name: string, kind: NodeKind): { stem: string; extension: string } {
  const dotIndex = COMPOUND_EXTENSION.exec(name)?.index ?? name.lastIndexOf('.');
  const extension = name.slice(dotIndex);
  const hasExtension =
    kind === 'file' &&
    dotIndex > 0 &&
    extension.length <= MAX_EXTENSION_LENGTH &&
    /^\.[^\s()]+$/.test(extension);
  return hasExtension ? { stem: name.slice(0, dotIndex), extension } : { stem: name, extension: '' };
}

/** Inserts `suffix` before the extension, and shortens the stem to stay within `MAX_NAME_LENGTH`. */
export function addNameSuffix(name: string, kind: NodeKind, suffix: string): string {
  const { stem, extension } = splitName(name, kind);
  const maxStemLength = MAX_NAME_LENGTH - countCodePoints(suffix + extension);
  return truncateCodePoints(stem, maxStemLength) + suffix + extension;
}

/** Returns `name` if its key is not in `usedNameKeys`, and otherwise the first free "name (2).ext". */
export function findFreeName(name: string, kind: NodeKind, usedNameKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; usedNameKeys.has(getNameKey(candidate)); copyNumber += 1) {
    candidate = addNameSuffix(name, kind, ` (${copyNumber})`);
  }
  return candidate;
}

/** Returns a valid name for a file from another app, whose name the user had no chance to correct. */
export function getImportedName(name: string): string {
  const cleanName = normalizeName(name).replaceAll('/', '_');
  return /^\.{0,2}$/.test(cleanName) ? `_${cleanName}` : addNameSuffix(cleanName, 'file', '');
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}
