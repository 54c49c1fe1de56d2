import type { Loft } from '@/lib/loft/loft';
import type { StoredRecord } from '@/lib/records';

import { listLoopLinks, type ParentLink } from './ancestry-loops';
import { hasDependents, listOverwrittenGroups } from './conflicts';
import {
  findDanglingReferences,
  findDuplicatePair,
  type DanglingReferences,
  type DuplicatePair,
} from './duplicates';
import type { IntegrityReport } from './integrity';
import type { Conflict } from './ledgers';

export interface OverwrittenEdit {
  conflict: Conflict;
  current: StoredRecord;
  groups: string[][];
  hasDependents: boolean;
}

export type Problem = { key: string } & (
  | { kind: 'loop'; links: ParentLink[] }
  | { kind: 'overwritten'; edit: OverwrittenEdit }
  | { kind: 'duplicate'; pair: DuplicatePair }
  | { kind: 'dangling'; references: DanglingReferences }
);

/** What the user still has to settle. Entries that have been fixed in any way are left out. */
export function listProblems(loft: Loft, report: IntegrityReport, conflicts: readonly Conflict[]): Problem[] {
  const problems: Problem[] = [];
  for (const birdIds of report.ancestryLoops) {
    const links = listLoopLinks(loft, birdIds);
    if (links.length > 0) problems.push({ kind: 'loop', key: birdIds.join(), links });
  }
  for (const conflict of conflicts) {
    const current = loft.stored(conflict.losingVersion.id);
    const groups = listOverwrittenGroups(loft, conflict);
    if (current && groups.length > 0) {
      const edit = { conflict, current, groups, hasDependents: hasDependents(conflict) };
      problems.push({ kind: 'overwritten', key: conflict.id, edit });
    }
  }
  for (const key of report.duplicateRingKeys) {
    const pair = findDuplicatePair(loft, key);
    if (pair) problems.push({ kind: 'duplicate', key, pair });
  }
  for (const key of report.mergedBirdIds) {
    const references = findDanglingReferences(loft, key);
    if (references) problems.push({ kind: 'dangling', key, references });
  }
  return problems;
}
