import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { boxName, matesOf } from '@/lib/breeding/labels';
import { breedName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

import { CROSS_KEY, type Group, type Grouping } from './ranking';

export function formatSeasonRange(seasons: readonly number[]): string {
  const [first, last] = [Math.min(...seasons), Math.max(...seasons)];
  return first === last ? String(first) : `${first}–${last}`;
}

export function formatGroupTitle(
  loft: Loft,
  { key, pair }: Group,
  grouping: Grouping,
  wording: Wording,
): string {
  if (grouping === 'pair') return matesOf(loft, pair, wording);
  if (grouping !== 'breed') return linkedRing(loft, key, wording, ringWithYear);
  if (key === CROSS_KEY) return wording.t('figures.crosses');
  return breedName(loft, key, wording.language) ?? wording.t('figures.noBreed');
}

export function formatGroupDetail(loft: Loft, group: Group, grouping: Grouping, wording: Wording): string {
  const { pair, firstSeason, lastSeason, tally } = group;
  return dotted(
    grouping === 'pair' && boxName(loft.get('nestBox', pair?.nestBoxId), wording),
    formatSeasonRange([firstSeason, lastSeason]),
    wording.t('broods.count', { count: tally.broods }),
  );
}

/** Says that a bird of the group can no longer be paired. Returns `undefined` if all are in the flock. */
export function formatDeparture(loft: Loft, { key, pair }: Group, grouping: Grouping, { t }: Wording) {
  const hasLeft = (birdId: string | undefined) => loft.get('bird', birdId)?.greyed === true;
  if (grouping !== 'pair') return hasLeft(key) ? t('birds.left') : undefined;
  if (hasLeft(pair?.cockId)) return t(hasLeft(pair?.henId) ? 'figures.left.both' : 'figures.left.cock');
  return hasLeft(pair?.henId) ? t('figures.left.hen') : undefined;
}
