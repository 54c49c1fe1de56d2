import { rangeRight, sumBy } from 'es-toolkit';

import { markup, type Markup } from './markup';
import { formatFontStyle, getLineHeight, measureHeight, wrapText, type Font } from './text-metrics';
import type { Size } from '../paper';

export interface Paragraph {
  text: string;
  /** Rendered in place of `text`, which then only determines the height. It is never truncated. */
  content?: Markup;
  className?: string;
  isBold?: boolean;
  /** Added to the base font size, in pixels. */
  fontSizeOffset?: number;
  marginTop?: number;
}

/** Android's WebView renders smaller text at this size, which would overflow the measured box. */
const MIN_FONT_SIZE = 8;
/** An ellipsis is at most as wide as this many narrow characters. */
const ELLIPSIS_LENGTH = 5;

const getFont = ({ fontSizeOffset = 0, isBold }: Paragraph, baseFontSize: number): Font => ({
  size: Math.max(MIN_FONT_SIZE, baseFontSize + fontSizeOffset),
  isBold,
});

function truncateText(text: string, { width, height }: Size, font: Font): string {
  const lines = wrapText(text, width, font);
  const maxLineCount = Math.floor(height / getLineHeight(font));
  if (lines.length <= maxLineCount) return text;
  if (maxLineCount <= 0) return '';
  const characters = [...lines.slice(0, maxLineCount).join('').trimEnd()];
  return `${characters.slice(0, -ELLIPSIS_LENGTH).join('')}…`;
}

/**
 * Renders `paragraphs` at the largest base font size up to `maxFontSize` at which they fit `size`.
 * If they overflow even at the minimum, the trailing text is truncated with an ellipsis.
 */
export function fitParagraphs(paragraphs: readonly Paragraph[], size: Size, maxFontSize: number): Markup[] {
  const measureParagraph = (paragraph: Paragraph, baseFontSize: number) =>
    (paragraph.marginTop ?? 0) + measureHeight(paragraph.text, size.width, getFont(paragraph, baseFontSize));
  const fittingFontSize =
    rangeRight(MIN_FONT_SIZE, maxFontSize + 1).find(
      (candidate) => sumBy(paragraphs, (paragraph) => measureParagraph(paragraph, candidate)) <= size.height,
    ) ?? MIN_FONT_SIZE;

  let remainingHeight = size.height;
  return paragraphs.flatMap((paragraph) => {
    const { className, marginTop = 0 } = paragraph;
    const font = getFont(paragraph, fittingFontSize);
    const content =
      paragraph.content ??
      truncateText(paragraph.text, { width: size.width, height: remainingHeight - marginTop }, font);
    remainingHeight -= measureParagraph(paragraph, fittingFontSize);
    const style = `${formatFontStyle(font)};margin-top:${marginTop}px`;
    return content ? [markup`<p class="${className}" style="${style}">${content}</p>`] : [];
  });
}
