import { searchKey } from '@/lib/text/compare';

/** Best first. */
export const GERMAN_GRADES = ['v', 'hv', 'sg', 'g', 'b', 'u', 'o.B.', 'n.a.'] as const;
type GermanGrade = (typeof GERMAN_GRADES)[number];

/** `points` are in descending order. */
export const GERMAN_SCALE: Record<GermanGrade, { fullName: string; points: readonly number[] }> = {
  v: { fullName: 'vorzüglich', points: [97] },
  hv: { fullName: 'hervorragend', points: [96] },
  sg: { fullName: 'sehr gut', points: [95, 94, 93] },
  g: { fullName: 'gut', points: [92, 91] },
  b: { fullName: 'befriedigend', points: [90] },
  u: { fullName: 'ungenügend', points: [0] },
  'o.B.': { fullName: 'ohne Bewertung', points: [0] },
  'n.a.': { fullName: 'nicht anerkannt', points: [0] },
};

export interface GermanScore {
  grade: GermanGrade;
  /** Undefined for `sg` and `g` without points, since both span several values. */
  points: number | undefined;
}

const GRADES_BY_SEARCH_KEY = new Map(
  GERMAN_GRADES.flatMap((grade) => [
    [searchKey(grade), grade],
    [searchKey(GERMAN_SCALE[grade].fullName), grade],
  ]),
);

/** Accepts the abbreviation or the full name, ignoring case, accents and separators. */
export const findGradeByName = (text: string): GermanGrade | undefined =>
  GRADES_BY_SEARCH_KEY.get(searchKey(text));

/** Undefined for 0, which three grades share. */
export const findGradeByPoints = (points: number | undefined): GermanGrade | undefined =>
  points ? GERMAN_GRADES.find((grade) => GERMAN_SCALE[grade].points.includes(points)) : undefined;

const GRADE_WITH_POINTS = /^(\D*)(\d{1,2})?$/;

/**
 * Completes `gradeText` (`hv`, `HV96`, `sehr gut`, `96` or empty) and `points` from each other.
 * Returns undefined unless together they are a score on the German scale.
 */
export function parseGermanScore(gradeText: string, points?: number): GermanScore | undefined {
  const match = GRADE_WITH_POINTS.exec(gradeText.trim());
  if (!match) return undefined;
  const [, gradeName, digits] = match;
  const knownPoints = digits ? Number(digits) : points;
  if (points !== undefined && points !== knownPoints) return undefined;

  const grade = gradeName ? findGradeByName(gradeName) : findGradeByPoints(knownPoints);
  if (!grade) return undefined;
  const validPoints = GERMAN_SCALE[grade].points;
  if (knownPoints === undefined)
    return { grade, points: validPoints.length === 1 ? validPoints[0] : undefined };
  return validPoints.includes(knownPoints) ? { grade, points: knownPoints } : undefined;
}
