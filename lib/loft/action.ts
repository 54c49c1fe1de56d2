import { compact } from 'es-toolkit';

import {
  recordSchemas,
  type FieldsOf,
  type RecordOf,
  type RecordType,
  type StoredRecord,
} from '@/lib/records';
import { message, Refusal, type Message } from '@/lib/text/message';
import type { Day } from '@/lib/time/day';

import type { Loft } from './loft';

/** Something that the user has to agree to before an action goes on. */
export interface Question {
  title: Message;
  /** One paragraph each. */
  body: Message[];
  agree: Message;
  destructive?: boolean;
  /** A gentler way that is offered beside it, such as greying in place of deleting. */
  instead?: { label: Message; action: Action; done: Message };
}

export class NeedsConsent extends Error {
  constructor(readonly question: Question) {
    super(question.title.key);
  }
}

export class NeedsFullAccess extends Error {}

export interface ActionContext {
  today: Day;
  newId(): string;
  /** Returns once the user has agreed. Until then it ends the action, which is run again after a yes. */
  confirm(question: Question): void;
}

/** Returns the records that it changes, and changes nothing itself. It throws a `Refusal` to decline. */
export type Action = (loft: Loft, context: ActionContext) => readonly StoredRecord[];

/**
 * Judges one changed record against the loft as it would be after the whole change, and throws a
 * `Refusal`. It looks only at what differs from `before`, so that an old conflict blocks nothing.
 */
export type Rule<Type extends RecordType> = (
  loft: Loft,
  record: RecordOf<Type>,
  before: RecordOf<Type> | undefined,
) => void;

/** The timestamps of a record that has not been saved yet. */
export const UNSTAMPED = new Date(0).toISOString();

export function newRecord<Type extends RecordType>(
  type: Type,
  id: string,
  fields: FieldsOf<Type>,
): RecordOf<Type> {
  const envelope = { recordType: type, id, createdAt: UNSTAMPED, updatedAt: UNSTAMPED, deleted: false };
  return recordSchemas[type].parse({ ...fields, ...envelope }) as RecordOf<Type>;
}

/** The record with these fields changed, or a new one. One that was deleted meanwhile comes back. */
export function upserted<Type extends RecordType>(
  loft: Loft,
  type: Type,
  id: string,
  fields: FieldsOf<Type>,
): RecordOf<Type> {
  return newRecord(type, id, { ...loft.stored(id), ...fields });
}

/** The record that an action is about, which may have been deleted since the screen showed it. */
export function existing<Type extends RecordType>(loft: Loft, type: Type, id: string): RecordOf<Type> {
  const record = loft.get(type, id);
  if (!record) throw new Refusal('common.gone.title');
  return record;
}

/** The action of a form whose record needs nothing but its schema and its rule. */
export const saveRecord =
  <Type extends RecordType>(type: Type, id: string | undefined, fields: FieldsOf<Type>): Action =>
  (loft, { newId }) => [upserted(loft, type, id ?? newId(), fields)];

/** For a record on which nothing depends. */
export const deleteRecord =
  (type: RecordType, id: string, title: Message): Action =>
  (loft, { confirm }) => {
    confirm(deletion(title));
    return [removed(existing(loft, type, id))];
  };

/** The question before deleting. `consequences` name what depends on the record. */
export const deletion = (title: Message, ...consequences: (Message | false)[]): Question => ({
  title,
  body: compact(consequences),
  agree: message('common.delete'),
  destructive: true,
});

export const changed = <Stored extends StoredRecord>(record: Stored, fields: Partial<Stored>): Stored => ({
  ...record,
  ...fields,
});

export const removed = <Stored extends StoredRecord>(record: Stored): Stored => ({
  ...record,
  deleted: true,
});
