import type { StoreApi } from 'zustand/vanilla';

import type { Loft } from '@/lib/loft/loft';
import type { LoftState } from '@/lib/loft/store';
import { unlessDeleted, type Revision } from '@/lib/loft/tables';
import { isOfType, type Bird, type Sex, type StoredRecord } from '@/lib/records';
import type { Day } from '@/lib/time/day';

import { youngTest } from './age';
import { findBirds, ringMatches } from './roster';

export interface BirdFilter {
  search: string;
  showGreyed: boolean;
  breedId?: string;
  sex?: Sex;
  age?: 'adult' | 'young';
}

/** All of the filter but its search. */
export function filterTest(loft: Loft, { showGreyed, breedId, sex, age }: BirdFilter, today: Day) {
  const isYoung = youngTest(loft, today);
  return (bird: Bird) =>
    (showGreyed || !bird.greyed) &&
    (!sex || bird.sex === sex) &&
    (!breedId || bird.breedId === breedId) &&
    (!age || isYoung(bird) === (age === 'young')) &&
    !bird.ancestorOnly;
}

const listable = (record: StoredRecord | undefined) =>
  record && isOfType(record, 'bird') && !record.ancestorOnly ? unlessDeleted(record) : undefined;

/**
 * The ids in the Birds list. An edit never moves or removes a row under the user's finger: a bird
 * that no longer fits the filter lingers until `refresh`.
 */
export function createBirdList(store: StoreApi<LoftState>, filter: BirdFilter, today: Day) {
  const lingering = new Set<string>();
  const listeners = new Set<() => void>();
  let fits: (bird: Bird) => boolean;
  let ids: string[];
  let listed: Loft;

  function list() {
    listed = store.getState().loft;
    fits = filterTest(listed, filter, today);
    const shows = lingering.size ? (bird: Bird) => fits(bird) || lingering.has(bird.id) : fits;
    ids = findBirds(listed, shows, filter.search).map(({ id }) => id);
    listeners.forEach((listener) => listener());
  }

  function altersRows({ before, after }: Revision): boolean {
    if ((after ?? before)?.recordType === 'preferences') return true;
    const [was, bird] = [listable(before), listable(after)];
    if (!was || !bird || was.ringNumber !== bird.ringNumber || was.ringYear !== bird.ringYear)
      return was !== bird;
    if (!ringMatches(bird, filter.search)) return false;
    if (fits(was) && !fits(bird)) lingering.add(bird.id);
    return fits(bird) && !fits(was) && !lingering.has(bird.id);
  }

  list();
  return {
    ids: () => ids,
    refresh() {
      if (!lingering.size) return;
      lingering.clear();
      list();
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      if (listed !== store.getState().loft && store.getState().revisions.length) list();
      const stop = store.subscribe(({ revisions }) => revisions.filter(altersRows).length && list());
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
  };
}
