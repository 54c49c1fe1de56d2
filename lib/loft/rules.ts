import { birdRule } from '@/lib/birds/rules';
import { broodRule, nestBoxRule, pairRule } from '@/lib/breeding/rules';
import type { RecordType, StoredRecord } from '@/lib/records';

import type { Rule } from './action';
import type { Loft } from './loft';
import { unlessDeleted, type Revision } from './tables';

const RULES: { [Type in RecordType]?: Rule<Type> } = {
  bird: birdRule,
  pair: pairRule,
  brood: broodRule,
  nestBox: nestBoxRule,
};

type AnyRule = (loft: Loft, record: StoredRecord, before: StoredRecord | undefined) => void;
const rulesByType = new Map(Object.entries(RULES) as [string, AnyRule][]);

export function checkRules(loftAfter: Loft, revisions: readonly Revision[]): void {
  for (const { before, after } of revisions) {
    if (after && !after.deleted) rulesByType.get(after.recordType)?.(loftAfter, after, unlessDeleted(before));
  }
}
