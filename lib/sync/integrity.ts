import { compact } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { birdsByRingKey, birdsWithRing } from '@/lib/birds/ring';
import { descendsFrom } from '@/lib/birds/rules';
import type { Loft } from '@/lib/loft/loft';
import { childrenOf } from '@/lib/loft/relations';
import type { LoftStore } from '@/lib/loft/store';
import type { Revision } from '@/lib/loft/tables';
import { isOfType } from '@/lib/records';
import { inSlices } from '@/lib/time/slices';

import { findAncestryLoops } from './ancestry-loops';
import { getMergeTargetId } from './duplicates';
import type { StartTimer } from './scheduler';

const SCAN_DEBOUNCE_MS = 1000;
/** A larger change is followed by a full scan instead of a check of each bird. */
const MAX_CHECKED_BIRDS = 20;
const CHECKED_FIELDS = ['deleted', 'ringNumber', 'ringYear', 'fatherId', 'motherId'] as const;

/** The result of the latest scan. An entry may have been fixed since, so validate it before showing it. */
export interface IntegrityReport {
  duplicateRingKeys: readonly string[];
  /** Duplicates that were deleted by a merge. */
  mergedBirdIds: readonly string[];
  /** Bird ids, each followed by one of its parents; the first is a parent of the last. */
  ancestryLoops: readonly (readonly string[])[];
}

async function scanIntegrity(loft: Loft): Promise<IntegrityReport> {
  const duplicateRingKeys: string[] = [];
  await inSlices(birdsByRingKey.keys(loft), (key) => {
    if (birdsByRingKey(loft, key).length > 1) duplicateRingKeys.push(key);
  });
  const mergedBirdIds = loft
    .everything()
    .filter(getMergeTargetId)
    .map(({ id }) => id);
  return { duplicateRingKeys, mergedBirdIds, ancestryLoops: await findAncestryLoops(loft) };
}

/** The id of a bird whose ring, parents or existence changed. */
function getRelinkedBirdId({ before, after }: Revision): string | undefined {
  if (before && after && isOfType(before, 'bird') && isOfType(after, 'bird')) {
    return CHECKED_FIELDS.some((field) => before[field] !== after[field]) ? after.id : undefined;
  }
  const record = after ?? before;
  return record?.recordType === 'bird' ? record.id : undefined;
}

function belongsInReport(loft: Loft, birdId: string): boolean {
  const bird = loft.get('bird', birdId);
  if (!bird) return getMergeTargetId(loft.stored(birdId)) !== undefined;
  const isInLoop = childrenOf(loft, birdId).length > 0 && descendsFrom(loft, bird, birdId);
  return isInLoop || birdsWithRing(loft, bird).length > 1;
}

/** Finds duplicate rings and ancestry loops, which only a merge from sync or from a file can create. */
export function createIntegrityMonitor(store: LoftStore, startTimer: StartTimer) {
  const state = createStore<IntegrityReport>(() => ({
    duplicateRingKeys: [],
    mergedBirdIds: [],
    ancestryLoops: [],
  }));
  let cancelTimer: (() => void) | undefined;
  let latestScanId = 0;

  function scheduleScan() {
    cancelTimer?.();
    cancelTimer = startTimer(async () => {
      const scanId = ++latestScanId;
      const report = await scanIntegrity(store.state.getState().loft);
      if (scanId === latestScanId) state.setState(report);
    }, SCAN_DEBOUNCE_MS);
  }

  function needsScan(loft: Loft, birdIds: readonly string[]) {
    if (birdIds.length === 0) return false;
    // Breaking one loop can expose another that shares a bird with it.
    if (birdIds.length > MAX_CHECKED_BIRDS || state.getState().ancestryLoops.length > 0) return true;
    return birdIds.some((id) => belongsInReport(loft, id));
  }

  return {
    state,
    /** Returns a function that stops the monitor. */
    start(): () => void {
      scheduleScan();
      const unsubscribe = store.state.subscribe(({ loft, revisions }) => {
        if (needsScan(loft, compact(revisions.map(getRelinkedBirdId)))) scheduleScan();
      });
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  };
}
