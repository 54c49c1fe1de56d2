import { sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { compareText } from '@/lib/text/compare';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import { formatColumnLetters } from '../labels';
import { convertDayToSerial } from '../serial-date';
import type { ExportSheet, ExportValue } from './export-sheet';
import { createStaticParts, escapeText, formatRootTag, getWorksheetPath, STYLE_IDS } from './xlsx-parts';

const CHUNK_LENGTH = 65_536;
const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** Maps each distinct text to its index in the shared string table. */
type SharedStrings = Map<string, number>;

/** Adds a file to the archive, and compresses its text in chunks. */
function openPart(zip: Zip, path: string) {
  const file = new ZipDeflate(path, { level: 1 });
  zip.add(file);
  let pendingText = '';
  return {
    write(text: string) {
      pendingText += text;
      if (pendingText.length < CHUNK_LENGTH) return;
      file.push(strToU8(pendingText));
      pendingText = '';
    },
    end: (text: string) => file.push(strToU8(pendingText + text), true),
  };
}

function formatCell(
  reference: string,
  value: ExportValue,
  textStyleId: number,
  strings: SharedStrings,
): string {
  if (value === undefined || value === '') return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'string') {
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${reference}" s="${textStyleId}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  return 'day' in value
    ? `<c r="${reference}" s="${STYLE_IDS.date}"><v>${convertDayToSerial(value.day)}</v></c>`
    : `<c r="${reference}" s="${STYLE_IDS.money}"><v>${value.cents / 100}</v></c>`;
}

async function writeWorksheet<Item>(
  part: ReturnType<typeof openPart>,
  { items, columns, getSortKey }: ExportSheet<Item>,
  strings: SharedStrings,
  onProgress: OnProgress,
): Promise<void> {
  const letters = columns.map((_, index) => formatColumnLetters(index));
  const writeRow = (values: ExportValue[], rowNumber: number, textStyleId: number) => {
    const cells = values.map((value, index) =>
      formatCell(`${letters[index]}${rowNumber}`, value, textStyleId, strings),
    );
    part.write(`<row r="${rowNumber}">${cells.join('')}</row>`);
  };
  const widths = columns.map(
    ({ heading, width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, heading.length + 4)}" customWidth="1"/>`,
  );

  const entries: { item: Item; sortKey: string }[] = [];
  await inSlices(
    items,
    (item) => entries.push({ item, sortKey: getSortKey(item) }),
    progressBetween(onProgress, 0, 0.1),
  );
  entries.sort((a, b) => compareText(a.sortKey, b.sortKey));

  part.write(`${formatRootTag('worksheet')}${FROZEN_HEADER}<cols>${widths.join('')}</cols><sheetData>`);
  writeRow(
    columns.map(({ heading }) => heading),
    1,
    STYLE_IDS.heading,
  );
  const writeItem = ({ item }: { item: Item }, index: number) => {
    const values = columns.map((column) => column.getValue(item));
    writeRow(values, index + 2, STYLE_IDS.text);
  };
  await inSlices(entries, writeItem, progressBetween(onProgress, 0.1, 1));
  part.end(`</sheetData><autoFilter ref="A1:${letters.at(-1)}${items.length + 1}"/></worksheet>`);
}

/**
 * Streams an .xlsx file to `write`. SheetJS writes only synchronously, which for 20,000 birds
 * blocks for seconds and takes hundreds of megabytes.
 */
export async function writeXlsx(
  sheets: readonly ExportSheet<unknown>[],
  write: (bytes: Uint8Array) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  const staticParts = createStaticParts(sheets.map(({ name }) => name));
  for (const [path, xml] of Object.entries(staticParts)) openPart(zip, path).end(xml);

  const strings: SharedStrings = new Map();
  const countCells = ({ items, columns }: ExportSheet<unknown>) => (items.length + 1) * columns.length;
  const sharePerCell = 0.95 / sumBy(sheets, countCells);
  let finishedShare = 0;
  for (const [index, sheet] of sheets.entries()) {
    const nextShare = finishedShare + countCells(sheet) * sharePerCell;
    const part = openPart(zip, `xl/${getWorksheetPath(index)}`);
    await writeWorksheet(part, sheet, strings, progressBetween(onProgress, finishedShare, nextShare));
    finishedShare = nextShare;
  }

  const stringsPart = openPart(zip, 'xl/sharedStrings.xml');
  stringsPart.write(formatRootTag('sst'));
  const writeString = (text: string) =>
    stringsPart.write(`<si><t xml:space="preserve">${escapeText(text)}</t></si>`);
  await inSlices([...strings.keys()], writeString, progressBetween(onProgress, finishedShare, 1));
  stringsPart.end('</sst>');
  zip.end();
}
