import { compact, uniq } from 'es-toolkit';

import { showSeasonOf } from '@/lib/birds/age';
import { dotted } from '@/lib/birds/labels';
import type { Loft } from '@/lib/loft/loft';
import type { Bird, ShowResult } from '@/lib/records';
import { compareResults, formatGrade, getGermanScore, isJudged } from '@/lib/shows/grades';
import { findShow, listShowResults, listShows, type ShowInfo } from '@/lib/shows/shows';
import type { Wording } from '@/lib/text/wording';

import { adaptBirdColumn, createBirdColumns } from './bird-columns';
import type { Figure } from './layout/blocks';
import type { Column } from './layout/table';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';

interface ResultRow {
  bird: Bird;
  result: ShowResult;
}

/** Shows with at least one judged bird, latest first. */
const listJudgedShows = (loft: Loft): ShowInfo[] =>
  listShows(loft).filter((show) => listShowResults(loft, show).some(isJudged));

/** Newest first. */
export const listShowSeasons = (loft: Loft): number[] =>
  uniq(listJudgedShows(loft).map(({ date }) => showSeasonOf(date)));

/** The shows that `request` covers, in chronological order, and the subtitle that names them. */
function selectShows({ season, showId }: RequestOf<'shows'>, { loft, wording, today }: ReportContext) {
  if (showId) {
    const show = findShow(loft, showId);
    return { shows: compact([show]), subtitle: show?.name };
  }
  const shows = listJudgedShows(loft).reverse();
  const selectedSeason = season ?? listShowSeasons(loft)[0] ?? showSeasonOf(today);
  return {
    shows: shows.filter(({ date }) => showSeasonOf(date) === selectedSeason),
    subtitle: wording.t('shows.season', { season: selectedSeason }),
  };
}

/** Best first. Birds that are not yet judged appear only in the report of a single show. */
function listResultRows(loft: Loft, show: ShowInfo, { showId }: RequestOf<'shows'>): ResultRow[] {
  return listShowResults(loft, show)
    .filter((result) => showId || isJudged(result))
    .sort(compareResults)
    .flatMap((result) => {
      const bird = loft.get('bird', result.birdId);
      return bird ? [{ bird, result }] : [];
    });
}

function countResults(results: readonly ShowResult[], { t, number }: Wording): Figure[] {
  const topGradeCount = results.filter((result) =>
    ['v', 'hv'].includes(getGermanScore(result)?.grade ?? ''),
  ).length;
  return compact([
    { label: t('reports.figures.birds'), value: number(uniq(results.map(({ birdId }) => birdId)).length) },
    { label: t('reports.figures.results'), value: number(results.filter(isJudged).length) },
    topGradeCount > 0 && { label: t('reports.figures.topGrades'), value: number(topGradeCount) },
    { label: t('shows.awards'), value: number(results.filter(({ award }) => award).length) },
  ]);
}

export function renderShowResults(request: RequestOf<'shows'>, context: ReportContext): Promise<Report> {
  const { loft, wording } = context;
  const { t, number } = wording;
  const { shows, subtitle } = selectShows(request, context);
  const groups = shows
    .map((show) => ({
      heading: { title: show.name, detail: dotted(wording.day(show.date), show.place) },
      items: listResultRows(loft, show, request),
    }))
    .filter(({ items }) => items.length > 0);
  const results = groups.flatMap(({ items }) => items.map(({ result }) => result));

  const { rowNumber, ring, sex, breedAndColour } = createBirdColumns(context);
  const columns: Column<ResultRow>[] = [
    ...[rowNumber, ring, sex, breedAndColour].map(adaptBirdColumn),
    {
      label: t('shows.fields.className'),
      width: 96,
      getCell: ({ result: { className, penNumber } }) => ({
        text: className,
        detail: penNumber && t('shows.pen', { number: penNumber }),
      }),
    },
    {
      label: t('shows.fields.grade'),
      width: 80,
      getCell: ({ result }) => ({ text: formatGrade({ ...result, award: '' }, wording), isBold: true }),
    },
    { label: t('shows.fields.award'), width: 110, getCell: ({ result }) => ({ text: result.award }) },
  ];

  return renderTableReport(
    {
      title: t('reports.kinds.shows.title'),
      subtitle,
      fileNameSuffix: subtitle,
      legend: ['cock', 'hen'],
      figures: [{ label: t('shows.title'), value: number(groups.length) }, ...countResults(results, wording)],
      columns,
      groups,
      getNote: ({ result }) => (request.hideNotes ? undefined : result.remarks),
    },
    context,
  );
}
