import { compact } from 'es-toolkit';

import { showSeasonOf } from '@/lib/birds/age';
import { dotted } from '@/lib/birds/labels';
import type { Loft } from '@/lib/loft/loft';
import type { Bird, ShowResult } from '@/lib/records';
import { compareResults, formatGrade, hasTopGrade, isJudged } from '@/lib/shows/grades';
import { listJudgedSeasons, summariseResults } from '@/lib/shows/results';
import { formatShowSeason } from '@/lib/shows/sections';
import { findShow, listShowResults, listShows, type ShowInfo } from '@/lib/shows/shows';
import type { Wording } from '@/lib/text/wording';

import { adaptBirdColumn, createBirdColumns } from './bird-columns';
import type { Figure } from './layout/blocks';
import type { Column } from './layout/table';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';

interface ResultRow {
  /** Undefined if another device deleted the bird while this result was added. */
  bird: Bird | undefined;
  result: ShowResult;
}

/** The shows that `request` covers, in chronological order, and the subtitle that names them. */
function selectShows({ season, showId }: RequestOf<'shows'>, { loft, wording, today }: ReportContext) {
  if (showId) {
    const show = findShow(loft, showId);
    return { shows: compact([show]), subtitle: show?.name };
  }
  const shows = listShows(loft).reverse();
  const selectedSeason = season ?? listJudgedSeasons(loft)[0] ?? showSeasonOf(today);
  return {
    shows: shows.filter(({ date }) => showSeasonOf(date) === selectedSeason),
    subtitle: wording.t('shows.season', { season: formatShowSeason(selectedSeason) }),
  };
}

/** Best first. Birds that are not yet judged appear only in the report of a single show. */
function listResultRows(loft: Loft, show: ShowInfo, { showId }: RequestOf<'shows'>): ResultRow[] {
  return listShowResults(loft, show)
    .filter((result) => showId || isJudged(result))
    .sort(compareResults)
    .map((result) => ({ bird: loft.get('bird', result.birdId), result }));
}

function countResults(results: readonly ShowResult[], { t, number }: Wording): Figure[] {
  const { birdCount, unjudgedCount, awardCount } = summariseResults(results);
  const topGradeCount = results.filter(hasTopGrade).length;
  return compact([
    { label: t('reports.figures.birds'), value: number(birdCount) },
    { label: t('reports.figures.results'), value: number(results.length - unjudgedCount) },
    topGradeCount > 0 && { label: t('reports.figures.topGrades'), value: number(topGradeCount) },
    { label: t('shows.awards'), value: number(awardCount) },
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
    rowNumber,
    { ...ring, getCell: ({ bird }) => (bird ? ring.getCell(bird) : { text: t('birds.deletedBird') }) },
    ...[sex, breedAndColour].map(adaptBirdColumn),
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
