import { findGradeByName, findGradeByPoints, parseGermanScore } from './german-scale';

/** The text of the grade and points fields. */
export interface ScoreInput {
  grade: string;
  points: string;
}

const POINTS = /^\d{1,4}([.,]\d{1,3})?$/;
const GRADE_WITH_AWARD = /^(\D*\d\d)\s*(\D.*)$/;

/** Accepts a decimal comma or point. Undefined if `text` is empty or not a number. */
export const parsePoints = (text: string): number | undefined =>
  POINTS.test(text.trim()) ? Number(text.replace(',', '.')) : undefined;

/** Splits a result typed as on the judge's card, such as `hv 96 E`. Other text is returned as `grade`. */
export function splitAward(text: string): { grade: string; award: string } {
  const [, grade, award] = GRADE_WITH_AWARD.exec(text.trim()) ?? [];
  return grade && award && parseGermanScore(grade) ? { grade, award } : { grade: text, award: '' };
}

const parseGrade = (text: string, points?: number) =>
  text.trim() === '' ? undefined : parseGermanScore(splitAward(text).grade, points);

function completePoints(previous: ScoreInput, { grade, points }: ScoreInput): string {
  const score = parseGrade(grade);
  if (score) return String(score.points ?? parseGrade(grade, parsePoints(points))?.points ?? '');
  const wasDerived = String(parseGrade(previous.grade)?.points) === points;
  return wasDerived ? '' : points;
}

function completeGrade(previous: ScoreInput, { grade, points }: ScoreInput): string {
  const germanGrade = findGradeByName(grade);
  if (grade !== '' && !germanGrade) return grade;
  const wasDerived = germanGrade === findGradeByPoints(parsePoints(previous.points));
  return findGradeByPoints(parsePoints(points)) ?? (wasDerived ? '' : grade);
}

/**
 * Fills the field that did not change from the one that did, on the German scale. A derived value is
 * cleared when its source stops matching, so typing `Best` does not leave the 90 points of `B`.
 */
export function completeScore(previous: ScoreInput, next: ScoreInput): ScoreInput {
  if (next.grade !== previous.grade) return { ...next, points: completePoints(previous, next) };
  if (next.points !== previous.points) return { ...next, grade: completeGrade(previous, next) };
  return next;
}
