import { z } from 'zod';

import { cloudCopies, defineLedger } from '@/lib/loft/ledger';
import type { LoftStore } from '@/lib/loft/store';
import { envelopeSchema } from '@/lib/records/fields';
import type { RowWrite } from '@/lib/storage/shard-store';

const CHECKPOINT_ID = 'checkpoint';

const checkpointSchema = z.object({
  id: z.literal(CHECKPOINT_ID),
  /** The account that `cursor` and `cloudCopies` describe. */
  uid: z.string().optional(),
  /** Every document up to here has been merged, and no commit can still appear before it. */
  cursor: z.object({ syncedAtMicros: z.number(), id: z.string().optional() }).optional(),
  recentWriteIds: z.array(z.string()),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

const checkpointLedger = defineLedger('syncCheckpoint', checkpointSchema);
const INITIAL_CHECKPOINT: Checkpoint = { id: CHECKPOINT_ID, recentWriteIds: [] };

export const getCheckpoint = (store: LoftStore): Checkpoint =>
  store.ledger(checkpointLedger).get(CHECKPOINT_ID) ?? INITIAL_CHECKPOINT;

export const patchCheckpoint = (store: LoftStore, patch: Partial<Checkpoint>): RowWrite =>
  checkpointLedger.put({ ...getCheckpoint(store), ...patch });

const conflictSchema = z.object({
  id: z.string(),
  losingVersion: envelopeSchema,
  /** The fields in which it differed from the winning version. */
  fields: z.array(z.string()),
});
export type Conflict = z.infer<typeof conflictSchema>;

export const conflictLedger = defineLedger('syncConflicts', conflictSchema);

/** Documents that this app version cannot parse. They are parsed again at every start. */
export const unreadableLedger = defineLedger(
  'syncUnreadable',
  z.object({ id: z.string(), data: z.record(z.string(), z.unknown()) }),
);

/** Discards what is known about another account's documents, so that every record is uploaded again. */
export const bindLedgersToAccount = (store: LoftStore, uid: string | undefined): Promise<void> =>
  store.receive(() => {
    if (getCheckpoint(store).uid === uid) return {};
    return {
      ledgers: [
        ...[...store.ledger(cloudCopies).keys()].map(cloudCopies.drop),
        ...[...store.ledger(unreadableLedger).keys()].map(unreadableLedger.drop),
        checkpointLedger.put({ ...INITIAL_CHECKPOINT, uid }),
      ],
    };
  });

/** Makes the next sync download every document. */
export const resetCursor = (store: LoftStore): Promise<void> =>
  store.receive(() => {
    if (!getCheckpoint(store).cursor) return {};
    // A record restored from a snapshot need not descend from this device's latest write.
    return { ledgers: [patchCheckpoint(store, { cursor: undefined, recentWriteIds: [] })] };
  });
