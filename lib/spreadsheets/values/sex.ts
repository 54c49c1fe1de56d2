import type { Sex } from '@/lib/records';

import { indexKeywords, toKeyword } from '../keywords';
import { expandExponent, hasText, type Cell } from '../sheet';

/** The meanings that programs give to bare digits in a sex column. */
export const SEX_CODINGS = ['cock0Hen1', 'cock1Hen0', 'cock1Hen2'] as const;
export type SexCoding = (typeof SEX_CODINGS)[number];

const SEXES_BY_CODE: Record<SexCoding, Record<string, Sex>> = {
  cock0Hen1: { 0: 'cock', 1: 'hen', 2: 'unknown', 3: 'unknown' },
  cock1Hen0: { 0: 'hen', 1: 'cock' },
  cock1Hen2: { 0: 'unknown', 1: 'cock', 2: 'hen', 3: 'unknown' },
};

const SEXES_BY_KEYWORD = indexKeywords<Sex>({
  cock: `♂, m, c, cock, cocks, cock bird, male, males, young cock, old cock, yc, oc, Täuber, Tauber, Täuberich,
    Jungtäuber, Alttäuber, Zuchttäuber, männlich, männl, Männchen, Hahn, Vogel, v`,
  hen: `♀, w, f, h, hen, hens, female, females, young hen, old hen, yh, oh, Täubin, Täubinnen, Taubin,
    Jungtäubin, Alttäubin, Zuchttäubin, Zuchttäubinnen, weiblich, weibl, Weibchen, Henne`,
  unknown: `u, unknown, unsexed, not sexed, young, young bird, youngster, yb, unbekannt, unbestimmt, offen,
    jung, Jungtier, Jungtaube`,
});

/** Breeders count cocks before the separator and hens after it; a third figure counts unsexed birds. */
const COUNT_NOTATIONS: [RegExp, Sex][] = [
  [/^1 ?[,./:-] ?00?([,.]0)?( (jung|alt))?$/i, 'cock'],
  [/^(0 ?[,./:-] ?|[,.])10?([,.]0)?( (jung|alt))?$/i, 'hen'],
  [/^0[,.]0[,.]1$/, 'unknown'],
];
const DIGIT_CODE = /^([0-3])(?:[,.]0)?$/;

/** A number format can display 0.1 as `0`. */
const getSexText = (cell: Cell): string => (cell.number === 0.1 ? '0.1' : expandExponent(cell.text));

const parseSpelling = (text: string): Sex | undefined =>
  COUNT_NOTATIONS.find(([pattern]) => pattern.test(text))?.[1] ?? SEXES_BY_KEYWORD.get(toKeyword(text));

/** Reads every spelling except bare digits. Returns `undefined` for other text. */
export function parseSexText(text: string): Sex | undefined {
  const [first, ...others] = text
    .split(/[\s()]+/)
    .filter(Boolean)
    .map(parseSpelling);
  // Two spellings side by side must agree: `1,0 Täuber`, `Hen (♀)`.
  return parseSpelling(text) ?? (others.every((other) => other === first) ? first : undefined);
}

export interface SexColumn {
  /** The bare digits whose meaning the column itself does not settle. */
  ambiguousCodes: string[];
  parse(cell: Cell): Sex | undefined;
}

/** Some spellings depend on the column's other values. `coding` gives the meaning of ambiguous digits. */
export function analyzeSexColumn(cells: readonly Cell[], coding?: SexCoding): SexColumn {
  const texts = [...new Set(cells.map(getSexText))];
  const getCode = (text: string) => DIGIT_CODE.exec(text)?.[1];
  // Excel turns 1,0 into 1, which is a cock wherever 0,1 is a hen.
  const usesCounts = texts.some((text) => /\d/.test(text) && parseSexText(text) === 'hen');
  // A stray digit among words is a fault of its row, and no reason to ask.
  const hasMostlyCodes =
    cells.filter((cell) => getCode(getSexText(cell))).length >= cells.filter(hasText).length / 2;
  const usesCodes =
    !usesCounts && hasMostlyCodes && texts.some((text) => getCode(text) && !parseSexText(text));
  // Beside W for Weibchen or T for Täubin, H may be Hahn. Beside C for cock, it is hen.
  const keywords = texts.map(toKeyword);
  const isLetterHAmbiguous = !keywords.includes('c') && keywords.some((keyword) => /^[wft]$/.test(keyword));

  function parseText(text: string): Sex | undefined {
    const code = getCode(text);
    if (usesCodes && code) return coding && SEXES_BY_CODE[coding][code];
    if (usesCounts && text === '1') return 'cock';
    if (usesCounts && /^0[,.]0$/.test(text)) return 'unknown';
    return isLetterHAmbiguous && toKeyword(text) === 'h' ? undefined : parseSexText(text);
  }

  const sexesByText = new Map(texts.map((text) => [text, parseText(text)]));
  return {
    ambiguousCodes: usesCodes ? [...new Set(texts.flatMap((text) => getCode(text) ?? []))].sort() : [],
    parse: (cell) => sexesByText.get(getSexText(cell)),
  };
}
