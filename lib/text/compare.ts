const RUNS = /\p{L}+|\d+/gu;
const DIGITS_COMPARED = 12;

/** The runs of letters and of digits in a text, upper-cased: `de0123-24` has DE, 0123 and 24. */
export const runsOf = (text: string): string[] => text.toUpperCase().match(RUNS) ?? [];

/** Texts sort in natural order (9 before 10) when these keys are compared. */
export const naturalKey = (text: string): string =>
  runsOf(text)
    .map((run) => (run < ':' ? run.padStart(DIGITS_COMPARED, '0') : run))
    .join(' ');

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const compareNaturally = (a: string, b: string): number => compareText(naturalKey(a), naturalKey(b));

/** What a search compares: no case, accents or separators. */
export const searchKey = (text: string): string => runsOf(text.normalize('NFD')).join('');
