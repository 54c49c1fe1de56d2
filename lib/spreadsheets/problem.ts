import type { Message, TextParams } from '@/lib/text/message';

export interface RowLocation {
  sheetName: string;
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
}

const OUTCOMES = {
  notABird: 'skipped',
  sectionHeading: 'assumed',
  surplusCells: 'skipped',
  missingRing: 'skipped',
  convertedRing: 'skipped',
  ringTooLong: 'skipped',
  missingYear: 'skipped',
  invalidYear: 'skipped',
  duplicateRing: 'skipped',
  duplicateRingInSheet: 'skipped',
  errorCell: 'valueDropped',
  unknownSex: 'valueDropped',
  invalidDate: 'valueDropped',
  futureDate: 'valueDropped',
  valueTooLong: 'valueDropped',
  notesTruncated: 'valueDropped',
  convertedParent: 'valueDropped',
  parentNotARing: 'valueDropped',
  unknownParentId: 'valueDropped',
  ambiguousParent: 'valueDropped',
  ownParent: 'valueDropped',
  fatherIsHen: 'valueDropped',
  motherIsCock: 'valueDropped',
  parentTooYoung: 'valueDropped',
  ancestryCycle: 'valueDropped',
  conflictsWithRelative: 'valueDropped',
  invalidParentYear: 'valueDropped',
  replacedYear: 'assumed',
  yearsDisagree: 'assumed',
  assumedParent: 'assumed',
  assumedAncestorYear: 'assumed',
  assumedRingColumn: 'assumed',
  assumedParentColumn: 'assumed',
  repeatedColumn: 'assumed',
  lostSexSymbols: 'assumed',
  sheetNameDefaults: 'assumed',
} as const;

export type ProblemCause = keyof typeof OUTCOMES;

/** Whether the row is left out, imported without one value, or imported under a stated assumption. */
export type ProblemOutcome = (typeof OUTCOMES)[ProblemCause];

export interface Problem extends RowLocation {
  cause: ProblemCause;
  params?: TextParams;
}

/** Records a problem of one row. */
export type ReportProblem = (cause: ProblemCause, params?: TextParams) => undefined;

export const createReporter =
  (problems: Problem[], { sheetName, rowNumber }: RowLocation): ReportProblem =>
  (cause, params) => {
    problems.push({ sheetName, rowNumber, cause, params });
  };

export const getOutcome = ({ cause }: Problem): ProblemOutcome => OUTCOMES[cause];

export const getProblemMessage = ({ cause, params }: Problem): Message => ({
  key: `spreadsheets.problems.${cause}`,
  params,
});
