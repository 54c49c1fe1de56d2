import { compact, sumBy } from 'es-toolkit';

import { dotted } from '@/lib/birds/labels';
import type { Breeder } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import type { Day } from '@/lib/time/day';
import { fileName } from '@/lib/transfer/files';

import { markup, type Markup } from './markup';
import { BASE_STYLES } from './styles';
import { getSymbolLabel, renderSymbol, type SymbolName } from './symbols';
import { formatFontStyle, measureHeight, type Font } from './text-metrics';
import { getPageSize, type Orientation, type Paper, type Size } from '../paper';
import type { PrintDocument } from '../printer';

export interface PageContext {
  wording: Wording;
  breeder: Breeder;
  paper: Paper;
  today: Day;
  /** The store is damaged, so records may be missing. The title and the file name say so. */
  isIncomplete?: boolean;
}

export interface PageOptions {
  title: string;
  subtitle?: string;
  /** Follows the title in the file name, such as a ring or a season. Defaults to the date. */
  fileNameSuffix?: string;
  orientation?: Orientation;
  /** The symbols that the footer explains. */
  legend?: SymbolName[];
  /** Follows the legend in the footer, on the same line. */
  footnote?: string;
}

export interface PagedDocument extends PrintDocument {
  pageCount: number;
  /** The first `MAX_PREVIEW_PAGES` pages. */
  previewHtml: string;
  viewportWidth: number;
}

interface PageLayout {
  /** The area between header and footer, in CSS pixels. */
  contentSize: Size;
  /** Takes the content of each page, which must fit `contentSize`. */
  renderDocument(pageContents: readonly Markup[], styles: Markup): PagedDocument;
}

export const MAX_PREVIEW_PAGES = 30;

const PIXELS_PER_POINT = 96 / 72;
const PREVIEW_GUTTER = 20;
const HEADER_RULE_HEIGHT = 22;
const FOOTER_HEIGHT = 26;
// The wider left margin of portrait pages leaves room for punched holes.
const MARGINS = {
  portrait: { top: 46, right: 46, bottom: 40, left: 66 },
  landscape: { top: 34, right: 40, bottom: 28, left: 40 },
};

interface HeaderLine {
  text: string;
  font: Font;
}

function layOutHeader({ title, subtitle }: PageOptions, { breeder, wording }: PageContext, width: number) {
  const registration =
    breeder.registrationNumber && wording.t('reports.registration', { number: breeder.registrationNumber });
  const contactLines = compact([
    breeder.address,
    dotted(breeder.phone, breeder.email),
    dotted(breeder.club, registration),
  ]);
  const titleLine = { text: title, font: { size: 24, isBold: true } };
  const subtitleLine = { text: subtitle ?? '', font: { size: 13 } };
  const nameLine = { text: breeder.name, font: { size: 14, isBold: true } };
  const contactLine = { text: contactLines.join('\n'), font: { size: 11 } };

  const columnWidth = Math.floor(width / 2) - 8;
  const measureColumn = (...lines: HeaderLine[]) =>
    sumBy(lines, ({ text, font }) => measureHeight(text, columnWidth, font));
  const renderLine = ({ text, font }: HeaderLine, className?: string) =>
    markup`<p class="${className}" style="${formatFontStyle(font)}">${text}</p>`;

  return {
    height:
      Math.max(measureColumn(titleLine, subtitleLine), measureColumn(nameLine, contactLine)) +
      HEADER_RULE_HEIGHT,
    content: markup`<header>
<div style="width:${columnWidth}px"><h1 style="${formatFontStyle(titleLine.font)}">${title}</h1>${renderLine(subtitleLine, 'muted')}</div>
<address style="width:${columnWidth}px">${renderLine(nameLine)}${renderLine(contactLine, 'muted')}</address>
</header>`,
  };
}

/**
 * The layout that all printouts share. Pages are explicit boxes, because WebKit neither repeats `thead`
 * nor keeps a `tr` on one page. Margins are padding, because expo-print's `margins` apply only on iOS and
 * `@page` margins reliably only on Android. A box as wide as the paper also makes WebKit, which otherwise
 * prints 90 pixels per inch, shrink to the 96 of Chromium.
 */
export function createPageLayout(options: PageOptions, context: PageContext): PageLayout {
  const { subtitle, fileNameSuffix = context.today, orientation = 'portrait', legend = [] } = options;
  const { wording, isIncomplete } = context;
  const title = isIncomplete
    ? `${options.title} (${wording.t('transfer.fileNames.incomplete')})`
    : options.title;
  const margins = MARGINS[orientation];
  const pageSize = getPageSize(context.paper, orientation);
  const pageWidth = Math.floor(pageSize.width * PIXELS_PER_POINT);
  const pageHeight = Math.floor(pageSize.height * PIXELS_PER_POINT);
  const viewportWidth = pageWidth + 2 * PREVIEW_GUTTER;
  const width = pageWidth - margins.left - margins.right;
  const height = pageHeight - margins.top - margins.bottom;
  const header = layOutHeader({ title, subtitle }, context, width);

  const printedOn = wording.t('reports.printedOn', { date: wording.day(context.today) });
  const legendItems = legend.map(
    (name) => markup`<span>${renderSymbol(name, wording)}${getSymbolLabel(name, wording)}</span>`,
  );
  const footnote = options.footnote && markup`<span>${options.footnote}</span>`;

  function renderPage(content: Markup, index: number, allContents: readonly Markup[]) {
    const pageNumber = wording.t('reports.pageNumber', { page: index + 1, total: allContents.length });
    return markup`<section class="page">${header.content}
<div class="content">${content}</div>
<footer><span class="origin">${printedOn}</span>${legendItems}${footnote}<span class="strong">${pageNumber}</span></footer>
</section>\n`;
  }

  // The printed box ends above the bottom margin, so that rounding never produces an empty page.
  const renderHtml = (pages: readonly Markup[], styles: Markup) =>
    markup`<!doctype html>
<html lang="${wording.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=${viewportWidth}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${dotted(title, subtitle)}</title>
<style>${BASE_STYLES}
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0 }
.page { box-sizing: content-box; width: ${width}px; min-height: ${height}px; padding: ${margins.top}px ${margins.right}px 0 ${margins.left}px }
@media screen {
  html { background: #71717a }
  body { display: grid; align-content: center; gap: ${PREVIEW_GUTTER}px; min-height: 100vh; padding: ${PREVIEW_GUTTER}px 0 }
  .page { margin: 0 auto; padding-bottom: ${margins.bottom}px; background: #fff }
}${styles}</style>
</head>
<body>
${pages}</body>
</html>`.html;

  return {
    contentSize: { width, height: height - header.height - FOOTER_HEIGHT },
    renderDocument(pageContents, styles) {
      const pages = pageContents.map(renderPage);
      return {
        html: renderHtml(pages, styles),
        previewHtml: renderHtml(pages.slice(0, MAX_PREVIEW_PAGES), styles),
        fileName: fileName([title, fileNameSuffix], 'pdf'),
        pageCount: pages.length,
        pageSize,
        viewportWidth,
      };
    },
  };
}
