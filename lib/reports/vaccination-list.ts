import { uniq } from 'es-toolkit';

import { dotted } from '@/lib/birds/labels';
import { findShow, type ShowInfo } from '@/lib/shows/shows';
import type { Wording } from '@/lib/text/wording';
import { daysBetween } from '@/lib/time/day';

import { countBySex, createBirdColumns } from './bird-columns';
import { groupByBreed } from './flock-list';
import type { Heading } from './layout/table-blocks';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';
import { selectVaccinations, type Vaccination } from './vaccinations';

function createHeading(
  { date, product, batch }: Vaccination,
  show: ShowInfo | undefined,
  wording: Wording,
): Heading {
  const { t } = wording;
  return {
    title: dotted(t('reports.vaccinations.vaccinatedOn', { date: wording.day(date) }), product),
    detail: dotted(
      batch && t('health.batchNumber', { batch }),
      show && t('reports.vaccinations.daysBeforeShow', { count: daysBetween(date, show.date) }),
    ),
  };
}

export async function renderVaccinationList(
  request: RequestOf<'vaccinations'>,
  context: ReportContext,
): Promise<Report> {
  const { loft, wording, today, vaccinationWindowDays } = context;
  const { t, number } = wording;
  const show = request.showId ? findShow(loft, request.showId) : undefined;
  const filter = { ...request, show, windowDays: vaccinationWindowDays };
  const { vaccinations, omittedBirds } = selectVaccinations(loft, today, filter);
  const birds = uniq(vaccinations.flatMap((vaccination) => vaccination.birds));
  const groups = vaccinations.flatMap((vaccination) => {
    const heading = createHeading(vaccination, show, wording);
    return groupByBreed(loft, vaccination.birds, wording).map((breed) => ({
      heading,
      subheading: { title: breed.name, detail: t('birds.count.birds', { count: breed.birds.length }) },
      items: breed.birds,
    }));
  });
  const { rowNumber, ring, sex, colour, hatchDate } = createBirdColumns(context);

  const report = await renderTableReport(
    {
      title: t('reports.kinds.vaccinations.title'),
      subtitle: show
        ? dotted(show.name, wording.day(show.date))
        : t('reports.asOf', { date: wording.day(today) }),
      fileNameSuffix: show?.name,
      legend: ['cock', 'hen'],
      figures: [
        { label: t('reports.figures.vaccinated'), value: number(birds.length) },
        ...countBySex(birds, wording),
      ],
      columns: [rowNumber, { ...ring, width: 180 }, sex, { ...colour, width: 300 }, hatchDate],
      groups,
      closingParagraphs: [t('reports.vaccinations.confirmation', { count: birds.length })],
      signatureLabels: [
        t('reports.placeAndDate'),
        t('reports.vaccinations.stamp'),
        t('reports.vaccinations.signature'),
      ],
    },
    context,
  );
  const [firstOmitted] = omittedBirds;
  const warning =
    firstOmitted &&
    t('reports.vaccinations.omitted', { count: omittedBirds.length, ring: firstOmitted.ringNumber });
  return { ...report, warning };
}
