import { groupBy } from 'es-toolkit';

import { breedName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import { sexSchema, type Bird } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import type { Day } from '@/lib/time/day';

import { youngTest } from './age';
import { flockOf } from './flock';
import { sortBirds } from './roster';

export interface TopBreed {
  title: string;
  ages: { title: string; sexes: { title: string; birds: Bird[] }[] }[];
}

/** The marked birds of the flock by breed, then adults and youngsters, then cocks, hens and unsexed. */
export function topBirds(loft: Loft, today: Day, { t, language }: Wording): TopBreed[] {
  const isYoung = youngTest(loft, today);
  const marked = sortBirds(flockOf(loft).filter((bird) => bird.marked));
  const bySex = (birds: Bird[]) =>
    sexSchema.options
      .map((sex) => ({ title: t(`birds.groups.${sex}`), birds: birds.filter((bird) => bird.sex === sex) }))
      .filter((group) => group.birds.length);
  const byAge = (birds: Bird[]) =>
    (['adult', 'young'] as const)
      .map((age) => ({
        title: t(`birds.groups.${age}`),
        sexes: bySex(birds.filter((bird) => isYoung(bird) === (age === 'young'))),
      }))
      .filter((group) => group.sexes.length);

  return Object.values(groupBy(marked, (bird) => `breed ${breedName(loft, bird.breedId, language) ?? ''}`))
    .map((birds) => ({ name: breedName(loft, birds[0]?.breedId, language), birds }))
    .sort((a, b) => (a.name && b.name ? a.name.localeCompare(b.name, language) : a.name ? -1 : 1))
    .map(({ name, birds }) => ({ title: name ?? t('birds.noBreed'), ages: byAge(birds) }));
}
