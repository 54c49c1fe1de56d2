import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { utils, write, type BookType, type WorkBook } from '@e965/xlsx';

import { breedName, colourName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import { loftOf } from '@/lib/loft/tables';
import { openSpreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import { analyzeImport } from '@/lib/spreadsheets/plan';
import type { Answers } from '@/lib/spreadsheets/questions';
import type { Table } from '@/lib/spreadsheets/tables';

/** Text, the lines of a text, or bytes. */
type FileContent = string | string[] | Uint8Array;

interface ImportOptions {
  loft?: Loft;
  answers?: Answers;
  /** Changes the detected tables, as the user can in the columns sheet. */
  editTable?(table: Table): Table;
  onProgress?(share: number): void;
}

export const getFixturePath = (name: string) => join(__dirname, '../fixtures/spreadsheets', name);

export const readFixture = (name: string) => readFileSync(getFixturePath(name));

export function createWorkbook(sheets: Record<string, unknown[][]>): WorkBook {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return workbook;
}

export const serializeWorkbook = (workbook: WorkBook, bookType: BookType = 'xlsx'): Buffer =>
  write(workbook, { type: 'buffer', bookType });

export const createXlsx = (sheets: Record<string, unknown[][]>) => serializeWorkbook(createWorkbook(sheets));

export async function analyzeFile(content: FileContent, options: ImportOptions = {}) {
  const { loft = loftOf([]), answers = {}, editTable = (table) => table, onProgress } = options;
  const bytes = new Uint8Array(Buffer.from(Array.isArray(content) ? content.join('\n') : content));
  const { tables } = await openSpreadsheet({ name: 'birds', size: bytes.length, read: async () => bytes });
  return analyzeImport(tables.map(editTable), answers, {
    loft,
    today: '2026-06-01',
    newId: randomUUID,
    onProgress,
  });
}

/** Plans an import. `birds` are the new birds with names for ids, and `problems` read `4 duplicateRing`. */
export async function planFile(content: FileContent, options?: ImportOptions) {
  const { plan } = await analyzeFile(content, options);
  if (!plan) throw new Error('analyzeImport returned no plan because a question is unanswered');
  const { loftAfter } = plan;
  const birds = plan.newBirds.map(({ bird: { id, breedId, colourId, fatherId, motherId, ...fields } }) => ({
    ...fields,
    breed: breedName(loftAfter, breedId, 'de'),
    colour: colourName(loftAfter, colourId, 'de'),
    father: loftAfter.get('bird', fatherId)?.ringNumber,
    fatherYear: loftAfter.get('bird', fatherId)?.ringYear,
    mother: loftAfter.get('bird', motherId)?.ringNumber,
    motherYear: loftAfter.get('bird', motherId)?.ringYear,
  }));
  const problems = plan.problems.map(({ rowNumber, cause }) => `${rowNumber} ${cause}`);
  return { plan, birds, rings: birds.map(({ ringNumber }) => ringNumber), problems };
}
