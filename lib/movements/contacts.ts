import { union } from 'es-toolkit';

import { changed, deletion, existing, removed, upserted, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { Bird, Contact, FieldsOf } from '@/lib/records';
import { compareText, searchKey } from '@/lib/text/compare';
import { message, Refusal } from '@/lib/text/message';

export const findBirdsByBuyer = lookup('bird', (bird) => [bird.buyerId]);
export const findBirdsBySeller = lookup('bird', (bird) => [bird.sellerId]);

const findBirdsByContact = (loft: Loft, id: string) =>
  union(findBirdsByBuyer(loft, id), findBirdsBySeller(loft, id));

/** Sorted by name. `search` matches the name, address or phone, ignoring case, accents and separators. */
export function listContacts(loft: Loft, search = ''): Contact[] {
  const query = searchKey(search);
  return loft
    .all('contact')
    .filter(
      ({ name, address, phone }) =>
        !query || [name, address, phone].some((text) => searchKey(text).includes(query)),
    )
    .map((contact) => ({ contact, sortKey: searchKey(contact.name) }))
    .sort((a, b) => compareText(a.sortKey, b.sortKey))
    .map(({ contact }) => contact);
}

/** Latest handover first. */
export function listContactBirds(loft: Loft, contactId: string): Bird[] {
  const getDate = (bird: Bird) => (bird.buyerId === contactId ? bird.greyedAt : bird.arrivedOn) ?? '';
  return [...findBirdsByContact(loft, contactId)].sort(
    (a, b) => compareText(getDate(b), getDate(a)) || compareText(a.ringNumber, b.ringNumber),
  );
}

const getContactKey = ({ name, address }: Contact) => `${searchKey(name)} ${searchKey(address)}`;

export const saveContact =
  (id: string | undefined, fields: FieldsOf<'contact'>): Action =>
  (loft, { newId }) => {
    const previous = loft.get('contact', id);
    const contact = upserted(loft, 'contact', id ?? newId(), fields);
    const key = getContactKey(contact);
    const isKeyChanged = !previous || getContactKey(previous) !== key;
    if (isKeyChanged && loft.all('contact').some((other) => getContactKey(other) === key)) {
      throw new Refusal('contacts.errors.duplicate', {}, 'name');
    }
    return [contact];
  };

export const deleteContact =
  (id: string): Action =>
  (loft, { confirm }) => {
    const contact = existing(loft, 'contact', id);
    const birds = findBirdsByContact(loft, id);
    confirm(
      deletion(
        message('contacts.delete.title', { name: contact.name }),
        birds.length > 0 && message('contacts.delete.birds', { count: birds.length }),
      ),
    );
    const clearLink = (contactId: string | undefined) => (contactId === id ? undefined : contactId);
    return [
      removed(contact),
      ...birds.map((bird) =>
        changed(bird, { buyerId: clearLink(bird.buyerId), sellerId: clearLink(bird.sellerId) }),
      ),
    ];
  };
