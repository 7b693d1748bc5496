import { camelCase } from 'es-toolkit';

import { DEFAULT_LABEL } from '../contact';

/** In order of precedence: a label applies when a property has all of its types. */
const TYPES_BY_LABEL = new Map([
  ['faxHome', ['home', 'fax']],
  ['faxWork', ['work', 'fax']],
  ['otherFax', ['fax']],
  ['iPhone', ['iphone']],
  ['workMobile', ['work', 'cell']],
  ['mobile', ['cell']],
  ['pager', ['pager']],
  ['main', ['main']],
  ['home', ['home']],
  ['work', ['work']],
]);

/** Types that say nothing about which of a person's entries this is. */
const GENERIC_TYPE_PATTERN = /^(pref|voice|internet|text|msg|video|postal|parcel|dom|intl)$/i;

/** The built-in labels that Apple and Google write as `_$!<Name>!$_`, where the name differs from ours. */
const LABELS_BY_APPLE_NAME = new Map([
  ['HomePage', 'homepage'],
  ['HomeFAX', 'faxHome'],
  ['WorkFAX', 'faxWork'],
  ['OtherFAX', 'otherFax'],
]);

const APPLE_LABELS = [
  'anniversary',
  'assistant',
  'brother',
  'child',
  'father',
  'friend',
  'manager',
  'mother',
  'parent',
  'partner',
  'sister',
  'spouse',
];

export function parseTypeLabel(types: string[]): string {
  const lowerCaseTypes = types.map((type) => type.toLowerCase());
  for (const [label, requiredTypes] of TYPES_BY_LABEL) {
    if (requiredTypes.every((type) => lowerCaseTypes.includes(type))) return label;
  }
  const customType = types.find((type) => !GENERIC_TYPE_PATTERN.test(type))?.replace(/^x-/i, '');
  return customType === undefined || customType.toLowerCase() === DEFAULT_LABEL ? DEFAULT_LABEL : customType;
}

/** `text` is the value of an `X-ABLabel` property. */
export function parseGroupLabel(text: string): string {
  const appleName = /^_\$!<(.+)>!\$_$/.exec(text.trim())?.[1];
  return appleName === undefined ? text : (LABELS_BY_APPLE_NAME.get(appleName) ?? camelCase(appleName));
}

/** Returns the standard types that express `label`, or else the text for an `X-ABLabel` property. */
export function formatLabel(label: string): { types: string[] } | { groupLabel: string } {
  const types = label === DEFAULT_LABEL ? [] : TYPES_BY_LABEL.get(label);
  if (types) return { types: types.map((type) => type.toUpperCase()) };
  if (label === 'homepage') return { groupLabel: '_$!<HomePage>!$_' };
  return {
    groupLabel: APPLE_LABELS.includes(label)
      ? `_$!<${label.charAt(0).toUpperCase()}${label.slice(1)}>!$_`
      : label,
  };
}
