import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { boxName } from '@/lib/breeding/labels';
import { breedName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

import type { Mates } from './pair-seasons';
import { CROSS_KEY, type Group, type Grouping } from './ranking';

export function formatSeasonRange(seasons: readonly number[]): string {
  const [first, last] = [Math.min(...seasons), Math.max(...seasons)];
  return first === last ? String(first) : `${first}–${last}`;
}

const formatMates = (loft: Loft, mates: Mates | undefined, wording: Wording) =>
  mates
    ? [mates.cockId, mates.henId].map((id) => linkedRing(loft, id, wording)).join(' × ')
    : wording.t('pairs.deletedPair');

export function formatGroupTitle(
  loft: Loft,
  { key, mates }: Group,
  grouping: Grouping,
  wording: Wording,
): string {
  if (grouping === 'pair') return formatMates(loft, mates, wording);
  if (grouping === 'cock') return linkedRing(loft, mates?.cockId, wording, ringWithYear);
  if (grouping === 'hen') return linkedRing(loft, mates?.henId, wording, ringWithYear);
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
export function formatDeparture(loft: Loft, { key, mates }: Group, grouping: Grouping, { t }: Wording) {
  const hasLeft = (birdId: string | undefined) => loft.get('bird', birdId)?.greyed === true;
  if (grouping !== 'pair') return hasLeft(key) ? t('birds.left') : undefined;
  if (hasLeft(mates?.cockId)) return t(hasLeft(mates?.henId) ? 'figures.left.both' : 'figures.left.cock');
  return hasLeft(mates?.henId) ? t('figures.left.hen') : undefined;
}
