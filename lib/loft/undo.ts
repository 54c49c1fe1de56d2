import type { StoredRecord } from '@/lib/records';

import { removed } from './action';
import type { Loft } from './loft';
import { sameContent, stamped } from './stamp';
import type { Revision } from './tables';

/** A change that has been saved, with all that it takes to undo it. */
export interface Saved {
  /** What the action returned, in its order, as it is stored now. */
  records: StoredRecord[];
  revisions: Revision[];
  imported: boolean;
  isRepair: boolean;
}

/** Undo is a new edit. It skips a record that has changed since. */
export function reversal(
  loft: Loft,
  saved: Saved,
  cloud: ReadonlyMap<string, { sentFirst?: boolean }>,
  now: Date,
): Revision[] {
  return saved.revisions.flatMap(({ before, after }): Revision[] => {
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
}
