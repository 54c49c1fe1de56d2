import { analyse } from 'chardet';
import { maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { Refusal } from '@/lib/text/message';
import { breathe, inSlices, type OnProgress } from '@/lib/time/slices';

import { countRecognizedFields } from './headings';
import { normalizeText, type Cell, type Sheet } from './sheet';

const DELIMITERS = [';', '\t', ',', '|'] as const;
const SAMPLE_LENGTH = 8192;
/** Lists of rings have too few words for chardet to tell one single-byte code page from another. */
const UNICODE_ENCODING = /^UTF-/;
/** Excel's "CSV", "CSV (Macintosh)" and "CSV (MS-DOS)". The first wins a tie. */
const CODE_PAGES = ['windows-1252', 'macintosh', 'cp850'] as const;
const UMLAUT_IN_WORD = /[A-Za-z][äöü][a-zß]|(ei|ro)ß/g;

function decodeText(bytes: Uint8Array): string {
  // chardet needs seconds for a large file, and only non-ASCII bytes carry information.
  const firstNonAscii = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(0, firstNonAscii - SAMPLE_LENGTH / 2)).subarray(0, SAMPLE_LENGTH);
  const match = analyse(sample).find(
    ({ name, confidence }) => UNICODE_ENCODING.test(name) && confidence > 10,
  );
  const countUmlauts = (codePage: string) =>
    iconv.decode(sample, codePage).match(UMLAUT_IN_WORD)?.length ?? 0;
  return iconv.decode(bytes, match?.name ?? maxBy(CODE_PAGES, countUmlauts));
}

const toCells = (values: string[]): Cell[] => values.map((value) => ({ text: normalizeText(value) }));

/** Papa Parse guesses from field counts, which a title line and the commas of `1,0` mislead. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guess = Papa.parse(sample, { skipEmptyLines: true }).meta.delimiter;
  const countHeadings = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: 30 });
    return Math.max(0, ...data.map((values) => countRecognizedFields(toCells(values))));
  };
  return maxBy([guess, ...DELIMITERS], countHeadings);
}

/** Papa Parse recognises a quoted field only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}]|$))`, 'gm');
  return text.includes(' "') ? text.replace(quotedField, '$1$2') : text;
}

/** Two unescaped ditto marks are valid CSV, and merge everything between them into one cell. */
function findMergedRowIndex(data: string[][], delimiter: string): number {
  const isBoundary = (character?: string) => character === delimiter || character === '\n';
  const spansRows = (value: string) =>
    isBoundary(value[0]) && isBoundary(value.at(-1)) && value.includes('\n') && value.includes(delimiter);
  return data.findIndex((values) => values.some(spansRows));
}

export async function parseDelimited(text: string, onProgress?: OnProgress): Promise<Cell[][]> {
  await breathe();
  const delimiter = chooseDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), { delimiter });
  const quoteErrorIndex =
    errors.find(({ type }) => type === 'Quotes')?.row ?? findMergedRowIndex(data, delimiter);
  if (quoteErrorIndex >= 0)
    throw new Refusal('spreadsheets.errors.unbalancedQuote', { row: quoteErrorIndex + 1 });

  const rows: Cell[][] = [];
  await inSlices(data, (values) => rows.push(toCells(values)), onProgress);
  return rows;
}

export async function readDelimited(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet> {
  // Pigeon Planner ends rows with CR CR LF on Windows.
  const text = decodeText(bytes).replace(/\r*\n|\r/g, '\n');
  return { name: '', format: 'delimited', isHidden: false, rows: await parseDelimited(text, onProgress) };
}
