import { format } from 'date-fns';

import {
  addNameSuffix,
  getNameKey,
  type NodeKind,
  normalizeName,
  splitName,
  truncateCodePoints,
} from './fileNames';

const MAX_DEVICE_NAME_LENGTH = 40;
const CONFLICT_STEM = /^(.*) \(conflict ([^()]*\d{4}-\d{2}-\d{2}(?: \d+)?)\)$/;

interface ConflictSource {
  name: string;
  kind: NodeKind;
  /** The name of the device that wrote this version. */
  modifiedBy: string;
  modifiedAtMs: number;
}

/** Returns "name (conflict device date).ext", with a counter after the date if that name is in use. */
export function getConflictName(source: ConflictSource, usedNameKeys: ReadonlySet<string>): string {
  const deviceName = normalizeName(source.modifiedBy.replace(/[/()]/g, ' ').replace(/\s+/g, ' '));
  const date = format(source.modifiedAtMs, 'yyyy-MM-dd');
  const label = `${truncateCodePoints(deviceName, MAX_DEVICE_NAME_LENGTH)} ${date}`.trim();
  for (let copyNumber = 1; ; copyNumber += 1) {
    const counter = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const candidate = addNameSuffix(source.name, source.kind, ` (conflict ${label}${counter})`);
    if (!usedNameKeys.has(getNameKey(candidate))) return candidate;
  }
}

/** The name alone marks a conflict, so the mark and its resolution reach every device with the name. */
export function isConflictName(name: string, kind: NodeKind): boolean {
  return parseConflictName(name, kind) !== null;
}

/** Compares by adding the suffix again, because the copy's stem may have been shortened. */
export function isConflictCopyOf(copyName: string, originalName: string, kind: NodeKind): boolean {
  const parsed = parseConflictName(copyName, kind);
  if (parsed === null || copyName === originalName) return false;
  return (
    getNameKey(addNameSuffix(originalName, kind, ` (conflict ${parsed.label})`)) === getNameKey(copyName)
  );
}

/** Returns "name (device date).ext": the name of a copy that the user keeps beside the original. */
export function getKeptCopyName(copyName: string, kind: NodeKind): string {
  const parsed = parseConflictName(copyName, kind);
  return parsed === null ? copyName : `${parsed.stem} (${parsed.label})${parsed.extension}`;
}

/** Returns the name that the copy had before the conflict. */
export function removeConflictSuffix(copyName: string, kind: NodeKind): string {
  const parsed = parseConflictName(copyName, kind);
  return parsed === null ? copyName : parsed.stem + parsed.extension;
}

function parseConflictName(
  name: string,
  kind: NodeKind,
): { stem: string; label: string; extension: string } | null {
  const { stem: suffixedStem, extension } = splitName(name, kind);
  const [, stem, label] = CONFLICT_STEM.exec(suffixedStem) ?? [];
  return stem === undefined || label === undefined ? null : { stem, label, extension };
}
