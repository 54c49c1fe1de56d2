import type { RecordOf, RecordType, StoredRecord } from '@/lib/records';

/**
 * Something worked out from the live records of one type. It is built on first use and then follows
 * each change, so that an edit costs the same in a large loft as in a small one.
 */
export interface View<Type extends RecordType, State> {
  type: Type;
  build(records: readonly RecordOf<Type>[]): State;
  /** Brings `state` up to date in place. A view without it is built again after a change. */
  follow?(state: State, before: RecordOf<Type> | undefined, after: RecordOf<Type> | undefined): void;
}

/**
 * Read access to the records. Every handle reads the current state; the store hands out a new one
 * after each change, so that screens can tell when to work things out again.
 */
export interface Loft {
  /** A live record; nothing if it is deleted or missing. */
  get<Type extends RecordType>(type: Type, id: string | undefined): RecordOf<Type> | undefined;
  /** The live records of a type, in no set order. The same array until one of them changes. */
  all<Type extends RecordType>(type: Type): readonly RecordOf<Type>[];
  view<Type extends RecordType, State>(view: View<Type, State>): State;
  /** Any record, tombstones and unknown types included. */
  stored(id: string): StoredRecord | undefined;
  everything(): StoredRecord[];
}
