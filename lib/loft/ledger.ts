import { z } from 'zod';

import { moment } from '@/lib/records/fields';
import type { Row, RowWrite } from '@/lib/storage/shard-store';

/** No record type starts with this. */
const LEDGER_PREFIX = '_';

/**
 * This phone's bookkeeping about the records, such as how far sync has read. It is saved in the
 * same atomic write as they are, but never gated, exported or synced.
 */
export interface Ledger<Entry extends Row> {
  table: string;
  schema: z.ZodType<Entry>;
  put(entry: Entry): RowWrite;
  drop(id: string): RowWrite;
}

export function defineLedger<Entry extends Row>(name: string, schema: z.ZodType<Entry>): Ledger<Entry> {
  const table = LEDGER_PREFIX + name;
  return { table, schema, put: (row) => ({ table, id: row.id, row }), drop: (id) => ({ table, id }) };
}

export const isLedgerTable = (table: string) => table.startsWith(LEDGER_PREFIX);

/**
 * The version of each record that the cloud is known to hold. A record that differs from its entry
 * is unsent, so the queue of changes is saved by saving the change itself.
 */
export const cloudCopies = defineLedger(
  'cloudCopies',
  z.looseObject({
    id: z.string(),
    /** Missing while the first upload is under way and may or may not have arrived. */
    updatedAt: moment.optional(),
    /** The cloud did not have the record before this phone sent it. */
    sentFirst: z.boolean().optional(),
  }),
);

export function createLedgers() {
  const tables = new Map<string, Map<string, Row>>();
  const checked = new Set<string>();

  function rowsOf(table: string) {
    let rows = tables.get(table);
    if (!rows) tables.set(table, (rows = new Map()));
    return rows;
  }

  return {
    load(table: string, rows: readonly Row[]) {
      const entries = rowsOf(table);
      for (const row of rows) entries.set(row.id, row);
      checked.delete(table);
    },
    apply(writes: readonly RowWrite[]) {
      for (const { table, id, row } of writes) {
        if (row) rowsOf(table).set(id, row);
        else rowsOf(table).delete(id);
      }
    },
    /** Entries that do not fit the schema count as absent: bookkeeping can be worked out again. */
    read<Entry extends Row>({ table, schema }: Ledger<Entry>): ReadonlyMap<string, Entry> {
      const entries = rowsOf(table);
      if (!checked.has(table)) {
        for (const [id, entry] of entries) if (!schema.safeParse(entry).success) entries.delete(id);
        checked.add(table);
      }
      return entries as Map<string, Entry>;
    },
  };
}
