import { compact, difference, groupBy, sumBy, uniq } from 'es-toolkit';

import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { sortBirds } from '@/lib/birds/roster';
import { boxName, inBoxOrder } from '@/lib/breeding/labels';
import {
  broodsOfPairIn,
  listOffspringSeasons,
  offspringOfPair,
  offspringOfSeason,
  pairsBreedingIn,
} from '@/lib/breeding/offspring';
import { breedName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird, Pair } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

import { countBySex, createBirdColumns } from './bird-columns';
import type { Column } from './layout/table';
import type { Heading } from './layout/table-blocks';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';

interface Siblings {
  /** Undefined for imported birds and for broods whose pair was deleted. */
  pair?: Pair;
  birds: Bird[];
}

export const findLatestOffspringSeason = (loft: Loft): number | undefined =>
  listOffspringSeasons(loft).find((season) => offspringOfSeason(loft, season).length > 0);

/** Pairs in nest box order, then young without a pair. Each bird appears once. */
export function groupOffspring(loft: Loft, season: number): Siblings[] {
  const listedBirds = new Set<Bird>();
  const pairs = inBoxOrder(pairsBreedingIn(loft, season), (pair) => loft.get('nestBox', pair.nestBoxId));
  const pairGroups = pairs.map((pair) => {
    // If two birds were paired twice in a season, their young without a brood match both pairs.
    const birds = offspringOfPair(loft, pair, season).filter((bird) => !listedBirds.has(bird));
    birds.forEach((bird) => listedBirds.add(bird));
    return { pair, birds: sortBirds(birds) };
  });
  const remainingBirds = sortBirds(difference(offspringOfSeason(loft, season), [...listedBirds]));
  const otherGroups = Object.values(groupBy(remainingBirds, (bird) => `${bird.fatherId} ${bird.motherId}`));
  return [...pairGroups.filter(({ birds }) => birds.length > 0), ...otherGroups.map((birds) => ({ birds }))];
}

function createHeading({ pair, birds }: Siblings, season: number, { loft, wording }: ReportContext): Heading {
  const parentIds = pair ? [pair.cockId, pair.henId] : [birds[0]?.fatherId, birds[0]?.motherId];
  const parentRings = parentIds.map((id) => linkedRing(loft, id, wording, ringWithYear));
  const breeds = uniq(compact(birds.map(({ breedId }) => breedName(loft, breedId, wording.language))));
  const broods = pair ? broodsOfPairIn(loft, pair, season) : [];
  const broodTotals = {
    eggs: sumBy(broods, ({ eggs }) => eggs),
    hatched: sumBy(broods, ({ hatched }) => hatched),
  };
  return {
    title: dotted(boxName(loft.get('nestBox', pair?.nestBoxId), wording), parentRings.join(' × ')),
    detail: dotted(
      breeds.join(', '),
      broods.length > 0 && wording.t('reports.offspring.broodTotals', broodTotals),
    ),
  };
}

export function renderOffspring(request: RequestOf<'offspring'>, context: ReportContext): Promise<Report> {
  const { loft, wording, today } = context;
  const { t, number } = wording;
  const season = request.season ?? findLatestOffspringSeason(loft) ?? yearOf(today);
  const groups = groupOffspring(loft, season);
  const birds = groups.flatMap((group) => group.birds);
  const { rowNumber, ring, mark, sex, colour, hatchDate, bestGrade } = createBirdColumns(context);
  const departure: Column<Bird> = {
    label: t('movements.departure'),
    width: 84,
    getCell: ({ greyed, departureReason }) =>
      greyed ? { text: departureReason ? t(`movements.reasons.${departureReason}`) : t('birds.left') } : {},
  };

  return renderTableReport(
    {
      title: t('reports.kinds.offspring.title'),
      subtitle: t('pairs.inSeason', { season }),
      fileNameSuffix: String(season),
      legend: ['cock', 'hen', 'mark'],
      figures: [
        { label: t('reports.figures.offspring'), value: number(birds.length) },
        ...countBySex(birds, wording),
        { label: t('birds.marked'), value: number(birds.filter(({ marked }) => marked).length) },
        { label: t('reports.figures.inFlock'), value: number(birds.filter(({ greyed }) => !greyed).length) },
      ],
      columns: [rowNumber, ring, mark, sex, { ...colour, width: 196 }, hatchDate, bestGrade, departure],
      groups: groups.map((group) => ({ heading: createHeading(group, season, context), items: group.birds })),
    },
    context,
  );
}
