/** What decides, besides distance, whether a face or another cluster may join a person. */
export interface PersonConstraints {
  label: string | null;
  isHidden: boolean;
  clusterIds: Set<string>;
  /** The clusters whose merge with this person the user undid. */
  separatedIds: Set<string>;
  photoHashes: Set<string>;
  rejectedHashes: Set<string>;
}

const SET_NAMES = ['clusterIds', 'separatedIds', 'photoHashes', 'rejectedHashes'] as const;

export function createPersonConstraints(label: string | null, isHidden: boolean): PersonConstraints {
  return {
    label,
    isHidden,
    clusterIds: new Set(),
    separatedIds: new Set(),
    photoHashes: new Set(),
    rejectedHashes: new Set(),
  };
}

/** A person is in a photo at most once. */
export function acceptsPhoto(person: PersonConstraints, contentHash: string): boolean {
  return !person.photoHashes.has(contentHash) && !person.rejectedHashes.has(contentHash);
}

function haveCommonValue(first: Set<string>, second: Set<string>): boolean {
  if (first.size > second.size) return haveCommonValue(second, first);
  return [...first].some((value) => second.has(value));
}

function excludesPerson(person: PersonConstraints, other: PersonConstraints): boolean {
  const hasOtherLabel = person.label !== null && other.label !== null && person.label !== other.label;
  const wouldBeHidden = person.label !== null && !person.isHidden && other.isHidden;
  return (
    hasOtherLabel ||
    wouldBeHidden ||
    haveCommonValue(person.separatedIds, other.clusterIds) ||
    haveCommonValue(person.rejectedHashes, other.photoHashes)
  );
}

export function canMergePeople(first: PersonConstraints, second: PersonConstraints): boolean {
  return (
    !excludesPerson(first, second) &&
    !excludesPerson(second, first) &&
    !haveCommonValue(first.photoHashes, second.photoHashes)
  );
}

export function addConstraints(target: PersonConstraints, source: PersonConstraints): void {
  target.label ??= source.label;
  target.isHidden ||= source.isHidden;
  for (const name of SET_NAMES) for (const value of source[name]) target[name].add(value);
}
