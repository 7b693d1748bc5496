import { mapValues } from 'es-toolkit';

import { readLocalRecord, type LocalRecord } from '@/lib/records/localRecord';
import { normalizeLines, splitBlocks } from '@/lib/records/textBlocks';

import { createContact, type Contact, type ContactInput, type LabeledValue } from '../contact';
import { parseVcardDate, TEXT_PROPERTY_NAMES } from './vcardFields';
import { parseGroupLabel, parseTypeLabel } from './vcardLabels';
import { parseProperties, type VcardProperty } from './vcardProperty';

const SERVICES_BY_PROPERTY_NAME: Record<string, string> = {
  'x-aim': 'AIM',
  'x-gtalk': 'GoogleTalk',
  'x-google-talk': 'GoogleTalk',
  'x-icq': 'ICQ',
  'x-jabber': 'Jabber',
  'x-msn': 'MSN',
  'x-qq': 'QQ',
  'x-skype': 'Skype',
  'x-skype-username': 'Skype',
  'x-yahoo': 'Yahoo',
};

/** The labels of the numbered types in Android's `X-ANDROID-CUSTOM` rows. Type 0 is a custom label. */
const ANDROID_LABELS = {
  contact_event: ['anniversary', 'other', 'birthday'],
  nickname: ['default', 'otherName', 'maidenName', 'shortName', 'initials'],
  relation:
    'assistant brother child domesticPartner father friend manager mother parent partner referredBy relative sister spouse'.split(
      ' ',
    ),
};

interface Entry extends VcardProperty, LabeledValue {}

function getParameter(property: VcardProperty, name: string): string | undefined {
  return property.parameters[name]?.toString();
}

function toEntries(properties: VcardProperty[]): Entry[] {
  const getGroup = (property: VcardProperty): string | undefined =>
    getParameter(property, 'group')?.toLowerCase();
  const labelsByGroup = new Map(
    properties
      .filter(({ name }) => name === 'x-ablabel')
      .map((property) => [getGroup(property), property.fields[0]]),
  );
  return properties.map((property) => {
    const groupLabel = getGroup(property) && labelsByGroup.get(getGroup(property));
    const types = getParameter(property, 'type')?.split(',') ?? [];
    const label = groupLabel ? parseGroupLabel(groupLabel) : parseTypeLabel(types);
    return { ...property, label, value: property.fields[0]?.trim() ?? '' };
  });
}

function selectEntries(entries: Entry[], ...names: string[]): Entry[] {
  return entries.filter(({ name, fields }) => names.includes(name) && fields.some((field) => field.trim()));
}

function selectAndroidRows(entries: Entry[], type: keyof typeof ANDROID_LABELS): LabeledValue[] {
  return selectEntries(entries, 'x-android-custom')
    .filter(({ value }) => value === `vnd.android.cursor.item/${type}`)
    .map(({ fields: [, value = '', typeNumber, customLabel = ''] }) => ({
      label: ANDROID_LABELS[type][Number(typeNumber) - 1] ?? customLabel,
      value,
    }));
}

function parseName(entries: Entry[]): ContactInput {
  const [familyName, givenName, middleName, prefix, suffix] = selectEntries(entries, 'n')[0]?.fields ?? [];
  if (familyName !== undefined) return { familyName, givenName, middleName, prefix, suffix };
  // Exporters fill the mandatory FN of a nameless card with one of these.
  const formattedName = selectEntries(entries, 'fn')[0]?.value;
  const isSubstitute = selectEntries(entries, 'org', 'nickname', 'tel', 'email').some(
    ({ value }) => value === formattedName,
  );
  return { givenName: isSubstitute ? undefined : formattedName };
}

function parseInstantMessages(entries: Entry[]): ContactInput['instantMessages'] {
  const messages = selectEntries(entries, 'impp').map((entry) => {
    const [, scheme, username] = /^(?:([\w+.-]+):)?(.*)$/s.exec(entry.value) ?? [];
    const service = getParameter(entry, 'x-service-type') ?? (scheme === 'x-apple' ? undefined : scheme);
    return { label: entry.label, service, username };
  });
  // Apple writes each account in both forms.
  const legacyMessages = selectEntries(entries, ...Object.keys(SERVICES_BY_PROPERTY_NAME))
    .filter(({ value }) => !messages.some(({ username }) => username === value))
    .map(({ label, name, value }) => ({ label, service: SERVICES_BY_PROPERTY_NAME[name], username: value }));
  return [...messages, ...legacyMessages];
}

/** A photo that is only a link is left out: the app fetches nothing from third parties. */
function parsePhoto(entries: Entry[]): string | undefined {
  const photos = selectEntries(entries, 'photo').map(({ value }) =>
    value.replace(/^data:[^,]*;base64,/i, ''),
  );
  return photos.find((photo) => !photo.includes(':'))?.replace(/\s/g, '');
}

function parseDates(entries: Entry[]): ContactInput {
  const selectDates = (name: string): Entry[] =>
    selectEntries(entries, name).filter((entry) => getParameter(entry, 'value')?.toLowerCase() !== 'text');
  const [birthday] = selectDates('bday');
  const [otherBirthday] = selectDates('x-copal-altbday');
  const dates = [
    ...[...selectDates('anniversary'), ...selectDates('x-anniversary')].map(({ value }) => ({
      label: 'anniversary',
      value,
    })),
    ...selectDates('x-abdate'),
    ...selectAndroidRows(entries, 'contact_event'),
  ];
  return {
    birthday: birthday && parseVcardDate(birthday.value),
    nonGregorianBirthday: otherBirthday && {
      calendar: getParameter(otherBirthday, 'calscale') ?? '',
      ...parseVcardDate(otherBirthday.value),
    },
    dates: dates.map(({ label, value }) => ({ label, ...parseVcardDate(value) })),
  };
}

function parseCard(card: string): Contact {
  const entries = toEntries(parseProperties(card));
  const select = (...names: string[]): Entry[] => selectEntries(entries, ...names);
  const texts = mapValues(TEXT_PROPERTY_NAMES, (name) => select(name)[0]?.value);
  const [company, ...departments] = select('org')[0]?.fields ?? [];
  const androidNames = selectAndroidRows(entries, 'nickname');
  const nickname = texts.nickname ?? androidNames.find(({ label }) => label === 'default')?.value;
  return createContact({
    ...parseName(entries),
    ...texts,
    nickname,
    company,
    department: departments.filter(Boolean).join(', '),
    note: select('note')
      .map(({ value }) => value)
      .join('\n\n'),
    isFavorite: select('x-copal-favorite').length > 0,
    phones: select('tel').map(({ label, value }) => ({ label, value: value.replace(/^tel:/i, '') })),
    emails: select('email'),
    urls: select('url'),
    relations: [...select('x-abrelatednames', 'related'), ...selectAndroidRows(entries, 'relation')],
    extraNames: [
      ...select('nickname').slice(1),
      ...select('x-copal-name'),
      ...androidNames.filter(({ value }) => value !== nickname),
    ],
    // Phones have no fields for a post office box or an apartment.
    addresses: select('adr').map(
      ({ label, fields: [box, extension, street, city, region, postcode, country] }) => ({
        label,
        street: [street, extension, box].filter(Boolean).join('\n'),
        city,
        region,
        postcode,
        country,
      }),
    ),
    ...parseDates(entries),
    instantMessages: parseInstantMessages(entries),
    socialProfiles: select('x-socialprofile').map((entry) => ({
      label: entry.parameters.group ? entry.label : undefined,
      service: getParameter(entry, 'type'),
      username: getParameter(entry, 'x-user'),
      userId: getParameter(entry, 'x-userid'),
      url: entry.value.startsWith('x-apple:') ? undefined : entry.value,
    })),
    photo: parsePhoto(entries),
  });
}

/** Reads vCard 2.1, 3.0 and 4.0. A record's `localId` is its UID, or else its position from 1. */
export function parseVcards(text: string): LocalRecord<Contact>[] {
  return splitBlocks(normalizeLines(text), 'VCARD').map((card, cardIndex) => {
    const localId = /^UID:(.+)$/im.exec(card)?.[1] ?? String(cardIndex + 1);
    return readLocalRecord(localId, /^FN:(.+)$/im.exec(card)?.[1] ?? '', () => parseCard(card));
  });
}
