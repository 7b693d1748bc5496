import { format } from 'date-fns/format';
import { lowerCase, startCase, upperFirst } from 'es-toolkit';

import { DEFAULT_LABEL, type Contact, type ContactDate, type LabeledValue } from '@/lib/contacts/contact';
import { i18n } from '@/locales';
import { records } from '@/locales/en/records';

import type { Field } from './FieldGroup';

export const OTHER_SECTION_TITLE = '#';

/** Any leap year, so that 29 February exists. */
const PLACEHOLDER_YEAR = 2000;

/** Empty for a contact that goes by its number or e-mail address. */
export function getInitials(name: string): string {
  if (name.includes('@')) return '';
  const letters = name
    .split(/\s+/)
    .flatMap((word) => (word.endsWith('.') ? [] : (/^\p{L}/u.exec(word) ?? [])));
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

/** Only scripts with capitals have few enough letters to make sections of. */
export function getSectionTitle(sortKey: string): string {
  return /^\p{Ll}/u.exec(sortKey)?.[0].toUpperCase() ?? OTHER_SECTION_TITLE;
}

function isNamedLabel(label: string): label is keyof typeof records.contact.labels {
  return Object.hasOwn(records.contact.labels, label);
}

/** The phone's own labels are in camel case. A label that the user typed otherwise stays as it is. */
function describeLabel(label: string): string | undefined {
  if (label === DEFAULT_LABEL) return undefined;
  if (isNamedLabel(label)) return i18n.t(`records.contact.labels.${label}`);
  return /^[a-z][a-zA-Z]*$/.test(label) ? upperFirst(lowerCase(label)) : label;
}

function describeDate({ year, month, day }: ContactDate): string {
  return [format(new Date(PLACEHOLDER_YEAR, month - 1, day), 'd MMMM'), year].filter(Boolean).join(' ');
}

function joinWords(separator: string, ...parts: (string | number | undefined)[]): string {
  return parts.filter(Boolean).join(separator);
}

function toFields(entries: LabeledValue[]): Field[] {
  return entries.map(({ label, value }) => ({ label: describeLabel(label), value }));
}

function listDateFields({ birthday, nonGregorianBirthday: other, dates }: Contact): Field[] {
  return [
    { label: i18n.t('records.contact.birthday'), value: birthday && describeDate(birthday) },
    {
      label: other && i18n.t('records.contact.otherBirthday', { calendar: startCase(other.calendar) }),
      value: other && joinWords('/', other.day, other.month, other.year),
    },
    ...dates.map((date) => ({ label: describeLabel(date.label), value: describeDate(date) })),
  ];
}

export function listContactGroups(contact: Contact): { title: string; fields: Field[] }[] {
  const { t } = i18n;
  const addresses = contact.addresses.map(({ label, street, city, region, postcode, country }) => ({
    label,
    value: joinWords('\n', street, joinWords(' ', city, region, postcode), country),
  }));
  const accounts = [
    ...contact.instantMessages.map(({ service, username }) => ({ label: service, value: username })),
    ...contact.socialProfiles.map(({ service, username, url, userId }) => ({
      label: service,
      value: username ?? url ?? userId,
    })),
  ];
  const phoneticName = joinWords(
    ' ',
    contact.phoneticGivenName,
    contact.phoneticMiddleName,
    contact.phoneticFamilyName,
  );
  const names = [
    { label: t('records.contact.nickname'), value: contact.nickname },
    { label: t('records.contact.maidenName'), value: contact.maidenName },
    {
      label: t('records.contact.phoneticName'),
      value: joinWords(', ', phoneticName, contact.phoneticCompanyName),
    },
    ...toFields(contact.extraNames),
  ];
  return [
    { title: t('records.contact.phones'), fields: toFields(contact.phones) },
    { title: t('records.contact.emails'), fields: toFields(contact.emails) },
    { title: t('records.contact.addresses'), fields: toFields(addresses) },
    { title: t('records.contact.dates'), fields: listDateFields(contact) },
    { title: t('records.contact.online'), fields: [...toFields(contact.urls), ...accounts] },
    { title: t('records.contact.relations'), fields: toFields(contact.relations) },
    { title: t('records.contact.names'), fields: names },
    { title: t('records.contact.note'), fields: [{ value: contact.note }] },
  ];
}
