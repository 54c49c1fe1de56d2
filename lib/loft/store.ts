import { Mutex, partition } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { schemaFor, type RecordType, type StoredRecord } from '@/lib/records';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { openShardStore, type RowWrite, type ShardStore } from '@/lib/storage/shard-store';
import { Refusal, type Message } from '@/lib/text/message';
import { dayOf, type Clock } from '@/lib/time/day';
import { breathe, inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import { NeedsConsent, NeedsFullAccess, UNSTAMPED, type Action, type Question } from './action';
import { cloudCopies, createLedgers, isLedgerTable } from './ledger';
import type { Loft } from './loft';
import { checkRules } from './rules';
import { sameContent, stamped } from './stamp';
import { createTables, type Revision } from './tables';
import { reversal, type Saved } from './undo';

export interface LoftState {
  loft: Loft;
  /** `listing`: what the Birds list shows is in memory, and the rest is on its way. */
  phase: 'opening' | 'listing' | 'open' | 'failed';
  failure?: Message;
  /** Storage keys that could not be read. They are kept as they are. */
  damage: readonly string[];
  /** The latest change, for listeners that follow changes one by one. */
  revisions: readonly Revision[];
}

export interface CommitOptions {
  /** Whether the user has agreed to an action's question. */
  agreed?: (question: Question) => boolean;
  /**
   * The records come from a file, whose importer answers for the rules between records, so that old
   * conflicts never block it. `asFiled` keeps the file's timestamps. `stamped` keeps them only for records
   * that are not stored, so that an old backup on a new phone cannot overwrite newer versions in the cloud.
   */
  imported?: 'asFiled' | 'stamped';
  /** The change repairs an existing rule violation, so its undo skips the rules. */
  isRepair?: boolean;
  onProgress?: OnProgress;
}

/** Changes that enter after the gate and the stamp: from sync, or from the repair of a damaged store. */
export interface Arrival {
  records?: readonly StoredRecord[];
  ledgers?: readonly RowWrite[];
}

interface StoreNeeds {
  storage: KeyValueStore;
  clock: Clock;
  newId: () => string;
  canEdit: () => boolean;
}

const LISTED_TYPES: readonly string[] = [
  'preferences',
  'breed',
  'colourVariety',
  'bird',
  'photo',
] satisfies RecordType[];
const ledgerEntry = z.looseObject({ id: z.string() });

function rowWritesOf({ before, after }: Revision): RowWrite[] {
  const gone =
    before && before.recordType !== after?.recordType ? [{ table: before.recordType, id: before.id }] : [];
  return after ? [...gone, { table: after.recordType, id: after.id, row: after }] : gone;
}

/** The one write path. Changes run one after another, and are published only once they are saved. */
export function createLoftStore({ storage, clock, newId, canEdit }: StoreNeeds) {
  const tables = createTables();
  const ledgers = createLedgers();
  const { loft } = tables;
  const state = createStore<LoftState>(() => ({ loft, phase: 'opening', damage: [], revisions: [] }));
  const publish = (news: Partial<LoftState>) => state.setState({ loft: { ...loft }, revisions: [], ...news });

  async function load(shards: ShardStore, names: string[], phase: LoftState['phase']) {
    for (const name of names) {
      if (isLedgerTable(name)) ledgers.load(name, await shards.read(name, ledgerEntry));
      else tables.load(await shards.read(name, schemaFor(name)));
    }
    publish({ phase, damage: shards.damage() });
  }

  async function open() {
    const shards = await openShardStore(storage);
    const [listed, rest] = partition(shards.tables, (name) => LISTED_TYPES.includes(name));
    if (rest.length) {
      await load(shards, listed, 'listing');
      await breathe();
    }
    await load(shards, rest.length ? rest : listed, 'open');
    return shards;
  }

  const opened = open();
  opened.catch((error: unknown) =>
    publish({ phase: 'failed', failure: error instanceof Refusal ? error : { key: 'storage.cannotOpen' } }),
  );

  const turns = new Mutex();
  async function inTurn<Result>(work: (shards: ShardStore) => Promise<Result>): Promise<Result> {
    await turns.acquire();
    try {
      return await work(await opened);
    } finally {
      turns.release();
    }
  }

  async function save(revisions: Revision[], entries: readonly RowWrite[], onProgress?: OnProgress) {
    if (!revisions.length && !entries.length) return;
    await (await opened).write([...revisions.flatMap(rowWritesOf), ...entries], onProgress);
    tables.apply(revisions);
    ledgers.apply(entries);
    if (revisions.length) publish({ revisions });
  }

  const edit = (
    prepare: () => Promise<Revision[]>,
    shouldSkipRules: () => boolean,
    onProgress?: OnProgress,
  ) =>
    inTurn(async () => {
      if (!canEdit()) throw new NeedsFullAccess();
      const revisions = await prepare();
      if (!shouldSkipRules()) tables.tryOut(revisions, (loftAfter) => checkRules(loftAfter, revisions));
      await save(revisions, [], onProgress);
      return revisions;
    });

  async function commit(
    action: Action,
    { agreed, imported, isRepair = false, onProgress }: CommitOptions = {},
  ): Promise<Saved> {
    const records = new Map<string, StoredRecord>();
    const confirm = (question: Question) => {
      if (!agreed?.(question)) throw new NeedsConsent(question);
    };
    const prepare = async () => {
      const now = clock();
      const settle = (draft: StoredRecord) => {
        const record = schemaFor(draft.recordType).parse(draft);
        const before = loft.stored(record.id);
        const isAddedFromFile = imported && !before && record.updatedAt !== UNSTAMPED;
        if (imported === 'asFiled' || isAddedFromFile) records.set(record.id, record);
        else
          records.set(
            record.id,
            before && sameContent(before, record) ? before : stamped(record, before, now),
          );
      };
      await inSlices(
        action(loft, { today: dayOf(now), newId, confirm }),
        settle,
        progressBetween(onProgress, 0, 0.4),
      );
      return [...records.values()]
        .map((after) => ({ before: loft.stored(after.id), after }))
        .filter(({ before, after }) => before !== after);
    };
    const revisions = await edit(prepare, () => Boolean(imported), progressBetween(onProgress, 0.4, 1));
    return { records: [...records.values()], revisions, imported: Boolean(imported), isRepair };
  }

  return {
    state,
    commit,
    /** Resolves to the number of records that were left alone because they have changed since. */
    async undo(saved: Saved): Promise<number> {
      const undone = await edit(
        async () => reversal(loft, saved, ledgers.read(cloudCopies), clock()),
        // Undoing the latest change restores the previous state, so it cannot add a rule violation.
        () => saved.imported || saved.isRepair || saved.revisions === state.getState().revisions,
      );
      return saved.revisions.length - undone.length;
    },
    /** `decide` runs in turn with edits, so nothing changes between its look at the loft and the save. */
    receive: (decide: (loft: Loft) => Arrival): Promise<void> =>
      inTurn(() => {
        const { records = [], ledgers: entries = [] } = decide(loft);
        return save(
          records.map((after) => ({ before: loft.stored(after.id), after })),
          entries,
        );
      }),
    ledger: ledgers.read,
    /** The whole loft, once it has been read and all earlier changes are saved. */
    whenOpen: (): Promise<Loft> => inTurn(async () => loft),
    /** Stops reporting the present damage. What could not be read still stays in storage. */
    acceptDamage: (): Promise<void> =>
      inTurn(async (shards) => {
        await shards.acceptDamage();
        publish({ damage: [] });
      }),
  };
}

export type LoftStore = ReturnType<typeof createLoftStore>;
