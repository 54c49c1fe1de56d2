import { Refusal } from '@/lib/text/message';
import type { OnProgress } from '@/lib/time/slices';
import type { Source } from '@/lib/transfer/files';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

import { listHeaderCandidates } from './header-row';
import { countRecognizedFields } from './headings';
import { hasText, MAX_FILE_MEGABYTES, type Cell, type Sheet } from './sheet';

/** ZIP (.xlsx, .ods, .numbers), compound file (.xls), or XML and HTML, which programs save as .xls. */
const WORKBOOK_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0|(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table))/i;
/** PDF, JPEG, PNG, HEIC, SQLite, RTF and JSON: the files that users pick by mistake. */
const OTHER_SIGNATURE = /^(%PDF|\xff\xd8\xff|\x89PNG|[^]{4}ftyp|SQLite format|\{\\rtf|\[?\s*\{\s*")/;

async function parseBytes(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const signature = String.fromCharCode(...bytes.subarray(0, 64));
  if (OTHER_SIGNATURE.test(signature)) throw new Refusal('spreadsheets.errors.unreadable');
  if (WORKBOOK_SIGNATURE.test(signature)) {
    const { readWorkbook } = await import('./read-workbook');
    return readWorkbook(bytes, onProgress);
  }
  const { readDelimited } = await import('./read-delimited');
  return [await readDelimited(bytes, onProgress)];
}

const joinCells = (cells: Cell[]): string =>
  cells
    .filter(hasText)
    .map(({ text }) => text)
    .join('; ');

/** German Excel splits a comma-separated file only at semicolons, and saves each line as one cell. */
async function splitSingleColumn(sheet: Sheet): Promise<Sheet> {
  const { rows } = sheet;
  const firstCellParts = (rows[0]?.[0]?.text ?? '').split(/[,;\t]/).map((text) => ({ text }));
  const isUnsplit =
    countRecognizedFields(firstCellParts) > 1 &&
    listHeaderCandidates(sheet).every((index) => countRecognizedFields(rows[index] ?? []) < 2);
  if (!isUnsplit) return sheet;
  const { parseDelimited } = await import('./read-delimited');
  return { ...sheet, format: 'delimited', rows: await parseDelimited(rows.map(joinCells).join('\n')) };
}

/**
 * Reads delimited text or a workbook, chosen by content and not by file name. Resolves to the
 * non-empty sheets, of which there is at least one, or rejects with a `Refusal`.
 */
export async function readSheets(source: Source, onProgress?: OnProgress): Promise<Sheet[]> {
  if (source.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new Refusal('spreadsheets.errors.fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
  if (!source.size) throw new Refusal('spreadsheets.errors.empty');
  const bytes = await source.read(0, source.size).catch(rethrowAsRefusal('transfer.errors.readFailed'));
  const sheets = await parseBytes(bytes, onProgress);
  const nonEmptySheets = sheets.filter(({ rows }) => rows.some((row) => row.some(hasText)));
  if (!nonEmptySheets.length) throw new Refusal('spreadsheets.errors.empty');
  return Promise.all(nonEmptySheets.map(splitSingleColumn));
}
