import type { StoredRecord } from '@/lib/records';

import { removed } from './action';
import type { Loft } from './loft';
import { sameContent, stamped } from './stamp';
import { unlessDeleted, type Revision } from './tables';

/** A change that has been saved, with all that it takes to undo it. */
export interface Saved {
  /** What the action returned, in its order, as it is stored now. */
  records: StoredRecord[];
  revisions: Revision[];
  imported: boolean;
  isRepair: boolean;
}

const listReferencedIds = (record: StoredRecord): unknown[] =>
  Object.entries(record).flatMap(([field, value]) => (field.endsWith('Id') ? [value] : []));

/** Omits the removal of each record that a remaining record refers to, directly or through others. */
function omitReferencedRemovals(loft: Loft, revisions: readonly Revision[]): Revision[] {
  const revisionsById = new Map<unknown, Revision>(
    revisions.map((revision) => [revision.before?.id, revision]),
  );
  const remainingRecords = loft.everything().flatMap((record) => {
    const revision = revisionsById.get(record.id);
    return unlessDeleted(revision ? revision.after : record) ?? [];
  });
  // The loop also visits the records that it appends.
  for (const record of remainingRecords) {
    for (const id of listReferencedIds(record)) {
      const revision = revisionsById.get(id);
      const referencedRecord = unlessDeleted(revision?.before);
      if (!referencedRecord || unlessDeleted(revision?.after)) continue;
      revisionsById.delete(id);
      remainingRecords.push(referencedRecord);
    }
  }
  return [...revisionsById.values()];
}

/**
 * Undo is a new edit. It skips a record that has changed since. An import can be undone many edits later,
 * so its undo also skips the records that are in use by then, such as the parents of a new bird.
 */
export function reversal(
  loft: Loft,
  saved: Saved,
  cloud: ReadonlyMap<string, { sentFirst?: boolean }>,
  now: Date,
): Revision[] {
  const revisions = saved.revisions.flatMap(({ before, after }): Revision[] => {
    const current = after && loft.stored(after.id);
    if (!current || !sameContent(current, after)) return [];
    if (saved.imported && !before) {
      // A tombstone here could delete what another phone or the cloud had before the import.
      const copy = cloud.get(current.id);
      if (!copy) return [{ before: current, after: undefined }];
      if (!copy.sentFirst) return [];
    }
    return [{ before: current, after: stamped(before ?? removed(current), current, now) }];
  });
  return saved.imported ? omitReferencedRemovals(loft, revisions) : revisions;
}
