import { dotted } from '@/lib/birds/labels';
import { topBirds } from '@/lib/birds/top-birds';

import { countBySex, createBirdColumns } from './bird-columns';
import { renderTableReport, type Report, type ReportContext } from './report';

export function renderTopBirds(context: ReportContext): Promise<Report> {
  const { loft, wording, today } = context;
  const { t, number } = wording;
  const groups = topBirds(loft, today, wording).flatMap(({ title, ages }) => {
    const heading = { title };
    return ages.flatMap((age) =>
      age.sexes.map((group) => ({
        heading,
        subheading: { title: dotted(age.title, group.title) },
        items: group.birds,
      })),
    );
  });
  const birds = groups.flatMap(({ items }) => items);
  const { ring, mark, sex, colour, hatchDate, parents, bestGrade } = createBirdColumns(context);

  return renderTableReport(
    {
      title: t('reports.kinds.topBirds.title'),
      subtitle: t('reports.asOf', { date: wording.day(today) }),
      legend: ['cock', 'hen', 'mark'],
      figures: [
        { label: t('reports.figures.birds'), value: number(birds.length) },
        ...countBySex(birds, wording),
      ],
      columns: [ring, mark, sex, { ...colour, width: 190 }, hatchDate, parents, bestGrade],
      groups,
    },
    context,
  );
}
