import type { ContactInput } from '@/lib/contacts/contact';

import type { FakeContactStore } from '../fakes/fakeContactStore';

// Every person is invented, and every number is from the 555-01xx range that is reserved for fiction.

const NAMES = [
  'Aiko Tanabe',
  'Andre Whitlock',
  'Beatriz Salgado',
  'Ben Okafor',
  'Camille Roussel',
  'Chen Yuxuan',
  'Daniel Marsh',
  'Dara Quinlan',
  'Élodie Varenne',
  'Emeka Nwosu',
  'Farah Haddad',
  'Felix Brandt',
  'Grace Lindqvist',
  'Hana Novák',
  'Henry Ashby',
  'Imani Carter',
  'Isaac Feld',
  'Jonas Eriksen',
  'Julia Moreno',
  'Kavya Raman',
  'Leo Fontaine',
  'Lucía Ferrer',
  'Marcus Bell',
  'Mei Sato',
  'Nadia Petrova',
  'Noah Kessler',
  'Olivia Hart',
  'Omar Siddiqui',
  'Priya Nair',
  'Rafael Duarte',
  'Rosa Albright',
  'Sam Whitaker',
  'Sofia Conti',
  'Theo Palmer',
  'Uma Krishnan',
  'Victor Lindgren',
  'Wren Holloway',
  'Yusuf Demir',
  'Zoë Adler',
];

const COMPANIES = ['Northlight Studio', 'Harbor & Pine', 'Fieldnote Labs'];

const DETAILED_CONTACTS: ContactInput[] = [
  {
    givenName: 'Amara',
    familyName: 'Bennett',
    nickname: 'Mara',
    company: 'Northlight Studio',
    jobTitle: 'Architect',
    birthday: { month: 2, day: 29 },
    phones: [
      { label: 'mobile', value: '+1 202 555 0143' },
      { label: 'Studio', value: '(202) 555-0188' },
    ],
    emails: [
      { label: 'home', value: 'amara@example.com' },
      { label: 'work', value: 'a.bennett@northlight.example' },
    ],
    addresses: [
      {
        label: 'home',
        street: '48 Alder Lane',
        city: 'Portland',
        region: 'OR',
        postcode: '97205',
        country: 'United States',
      },
    ],
    urls: [{ label: 'homepage', value: 'https://northlight.example' }],
    relations: [{ label: 'brother', value: 'Marcus Bell' }],
    dates: [{ label: 'anniversary', year: 2018, month: 9, day: 15 }],
  },
  {
    prefix: 'Dr.',
    givenName: 'Helen',
    familyName: 'Voss',
    jobTitle: 'Dentist',
    phones: [{ label: 'work', value: '(503) 555-0112' }],
  },
  { company: 'Corner Bakery', phones: [{ label: 'main', value: '(503) 555-0170' }] },
  {
    givenName: 'Mum',
    birthday: { year: 1961, month: 5, day: 9 },
    phones: [{ label: 'mobile', value: '+1 415 555 0109' }],
  },
  { emails: [{ label: 'work', value: 'bookings@lakeside.example' }] },
];

function createSampleContact(name: string, index: number): ContactInput {
  const [givenName = '', familyName = ''] = name.split(' ');
  const mailbox = givenName.normalize('NFD').replace(/\W/g, '').toLowerCase();
  return {
    givenName,
    familyName,
    company: index % 4 === 0 ? COMPANIES[index % COMPANIES.length] : undefined,
    phones: [{ label: 'mobile', value: `+1 503 555 01${String(20 + index)}` }],
    emails: index % 2 === 0 ? [{ label: 'home', value: `${mailbox}@example.com` }] : [],
  };
}

export function addSampleContacts(store: FakeContactStore): void {
  for (const contact of [...DETAILED_CONTACTS, ...NAMES.map(createSampleContact)]) store.setContact(contact);
}
