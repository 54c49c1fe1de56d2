import { compact, difference, uniq } from 'es-toolkit';

import { ringWithYear } from '@/lib/birds/ring';
import { removed, type ActionContext } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { isOfType, type Bird, type StoredRecord } from '@/lib/records';
import { message } from '@/lib/text/message';

import { getField } from './field-groups';

/** For each record type whose deletion cascades, the field by which other records belong to it. */
const OWNER_FIELDS = new Map([
  ['bird', 'birdId'],
  ['show', 'showId'],
]);

export const PRICE_FIELDS = ['saleEntryId', 'purchaseEntryId'] as const;

export const isCascadingDeletion = ({ deleted, recordType }: StoredRecord): boolean =>
  deleted && OWNER_FIELDS.has(recordType);

/** Live copies of the records that were deleted together with `tombstone`, such as a bird's photos. */
export function restoreDependents(loft: Loft, tombstone: StoredRecord): StoredRecord[] {
  const ownerField = OWNER_FIELDS.get(tombstone.recordType);
  if (!ownerField) return [];
  return loft
    .everything()
    .filter((record) => record.deleted && record.updatedAt >= tombstone.updatedAt)
    .filter((record) => getField(record, ownerField) === tombstone.id)
    .map((record) => ({ ...record, deleted: false }));
}

const filterLiveBirds = (records: readonly StoredRecord[]) =>
  records.filter((record): record is Bird => isOfType(record, 'bird') && !record.deleted);

const listPriceEntryIds = (birds: readonly Bird[]) =>
  uniq(birds.flatMap((bird) => PRICE_FIELDS.map((field) => bird[field])));

/**
 * Returns `changes` plus, after a confirmation, tombstones for the finance entries that `versions` of a bird
 * link to and `changes` no longer do. Otherwise a sale that was booked on two devices would count twice.
 */
export function removeDiscardedPrices(
  loft: Loft,
  versions: readonly StoredRecord[],
  changes: readonly StoredRecord[],
  { confirm }: ActionContext,
): readonly StoredRecord[] {
  const birds = filterLiveBirds(versions);
  const discardedIds = difference(listPriceEntryIds(birds), listPriceEntryIds(filterLiveBirds(changes)));
  const entries = compact(discardedIds.map((id) => loft.get('financeEntry', id)));
  const [bird] = birds;
  if (!bird || entries.length === 0) return changes;
  confirm({
    title: message('sync.discardedPrice.title'),
    body: [message('sync.discardedPrice.body', { ring: ringWithYear(bird) })],
    agree: message('movements.removePrice.agree'),
    destructive: true,
    instead: {
      label: message('sync.discardedPrice.keep'),
      action: () => changes,
      done: message('sync.overwritten.done'),
    },
  });
  return [...changes, ...entries.map(removed)];
}
