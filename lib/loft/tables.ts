import type { RecordOf, RecordType, StoredRecord } from '@/lib/records';

import type { Loft, View } from './loft';

/** One record before and after a change. Without `after`, it vanishes and leaves no tombstone. */
export interface Revision {
  before: StoredRecord | undefined;
  after: StoredRecord | undefined;
}

interface FollowingView {
  follow?(state: unknown, before: StoredRecord | undefined, after: StoredRecord | undefined): void;
}

interface Table {
  records: Map<string, StoredRecord>;
  live?: StoredRecord[];
  views: Map<FollowingView, unknown>;
}

/** Past this many changes at once, building a view again is cheaper than following each. */
const MOST_FOLLOWED = 500;

export const unlessDeleted = <Stored extends StoredRecord>(record: Stored | undefined) =>
  record?.deleted ? undefined : record;

/** The records in memory. */
export function createTables() {
  const tables = new Map<string, Table>();

  function tableOf(type: string): Table {
    let table = tables.get(type);
    if (!table) tables.set(type, (table = { records: new Map(), views: new Map() }));
    return table;
  }

  const loft: Loft = {
    get: <Type extends RecordType>(type: Type, id: string | undefined) =>
      id === undefined
        ? undefined
        : (unlessDeleted(tableOf(type).records.get(id)) as RecordOf<Type> | undefined),
    all<Type extends RecordType>(type: Type) {
      const table = tableOf(type);
      table.live ??= [...table.records.values()].filter((record) => !record.deleted);
      return table.live as RecordOf<Type>[];
    },
    view<Type extends RecordType, State>(view: View<Type, State>) {
      const { views } = tableOf(view.type);
      if (!views.has(view)) views.set(view, view.build(loft.all(view.type)));
      return views.get(view) as State;
    },
    stored(id) {
      for (const { records } of tables.values()) {
        const record = records.get(id);
        if (record) return record;
      }
    },
    everything() {
      const allRecords: StoredRecord[] = [];
      tables.forEach(({ records }) => records.forEach((record) => allRecords.push(record)));
      return allRecords;
    },
  };

  function replace({ recordType, id }: StoredRecord, next: StoredRecord | undefined, follow: boolean) {
    const table = tableOf(recordType);
    const previous = table.records.get(id);
    if (next) table.records.set(id, next);
    else table.records.delete(id);
    table.live = undefined;
    table.views.forEach((state, view) => {
      if (follow && view.follow) view.follow(state, unlessDeleted(previous), unlessDeleted(next));
      else table.views.delete(view);
    });
  }

  function apply(revisions: readonly Revision[]) {
    const follow = revisions.length <= MOST_FOLLOWED;
    for (const { before, after } of revisions) {
      if (before && before.recordType !== after?.recordType) replace(before, undefined, follow);
      if (after) replace(after, after, follow);
    }
  }

  return {
    loft,
    apply,
    load: (records: readonly StoredRecord[]) => records.forEach((record) => replace(record, record, false)),
    /** Lets `inspect` see the loft as it would be after the revisions, then puts it back. */
    tryOut(revisions: readonly Revision[], inspect: (loft: Loft) => void) {
      apply(revisions);
      try {
        inspect(loft);
      } finally {
        apply(revisions.map(({ before, after }) => ({ before: after, after: before })));
      }
    },
  };
}

/** A loft that is only read, such as the content of a file. */
export function loftOf(records: readonly StoredRecord[]): Loft {
  const tables = createTables();
  tables.load(records);
  return tables.loft;
}
