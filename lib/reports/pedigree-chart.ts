import { compact, sum } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import type { AncestorSlot, AncestorTree } from '@/lib/pedigree/ancestor-tree';
import type { Bird } from '@/lib/records';
import { findBestResult, formatGrade, formatGradeWithAward } from '@/lib/shows/grades';
import { getShowOfResult } from '@/lib/shows/shows';

import { fitParagraphs, type Paragraph } from './layout/fit-text';
import { markup, type Markup } from './layout/markup';
import { renderSymbol, SYMBOL_PLACEHOLDER } from './layout/symbols';
import type { Size } from './paper';
import type { ReportContext } from './report';

/** The parents first. Later generations have lower boxes, so they get a larger `widthShare`. */
const GENERATION_STYLES = [
  { widthShare: 0.205, maxFontSize: 12, isCompact: false },
  { widthShare: 0.205, maxFontSize: 11, isCompact: false },
  { widthShare: 0.235, maxFontSize: 10, isCompact: true },
  { widthShare: 0.355, maxFontSize: 10, isCompact: true },
];
const CONNECTOR_WIDTH = 12;
const BOX_GAP = 3;
const BOX_INSET_X = 7;
const BOX_INSET_Y = 2;
const MAX_COMPACT_GRADE_LENGTH = 20;
/** Replaces a circled letter in measured text. */
const MARKER_PLACEHOLDER = '(A)';

export const CHART_STYLES = markup`
.chart { position: relative; flex: none }
.ancestor, .connector { position: absolute }
.ancestor { display: flex; flex-direction: column; justify-content: center; padding: 0 ${BOX_INSET_X - 1}px; border: 1px solid var(--muted); border-radius: 5px }
.ancestor.sire { background: var(--tint) }
.ancestor.missing { border: 1px dashed #a1a1aa; background: none }
.connector { border: 1px solid #a1a1aa; border-right: 0 }
.connector::before { content: ''; position: absolute; top: 50%; right: 100%; width: ${CONNECTOR_WIDTH / 2 + 1}px; border-top: inherit }
.marker { display: inline-block; min-width: 1.25em; outline: 1px solid; outline-offset: -1px; border-radius: 1em; text-align: center }
.grade { color: var(--primary) }`;

function describeAncestor(
  slot: AncestorSlot,
  subject: Bird,
  isCompact: boolean,
  context: ReportContext,
): Paragraph[] {
  const { loft, wording } = context;
  const { bird, sex, marker } = slot;
  if (!bird) return slot.id ? [{ text: linkedRing(loft, slot.id, wording), className: 'muted' }] : [];

  const ring = ringWithYear(bird);
  const result = findBestResult(loft, bird.id);
  const inlineGrade =
    isCompact &&
    result &&
    truncate(formatGrade(result, wording), { length: MAX_COMPACT_GRADE_LENGTH, omission: '…' });
  const otherBreed = bird.breedId !== subject.breedId && breedName(loft, bird.breedId, wording.language);
  const paragraphs: Paragraph[] = [
    {
      text: SYMBOL_PLACEHOLDER + dotted(marker ? `${ring} ${MARKER_PLACEHOLDER}` : ring, inlineGrade),
      content: markup`${renderSymbol(sex, wording)}${ring}${marker && markup` <span class="marker">${marker}</span>`}${
        inlineGrade && markup` · <span class="grade">${inlineGrade}</span>`
      }`,
      isBold: true,
      fontSizeOffset: 2,
    },
    { text: compact([otherBreed, colourName(loft, bird.colourId, wording.language)]).join(', ') },
  ];
  if (isCompact) return paragraphs;

  const hatchDate =
    bird.hatchDate && wording.t('birds.hatchedOn', { date: wording.day(bird.hatchDate, 'short') });
  return compact([
    ...paragraphs,
    result && { text: formatGradeWithAward(result, wording), className: 'grade', isBold: true, marginTop: 4 },
    result && { text: getShowOfResult(loft, result).name, className: 'muted', fontSizeOffset: -1 },
    { text: dotted(hatchDate, bird.origin), className: 'muted', fontSizeOffset: -1, marginTop: 4 },
  ]);
}

const formatBounds = (left: number, top: number, width: number, height: number) =>
  `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;

/** One box per slot, sire above dam. A breed appears only where it differs from that of `subject`. */
export function renderPedigreeChart(
  tree: AncestorTree,
  subject: Bird,
  size: Size,
  context: ReportContext,
): Markup {
  const columnWidths = GENERATION_STYLES.map(({ widthShare }) => Math.floor(widthShare * size.width));
  const columns = tree.generations.map((slots, generation) => {
    const { maxFontSize, isCompact } = GENERATION_STYLES[generation]!;
    const left = sum(columnWidths.slice(0, generation)) + CONNECTOR_WIDTH;
    const width = columnWidths[generation]! - CONNECTOR_WIDTH;
    const slotHeight = (size.height + BOX_GAP) / slots.length;
    const height = slotHeight - BOX_GAP;
    const textSize = { width: width - 2 * BOX_INSET_X, height: height - 2 * BOX_INSET_Y };

    return slots.map((slot, index) => {
      const top = index * slotHeight;
      const isSire = slot.sex === 'cock';
      const className = compact(['ancestor', isSire && 'sire', !slot.bird && 'missing']).join(' ');
      const text = fitParagraphs(describeAncestor(slot, subject, isCompact, context), textSize, maxFontSize);
      const connectorBounds = formatBounds(
        left - CONNECTOR_WIDTH / 2,
        top + height / 2,
        CONNECTOR_WIDTH / 2,
        slotHeight,
      );
      return markup`${isSire && markup`<div class="connector" style="${connectorBounds}"></div>`}
<div class="${className}" style="${formatBounds(left, top, width, height)}">${text}</div>\n`;
    });
  });
  return markup`<div class="chart" style="width:${size.width}px;height:${size.height}px">${columns}</div>`;
}
