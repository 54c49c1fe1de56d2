import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import { showResultSchema, showSchema, type ShowResult } from '@/lib/records';
import { line, notes } from '@/lib/records/fields';
import { defineSetting } from '@/lib/storage/device-store';
import { because } from '@/lib/text/issues';
import type { Wording } from '@/lib/text/wording';

import { findGradeByName, GERMAN_SCALE, parseGermanScore } from './german-scale';
import { formatPoints, getGermanScore } from './grades';
import { parsePoints, splitAward, type ScoreInput } from './score-input';

/** The scale that new results start with. */
export const germanScaleSetting = defineSetting('germanScale', z.boolean(), true);

export const showFormSchema = showSchema.pick({ name: true, date: true, place: true });

function validateGermanScore({ grade: gradeText, points }: ScoreInput, context: z.RefinementCtx) {
  const grade = findGradeByName(gradeText.replace(/\d.*/, ''));
  if (!grade || parseGermanScore(splitAward(gradeText).grade, parsePoints(points))) return;
  const validPoints = GERMAN_SCALE[grade].points;
  const range = uniq([Math.min(...validPoints), Math.max(...validPoints)]).join('–');
  context.addIssue({
    code: 'custom',
    path: ['points'],
    ...because('shows.errors.gradeMismatch', { grade, points: range }),
  });
}

export const resultFormSchema = showResultSchema
  .pick({ birdId: true, className: true, award: true })
  .extend({
    showId: z.string(),
    isGermanScale: z.boolean(),
    grade: line.unwrap(),
    points: z
      .string()
      .trim()
      .refine((text) => text === '' || parsePoints(text) !== undefined, because('shows.errors.points')),
    penNumber: line.transform((text) => text || undefined),
    remarks: notes.transform((text) => text.trim() || undefined),
  })
  .superRefine((input, context) => {
    if (input.isGermanScale) validateGermanScore(input, context);
  })
  .transform(({ isGermanScale, ...input }) => {
    const fields = { ...input, points: parsePoints(input.points) };
    if (!isGermanScale) return fields;
    const { grade, award } = splitAward(fields.grade);
    return {
      ...fields,
      ...parseGermanScore(grade, fields.points),
      award: uniq(compact([award, fields.award])).join(' '),
    };
  });

export type ResultFormInput = z.input<typeof resultFormSchema>;
export type ResultFormOutput = z.output<typeof resultFormSchema>;

/** A result that has a grade or points determines its own scale; `prefersGermanScale` applies to any other. */
export function createResultInput(
  result: Partial<ShowResult>,
  prefersGermanScale: boolean,
  wording: Wording,
): Partial<ResultFormInput> {
  const {
    birdId,
    showId,
    className = '',
    penNumber = '',
    grade = '',
    points,
    award = '',
    remarks = '',
  } = result;
  const hasScore = grade !== '' || points !== undefined;
  const isGermanScale = hasScore ? getGermanScore({ grade, points }) !== undefined : prefersGermanScale;
  return {
    birdId,
    showId,
    className,
    penNumber,
    isGermanScale,
    grade,
    points: formatPoints(points, wording),
    award,
    remarks,
  };
}
