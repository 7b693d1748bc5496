import type { Contact, ContactDate } from './contact';

type Entries<Fields> = ({ label?: string } & Partial<Fields>)[];

/** A contact as expo-contacts writes it. */
export interface NativeContactRecord extends Omit<
  Partial<Contact>,
  | 'phones'
  | 'emails'
  | 'relations'
  | 'extraNames'
  | 'addresses'
  | 'dates'
  | 'socialProfiles'
  | 'formatVersion'
  | 'isFavorite'
  | 'urls'
  | 'instantMessages'
  | 'photo'
> {
  isFavourite?: boolean;
  phones?: Entries<{ number: string }>;
  emails?: Entries<{ address: string }>;
  urlAddresses?: Entries<{ url: string }>;
  relations?: Entries<{ name: string }>;
  extraNames?: Entries<{ name: string }>;
  addresses?: Entries<Contact['addresses'][number]>;
  dates?: Entries<{ date: ContactDate }>;
  imAddresses?: Entries<Contact['instantMessages'][number]>;
  socialProfiles?: Entries<Contact['socialProfiles'][number]>;
}

/** A contact as expo-contacts reads it. The native side returns null where the typings say undefined. */
export type NativeContact = { [Key in keyof NativeContactRecord]?: NativeContactRecord[Key] | null };
