const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

const NON_ASCII = /[^\0-\x7f]/;

const removeAccents = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Splits text into lower-case words without accents or punctuation: `Täuber-Nr.` gives `taeuber`, `nr`. */
export function splitWords(text: string): string[] {
  const lowerCase = text.toLowerCase();
  const folded = NON_ASCII.test(lowerCase) ? removeAccents(lowerCase) : lowerCase;
  return folded.match(/\p{L}+|\d+|[♂♀]/gu) ?? [];
}

/** The form in which headings, names and keywords are compared. */
export const toKeyword = (text: string): string => splitWords(text).join('');

/** Inverts comma-separated synonym lists into a map from keyword to meaning. */
export function indexKeywords<Meaning extends string>(
  synonyms: Partial<Record<Meaning, string>>,
): ReadonlyMap<string, Meaning> {
  const entries = Object.entries(synonyms) as [Meaning, string][];
  return new Map(
    entries.flatMap(([meaning, list]) => list.split(',').map((word) => [toKeyword(word), meaning] as const)),
  );
}
