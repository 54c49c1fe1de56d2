import { randomUUID } from 'node:crypto';

import { newRecord, type Action } from '@/lib/loft/action';
import { createLoftStore } from '@/lib/loft/store';
import type { FieldsOf, RecordOf, RecordType } from '@/lib/records';

import { TestStorage } from './test-storage';

/** A record with a fresh id, for `loftOf([...])` or an action. */
export const make = <Type extends RecordType>(
  type: Type,
  fields: FieldsOf<Type>,
  id: string = randomUUID(),
) => newRecord(type, id, fields);

export const makeBird = (ringNumber: string, fields: Partial<FieldsOf<'bird'>> = {}) =>
  make('bird', { ringNumber, ringYear: 2024, ...fields });

/** The real store on test storage. Change `world` to move its clock or end Full Access. */
export async function openTestLoft({ storage = new TestStorage(), now = '2026-06-01T12:00:00' } = {}) {
  const world = { now: new Date(now), canEdit: true };
  const store = createLoftStore({
    storage,
    clock: () => world.now,
    newId: randomUUID,
    canEdit: () => world.canEdit,
  });
  const loft = await store.whenOpen();
  /** Commits as a user who agrees to every question. */
  const run = (action: Action) => store.commit(action, { agreed: () => true });
  const add = async <Type extends RecordType>(type: Type, fields: FieldsOf<Type>) =>
    (await run(() => [make(type, fields)])).records[0] as RecordOf<Type>;
  const addBird = (ringNumber: string, fields: Partial<FieldsOf<'bird'>> = {}) =>
    add('bird', { ringNumber, ringYear: 2024, ...fields });
  return { store, loft, storage, world, run, add, addBird };
}
