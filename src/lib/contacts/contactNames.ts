import type { Contact } from './contact';

/** Returns the person's name, or else the company's. Empty when the contact has neither. */
export function getContactName(contact: Contact): string {
  const parts = [contact.prefix, contact.givenName, contact.middleName, contact.familyName, contact.suffix];
  return parts.filter(Boolean).join(' ') || (contact.company ?? contact.nickname ?? '');
}

function getFirstAddress(contact: Contact): string | undefined {
  return (contact.phones[0] ?? contact.emails[0])?.value;
}

/** Returns the two lines that stand for the contact in a list. */
export function getContactCaption(contact: Contact): { title: string; detail: string | null } {
  const name = getContactName(contact);
  const address = getFirstAddress(contact);
  if (name === '') return { title: address ?? '', detail: null };
  return { title: name, detail: address ?? (contact.company === name ? null : (contact.company ?? null)) };
}
