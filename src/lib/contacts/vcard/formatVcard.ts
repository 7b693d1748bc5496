import { isUndefined, omitBy } from 'es-toolkit';

import { DEFAULT_LABEL, getPhotoFormat, type Contact, type LabeledValue } from '../contact';
import { getContactCaption } from '../contactNames';
import { formatVcardDate, TEXT_PROPERTY_NAMES } from './vcardFields';
import { formatLabel } from './vcardLabels';
import { formatProperty, type VcardProperty } from './vcardProperty';

const SCHEMES_BY_SERVICE = new Map(
  Object.entries({
    aim: 'aim',
    googletalk: 'xmpp',
    gtalk: 'xmpp',
    jabber: 'xmpp',
    msn: 'msnim',
    skype: 'skype',
    yahoo: 'ymsgr',
  }),
);

interface Entry {
  name: string;
  fields: (string | undefined)[];
  parameters?: VcardProperty['parameters'];
  label?: string;
}

function listSingleEntries(contact: Contact): Entry[] {
  const { birthday, nonGregorianBirthday, photo } = contact;
  const entries: Entry[] = [
    ...Object.entries(TEXT_PROPERTY_NAMES).map(([field, name]) => ({
      name,
      fields: [contact[field as keyof typeof TEXT_PROPERTY_NAMES]],
    })),
    { name: 'org', fields: contact.department ? [contact.company, contact.department] : [contact.company] },
    { name: 'note', fields: [contact.note] },
    { name: 'x-copal-favorite', fields: [contact.isFavorite ? 'TRUE' : undefined] },
    { name: 'bday', fields: [birthday && formatVcardDate(birthday)] },
    {
      name: 'x-copal-altbday',
      fields: [nonGregorianBirthday && formatVcardDate(nonGregorianBirthday)],
      parameters: { calscale: nonGregorianBirthday?.calendar },
    },
    {
      name: 'photo',
      fields: [photo],
      parameters: { encoding: 'b', type: photo && getPhotoFormat(photo).toUpperCase() },
    },
  ];
  return entries.filter(({ fields }) => fields.some(Boolean));
}

function listLabeledEntries(contact: Contact): Entry[] {
  const toEntries = (name: string, values: LabeledValue[]): Entry[] =>
    values.map(({ label, value }) => ({ name, label, fields: [value] }));
  return [
    ...toEntries('tel', contact.phones),
    ...toEntries('email', contact.emails),
    ...toEntries('url', contact.urls),
    ...toEntries('x-abrelatednames', contact.relations),
    ...toEntries('x-copal-name', contact.extraNames),
    ...contact.addresses.map(({ label, street, city, region, postcode, country }) => ({
      name: 'adr',
      label,
      fields: ['', '', street, city, region, postcode, country],
    })),
    ...contact.dates.map((date) => ({
      name: 'x-abdate',
      label: date.label,
      fields: [formatVcardDate(date)],
    })),
    ...contact.instantMessages.map(({ label, service, username = '' }) => ({
      name: 'impp',
      label,
      fields: [`${SCHEMES_BY_SERVICE.get(service?.toLowerCase() ?? '') ?? 'x-apple'}:${username}`],
      parameters: { 'x-service-type': service },
    })),
    ...contact.socialProfiles.map(({ label, service, username, userId, url }) => ({
      name: 'x-socialprofile',
      label,
      fields: [url ?? `x-apple:${username ?? ''}`],
      parameters: { type: service, 'x-user': username, 'x-userid': userId },
    })),
  ];
}

function toProperties(
  { name, fields, parameters = {}, label = DEFAULT_LABEL }: Entry,
  entryIndex: number,
): VcardProperty[] {
  const createProperty = (extraParameters: VcardProperty['parameters']): VcardProperty => ({
    name,
    fields: fields.map((field) => field ?? ''),
    parameters: omitBy({ ...parameters, ...extraParameters }, isUndefined),
  });
  if (label === DEFAULT_LABEL) return [createProperty({})];
  const format = formatLabel(label);
  // The type of a social profile is its service.
  if ('types' in format && name !== 'x-socialprofile') return [createProperty({ type: format.types })];
  const group = `item${entryIndex}`;
  const groupLabel = 'groupLabel' in format ? format.groupLabel : label;
  return [createProperty({ group }), { name: 'x-ablabel', parameters: { group }, fields: [groupLabel] }];
}

/** Writes vCard 3.0, which the contacts apps of both platforms import. */
export function formatVcard(contact: Contact): string {
  const entries: Entry[] = [
    {
      name: 'n',
      fields: [contact.familyName, contact.givenName, contact.middleName, contact.prefix, contact.suffix],
    },
    { name: 'fn', fields: [getContactCaption(contact).title] },
    ...listLabeledEntries(contact),
    ...listSingleEntries(contact),
  ];
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...entries.flatMap(toProperties).map(formatProperty),
    'END:VCARD',
    '',
  ].join('\r\n');
}
