import { compact, groupBy } from 'es-toolkit';

import { youngTest } from '@/lib/birds/age';
import { findBirds } from '@/lib/birds/roster';
import { breedName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';

import { countBySex, createBirdColumns } from './bird-columns';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';

/** Alphabetical, with birds without a breed last. The order of `birds` is kept within each group. */
export function groupByBreed(loft: Loft, birds: readonly Bird[], { t, language }: Wording) {
  const getName = (bird: Bird | undefined) => breedName(loft, bird?.breedId, language);
  return Object.values(groupBy(birds, (bird) => `breed ${getName(bird) ?? ''}`))
    .map((members) => ({ name: getName(members[0]), birds: members }))
    .sort((a, b) => (a.name && b.name ? a.name.localeCompare(b.name, language) : a.name ? -1 : 1))
    .map((group) => ({ ...group, name: group.name ?? t('birds.noBreed') }));
}

export function renderFlockList(request: RequestOf<'flock'>, context: ReportContext): Promise<Report> {
  const { loft, wording, today } = context;
  const { t, number } = wording;
  const birds = findBirds(
    loft,
    (bird) => !bird.greyed && (!request.breedId || bird.breedId === request.breedId),
  );
  const youngCount = birds.filter(youngTest(loft, today)).length;
  const { rowNumber, ring, mark, sex, colour, hatchDate, father, mother } = createBirdColumns(context);
  const originLabel = t('birds.fields.origin');

  return renderTableReport(
    {
      title: t('reports.kinds.flock.title'),
      subtitle: t('reports.asOf', { date: wording.day(today) }),
      legend: ['cock', 'hen', 'mark'],
      figures: [
        { label: t('reports.figures.birds'), value: number(birds.length) },
        ...countBySex(birds, wording),
        { label: t('birds.groups.adult'), value: number(birds.length - youngCount) },
        { label: t('birds.groups.young'), value: number(youngCount) },
      ],
      columns: [rowNumber, ring, mark, sex, colour, hatchDate, father, mother],
      groups: groupByBreed(loft, birds, wording).map((group) => ({
        heading: { title: group.name, detail: t('birds.count.birds', { count: group.birds.length }) },
        items: group.birds,
      })),
      getNote: ({ origin, notes }) =>
        compact([origin && `${originLabel}: ${origin}`, !request.hideNotes && notes]).join('\n'),
    },
    context,
  );
}
