import { sumBy } from 'es-toolkit';

import { markup } from './markup';
import type { Block } from './paginate';
import { formatFontStyle, measureHeight } from './text-metrics';

export interface Figure {
  label: string;
  value: string;
}

const FIGURES_HEIGHT = 46;
const SIGNATURES_HEIGHT = 96;
const PARAGRAPH_FONT = { size: 12 };
const BLOCK_GAP = 10;

export const BLOCK_STYLES = markup`
.figures { display: flex; gap: 6px; height: ${FIGURES_HEIGHT}px; margin-bottom: ${BLOCK_GAP}px }
.figures div { flex: 1; padding: 5px 9px; border: 1px solid var(--rule); border-radius: 6px; white-space: nowrap }
.figures dt { ${formatFontStyle({ size: 11 })}; color: var(--muted) }
.figures dd { ${formatFontStyle({ size: 16, isBold: true })} }
.closing { padding-top: ${BLOCK_GAP}px; ${formatFontStyle(PARAGRAPH_FONT)} }
.signatures { display: flex; gap: 20px; height: ${SIGNATURES_HEIGHT}px; padding-top: ${SIGNATURES_HEIGHT - 18}px }
.signatures p { flex: 1; padding-top: 3px; border-top: 1px solid var(--ink); ${formatFontStyle({ size: 11 })}; color: var(--muted); white-space: nowrap }`;

const EMPTY_BLOCK: Block = { height: 0, content: markup`` };

/** The row of totals above a table. */
export function layOutFigures(figures: readonly Figure[]): Block {
  if (figures.length === 0) return EMPTY_BLOCK;
  const tiles = figures.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return { height: FIGURES_HEIGHT + BLOCK_GAP, content: markup`<dl class="figures">${tiles}</dl>` };
}

/** The paragraphs and signature lines below a table. */
export function layOutClosing(
  paragraphs: readonly string[],
  signatureLabels: readonly string[],
  width: number,
): Block {
  const hasSignatures = signatureLabels.length > 0;
  const signatures = markup`<div class="signatures">${signatureLabels.map((label) => markup`<p>${label}</p>`)}</div>`;
  const textHeight = sumBy(paragraphs, (text) => BLOCK_GAP + measureHeight(text, width, PARAGRAPH_FONT));
  return {
    height: textHeight + (hasSignatures ? SIGNATURES_HEIGHT : 0),
    content: markup`${paragraphs.map((text) => markup`<p class="closing">${text}</p>`)}${hasSignatures && signatures}`,
  };
}
