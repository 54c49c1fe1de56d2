export interface Font {
  /** In CSS pixels. */
  size: number;
  isBold?: boolean;
}

/** Upper bounds of the advance widths, in em, across Helvetica, Arial and Roboto. */
const WIDTH_CLASSES = [
  { width: 0.25, regular: "'’ijl", bold: "'" },
  { width: 0.29, regular: ' !,.:;I[]|·\u00a0', bold: ' ,’ijl|\u00a0' },
  { width: 0.35, regular: '()-`frt{}„', bold: '!.:;I[]`t·' },
  { width: 0.45, regular: '"*/\\“”', bold: '()-/\\fr{}' },
  { width: 0.53, regular: '^cksvxyzç', bold: '"*z„“”' },
  { width: 0.58, regular: '$0123456789?JL_abdeghnopquäöüéèáà', bold: '$0123456789J_aceksvxyäéèáàç' },
  { width: 0.62, regular: '#+<=>FTZß×', bold: '#+<=>?FLTZ^bdghnopquöü×' },
  { width: 0.69, regular: '&ABEKPSVXY~Ä–', bold: 'EPSVXY~ß–' },
  { width: 0.74, regular: 'CDHNRUÜ', bold: '&ABCDHKNRUÄÜ' },
  { width: 0.79, regular: 'GOQwÖ', bold: 'GOQwÖ' },
  { width: 0.9, regular: '%Mm', bold: '%Mm' },
  { width: 1.02, regular: '@W…', bold: '@W…' },
];

const indexWidths = (weight: 'regular' | 'bold') =>
  new Map(WIDTH_CLASSES.flatMap((entry) => [...entry[weight]].map((character) => [character, entry.width])));

const REGULAR_WIDTHS = indexWidths('regular');
const BOLD_WIDTHS = indexWidths('bold');
/** Covers CJK characters and emoji. */
const FALLBACK_WIDTH = 1.4;

/** A word up to a hyphen between letters, a word with its trailing spaces, or a line break. */
const TOKENS = /[^ \r\n]*?[A-Za-z]-(?=[A-Za-z])|[^ \r\n]+ *| +|\r\n?|\n/g;
/** HTML parsers convert CR and CRLF to LF. */
const LINE_BREAK = /[\r\n]/;

/** An upper bound of the rendered width of `text`, in CSS pixels. */
export function measureWidth(text: string, { size, isBold }: Font): number {
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let width = 0;
  for (const character of text) width += widths.get(character) ?? FALLBACK_WIDTH;
  return width * size;
}

/**
 * Wraps like `white-space: pre-line; overflow-wrap: anywhere`, so a browser needs at most this many
 * lines. The lines concatenate to `text`.
 */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine() {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  for (const token of text.match(TOKENS) ?? []) {
    if (LINE_BREAK.test(token)) {
      line += token;
      endLine();
      continue;
    }
    if (line && lineWidth + measureWidth(token.trimEnd(), font) > maxWidth) endLine();
    for (const character of token) {
      const width = measureWidth(character, font);
      if (line && character !== ' ' && lineWidth + width > maxWidth) endLine();
      line += character;
      lineWidth += width;
    }
  }
  if (line) endLine();
  return lines;
}

/** An integer, so that no engine rounds it. */
export const getLineHeight = ({ size }: Font): number => Math.round(size * 1.25);

/** An upper bound of the rendered height of `text`, in CSS pixels; 0 for empty text. */
export function measureHeight(text: string | undefined, maxWidth: number, font: Font): number {
  if (!text) return 0;
  const isSingleLine = !LINE_BREAK.test(text) && measureWidth(text, font) <= maxWidth;
  return getLineHeight(font) * (isSingleLine ? 1 : wrapText(text, maxWidth, font).length);
}

/** The CSS declarations that `measureHeight` assumes. */
export const formatFontStyle = (font: Font): string =>
  `font-size:${font.size}px;line-height:${getLineHeight(font)}px;font-weight:${font.isBold ? 'bold' : 'normal'}`;
