import { deleteBird } from '@/lib/birds/actions';
import type { Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import type { StoredRecord } from '@/lib/records';

import { isCascadingDeletion, PRICE_FIELDS, removeDiscardedPrices, restoreDependents } from './dependents';
import { groupFields, listDifferingFields, pickFields } from './field-groups';
import type { Conflict } from './ledgers';

/** Compares two concurrent versions. Returns `undefined` if discarding the losing one loses no edit. */
export function detectConflict(local: StoredRecord, remote: StoredRecord): Conflict | undefined {
  const [winner, loser] = remote.updatedAt >= local.updatedAt ? [remote, local] : [local, remote];
  // For example from an old export: the winner was derived from it.
  const isInitialVersion = loser.updatedAt === winner.createdAt && loser.updatedAt < winner.updatedAt;
  if (isInitialVersion || (winner.deleted && loser.deleted)) return undefined;

  const fields = listDifferingFields(winner, loser);
  if (fields.length === 0) return undefined;
  return { id: `${loser.id}@${loser.updatedAt}`, losingVersion: { ...loser }, fields };
}

/** The groups of fields that still differ from the current record; empty if the conflict is obsolete. */
export function listOverwrittenGroups(loft: Loft, { losingVersion, fields }: Conflict): string[][] {
  const current = loft.stored(losingVersion.id);
  if (!current || (current.deleted && losingVersion.deleted)) return [];
  if (current.deleted !== losingVersion.deleted) return fields.includes('deleted') ? [['deleted']] : [];
  return groupFields(listDifferingFields(current, losingVersion).filter((field) => fields.includes(field)));
}

/** Whether keeping the current version can change other records, and therefore needs `restoreFields` too. */
export const hasDependents = ({ losingVersion, fields }: Conflict): boolean =>
  isCascadingDeletion(losingVersion) ||
  PRICE_FIELDS.some((field) => fields.includes(field) && losingVersion[field] !== undefined);

/**
 * Copies `fields` from the losing version into the current record, as a new edit, and makes the dependent
 * records agree with the result. Empty `fields` keep the current version.
 */
export const restoreFields =
  ({ losingVersion }: Conflict, fields: readonly string[]): Action =>
  (loft, context) => {
    const current = loft.stored(losingVersion.id);
    const isCurrentKept = fields.length === 0;
    if (!current || current.deleted) {
      return isCurrentKept ? [] : [losingVersion, ...(current ? restoreDependents(loft, current) : [])];
    }
    if (losingVersion.deleted && isCurrentKept) return restoreDependents(loft, losingVersion);
    if (losingVersion.deleted && current.recordType === 'bird') return deleteBird(current.id)(loft, context);
    const restored = { ...current, ...pickFields(losingVersion, fields) };
    return removeDiscardedPrices(loft, [current, losingVersion], [restored], context);
  };
