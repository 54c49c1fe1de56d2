import { compact } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { resultsOfBird } from '@/lib/loft/relations';
import type { ShowResult } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import type { Wording } from '@/lib/text/wording';

import { GERMAN_SCALE, parseGermanScore, type GermanScore } from './german-scale';

type Score = Pick<ShowResult, 'grade' | 'points'>;

/** Best first. Matched case-sensitively, so that `G` differs from the German `g`. */
const US_GRADES = ['E', 'HS', 'S', 'G', 'I'];
const PLACING = /^(\d{1,2})(st|nd|rd|th|\.|$)/i;
const UNRANKED = 100;

/** False while the bird is only entered for the show. */
export const isJudged = ({ grade, points, award }: Score & Pick<ShowResult, 'award'>): boolean =>
  grade !== '' || points !== undefined || award !== '';

/** Undefined for a result on any other scale. */
export const getGermanScore = ({ grade, points }: Score): GermanScore | undefined =>
  points === undefined && US_GRADES.includes(grade) ? undefined : parseGermanScore(grade, points);

/** Whether the grade is v or hv on the German scale. */
export const hasTopGrade = (score: Score): boolean =>
  ['v', 'hv'].includes(getGermanScore(score)?.grade ?? '');

/** A German grade without points counts as its lowest value; other text ranks just above 0 points. */
function getRankingPoints(result: ShowResult): number {
  if (result.points !== undefined) return result.points;
  if (!isJudged(result)) return -1;
  const score = getGermanScore(result);
  return score ? Math.min(...GERMAN_SCALE[score.grade].points) : Number.EPSILON;
}

/** Lower is better: `1st` before `2nd`, `E` before `HS`. */
function getTextRank({ grade }: ShowResult): number {
  if (US_GRADES.includes(grade)) return US_GRADES.indexOf(grade) + 1;
  return Number(PLACING.exec(grade)?.[1] ?? UNRANKED);
}

/** Sorts best first: by points, then award, then placing, then the later date. */
export const compareResults = (a: ShowResult, b: ShowResult): number =>
  getRankingPoints(b) - getRankingPoints(a) ||
  Number(b.award !== '') - Number(a.award !== '') ||
  getTextRank(a) - getTextRank(b) ||
  compareText(b.date, a.date);

export const selectBestResult = (results: readonly ShowResult[]): ShowResult | undefined =>
  results.filter(isJudged).sort(compareResults)[0];

export const findBestResult = (loft: Loft, birdId: string | undefined): ShowResult | undefined =>
  selectBestResult(resultsOfBird(loft, birdId));

export function formatPoints(points: number | undefined, { language }: Wording): string {
  const text = String(points ?? '');
  return language === 'de' ? text.replace('.', ',') : text;
}

/** Such as `hv 96`. Empty if `score` has neither grade nor points. */
export function formatScore(score: Score, wording: Wording): string {
  const { grade, points } = getGermanScore(score) ?? score;
  // Judges write `u` and `o.B.` without their 0 points.
  return compact([grade, grade && points === 0 ? '' : formatPoints(points, wording)]).join(' ');
}

/** Such as `hv 96`. Falls back to `award` if the result has neither grade nor points. */
export const formatGrade = (result: ShowResult, wording: Wording): string =>
  formatScore(result, wording) || result.award;

/** Such as `hv 96 E`. Empty if the bird is not yet judged. */
export const formatGradeWithAward = (result: ShowResult, wording: Wording): string =>
  compact([formatScore(result, wording), result.award]).join(' ');
