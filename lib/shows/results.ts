import { compact, groupBy, mean, uniq } from 'es-toolkit';

import { showSeasonOf } from '@/lib/birds/age';
import type { Loft } from '@/lib/loft/loft';
import { resultsOfBird } from '@/lib/loft/relations';
import type { ShowResult } from '@/lib/records';
import { compareText, naturalKey } from '@/lib/text/compare';

import { compareResults, getGermanScore, isJudged, selectBestResult } from './grades';
import { listShowResults, listShows, type ShowInfo } from './shows';

export interface BirdRanking {
  birdId: string;
  bestResult: ShowResult;
  /** Latest first. */
  results: ShowResult[];
}

export function summariseResults(results: readonly ShowResult[]) {
  const nonZeroPoints = compact(results.map((result) => getGermanScore(result)?.points ?? result.points));
  return {
    birdCount: uniq(results.map(({ birdId }) => birdId)).length,
    unjudgedCount: results.filter((result) => !isJudged(result)).length,
    awardCount: results.filter(({ award }) => award !== '').length,
    bestResult: selectBestResult(results),
    /** Excludes 0 points, which mean that the bird was not scored. */
    meanPoints: nonZeroPoints.length > 0 ? mean(nonZeroPoints) : undefined,
  };
}

/** By pen number, then those without one by ring, so that recording a grade never moves a row. */
export function listResultsInPenOrder(loft: Loft, show: ShowInfo): ShowResult[] {
  return listShowResults(loft, show)
    .map((result) => ({
      result,
      penKey: naturalKey(result.penNumber ?? ''),
      ringKey: naturalKey(loft.get('bird', result.birdId)?.ringNumber ?? ''),
    }))
    .sort(
      (a, b) =>
        Number(a.penKey === '') - Number(b.penKey === '') ||
        compareText(a.penKey, b.penKey) ||
        compareText(a.ringKey, b.ringKey) ||
        compareText(a.result.id, b.result.id),
    )
    .map(({ result }) => result);
}

/** Latest first. */
export const listBirdResults = (loft: Loft, birdId: string): ShowResult[] =>
  [...resultsOfBird(loft, birdId)].sort((a, b) => compareText(b.date, a.date) || compareText(a.id, b.id));

/** The show seasons that have a judged result, latest first. */
export const listJudgedSeasons = (loft: Loft): number[] =>
  uniq(
    listShows(loft)
      .filter((show) => listShowResults(loft, show).some(isJudged))
      .map(({ date }) => showSeasonOf(date)),
  );

/** The birds judged in the show season `season`, ordered by their best result. */
export function rankBirds(loft: Loft, season: number): BirdRanking[] {
  const judgedResults = listShows(loft)
    .filter(({ date }) => showSeasonOf(date) === season)
    .flatMap((show) => listShowResults(loft, show).filter(isJudged));
  return Object.entries(groupBy(uniq(judgedResults), ({ birdId }) => birdId))
    .flatMap(([birdId, results]) => {
      const bestResult = selectBestResult(results);
      return bestResult ? [{ birdId, bestResult, results }] : [];
    })
    .sort((a, b) => compareResults(a.bestResult, b.bestResult) || compareText(a.birdId, b.birdId));
}
