/** An omitted `season` or `year` selects the newest that has records. Other omitted filters select all. */
export type ReportRequest =
  | { kind: 'flock'; breedId?: string; hideNotes?: boolean }
  | { kind: 'topBirds' }
  | { kind: 'offspring'; season?: number }
  | { kind: 'pedigree'; birdId: string }
  | { kind: 'shows'; season?: number; showId?: string; hideNotes?: boolean }
  | { kind: 'vaccinations'; showId?: string; product?: string; markedOnly?: boolean }
  | { kind: 'register'; year?: number };

export type ReportKind = ReportRequest['kind'];
export type RequestOf<Kind extends ReportKind> = Extract<ReportRequest, { kind: Kind }>;

export const REPORT_KINDS: readonly ReportKind[] = [
  'flock',
  'topBirds',
  'offspring',
  'pedigree',
  'shows',
  'vaccinations',
  'register',
];
