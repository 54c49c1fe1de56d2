/** Upper bounds of the advance widths, in em, across Helvetica, Arial and Roboto in regular and bold. */
const WIDTH_CLASSES: [width: number, characters: string][] = [
  [0.29, " ,'’ijl|\u00a0"],
  [0.35, '!.:;I[]`t·'],
  [0.45, '()-/\\fr{}'],
  [0.53, '"*z„“”'],
  [0.58, '$0123456789J_aceksvxyäéèáàç'],
  [0.62, '#+<=>?FLTZ^bdghnopquöü×'],
  [0.69, 'EPSVXY~ß–'],
  [0.74, '&ABCDHKNRUÄÜ'],
  [0.79, 'GOQwÖ'],
  [0.9, '%Mm'],
  [1.02, '@W'],
];
const CHARACTER_WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([width, characters]) => [...characters].map((character) => [character, width])),
);
/** Covers CJK characters and emoji. */
const FALLBACK_WIDTH = 1.4;

/** A word with its trailing spaces, or a line break. HTML parsers convert CR and CRLF to LF. */
const TOKENS = /[^ \r\n]+ *| +|\r\n?|\n/g;
const LINE_BREAK = /[\r\n]/;

/** An upper bound of the rendered width of `text`, in the unit of `fontSize`. */
export function measureWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += CHARACTER_WIDTHS.get(character) ?? FALLBACK_WIDTH;
  return width * fontSize;
}

/**
 * Wraps like `white-space: pre-line; overflow-wrap: anywhere`, so a browser needs at most this many
 * lines. The lines concatenate to `text`.
 */
export function wrapText(text: string, maxWidth: number, fontSize: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine() {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  for (const token of text.match(TOKENS) ?? []) {
    const word = token.replace(/ +$/, '');
    if (LINE_BREAK.test(token)) {
      line += token;
      endLine();
      continue;
    }
    if (line && lineWidth + measureWidth(word, fontSize) > maxWidth) endLine();
    for (const character of token) {
      const width = measureWidth(character, fontSize);
      if (line && character !== ' ' && lineWidth + width > maxWidth) endLine();
      line += character;
      lineWidth += width;
    }
  }
  if (line) endLine();
  return lines;
}

/** An upper bound of the rendered line count; 0 for empty text. */
export function countLines(text: string | undefined, maxWidth: number, fontSize: number): number {
  if (!text) return 0;
  const isSingleLine = !LINE_BREAK.test(text) && measureWidth(text, fontSize) <= maxWidth;
  return isSingleLine ? 1 : wrapText(text, maxWidth, fontSize).length;
}

/** An integer, because WebKit rounds line heights down and Chromium does not. */
export const getLineHeight = (fontSize: number): number => Math.round(fontSize * 1.25);

export const measureHeight = (text: string | undefined, maxWidth: number, fontSize: number): number =>
  countLines(text, maxWidth, fontSize) * getLineHeight(fontSize);

/** The CSS declarations that `measureHeight` assumes. */
export const formatFontStyle = (fontSize: number): string =>
  `font-size:${fontSize}px;line-height:${getLineHeight(fontSize)}px`;
