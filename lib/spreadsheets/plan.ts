import { compact, sortBy, sumBy } from 'es-toolkit';

import { ringKey } from '@/lib/birds/ring';
import type { Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { loftOf } from '@/lib/loft/tables';
import type { StoredRecord } from '@/lib/records';
import { Refusal } from '@/lib/text/message';
import { yearOf, type Day } from '@/lib/time/day';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import { parseBirdRow, type BirdRow, type ParseContext } from './bird-rows';
import { extractDataRows, type DataRow } from './data-rows';
import { createDraftFactory, listAddedFields, type Draft, type RowDraft } from './drafts';
import { linkParents } from './link-parents';
import type { Problem } from './problem';
import {
  resolveDateOrder,
  resolveSexCoding,
  type Answers,
  type DateOrderQuestion,
  type SexCodingQuestion,
} from './questions';
import { hasText, MAX_ROW_COUNT } from './sheet';
import { countBirdFields, hasRingColumn, type Table } from './tables';
import { resolveVarieties } from './varieties';

export interface ImportPlan {
  /** Rows whose ring the loft does not have, then the parents that become ancestors only. */
  newBirds: Draft[];
  /** The loft's birds that a row matches or that the import changes. */
  matchedBirds: Draft[];
  /** In the order of the file. */
  problems: Problem[];
  /** Everything that the import saves. Empty if the file adds nothing. */
  records: StoredRecord[];
  /** The birds, breeds and colours as they will be after the import. */
  loftAfter: Loft;
  /** Commit it with `imported: 'stamped'`. It refuses if the loft has changed since planning. */
  action: Action;
}

export interface ImportAnalysis {
  /** Also set once answered, so that the answer can be changed. */
  dateOrderQuestion?: DateOrderQuestion;
  sexCodingQuestion?: SexCodingQuestion;
  /** Absent while a question is unanswered. */
  plan?: ImportPlan;
}

export interface ImportContext {
  loft: Loft;
  today: Day;
  newId(): string;
  onProgress?: OnProgress;
}

const INPUT_TYPES = ['bird', 'breed', 'colourVariety'] as const;

function validateSelection(tables: readonly Table[]): void {
  if (!tables.length) throw new Refusal('spreadsheets.errors.noSheet');
  if (!tables.every(hasRingColumn)) throw new Refusal('spreadsheets.errors.noRingColumn');
  const rowCount = sumBy(
    tables,
    ({ sheet, headerIndex }) =>
      sheet.rows.filter((row, index) => index > headerIndex && row.some(hasText)).length,
  );
  if (!rowCount) throw new Refusal('spreadsheets.errors.noRows');
  if (rowCount > MAX_ROW_COUNT)
    throw new Refusal('spreadsheets.errors.tooManyRows', { limit: MAX_ROW_COUNT });
}

/** Of several rows with one ring and year, the first is kept. */
async function parseUniqueRows(dataRows: DataRow[], context: ParseContext, onProgress: OnProgress) {
  const rowsByRing = new Map<string, BirdRow>();
  const visitRow = (dataRow: DataRow) => {
    const row = parseBirdRow(dataRow, context);
    if (!row) return;
    const key = ringKey(row.fields);
    const first = rowsByRing.get(key)?.source.location;
    if (first) {
      const cause = first.sheetName === dataRow.location.sheetName ? 'duplicateRing' : 'duplicateRingInSheet';
      dataRow.report(cause, { ring: row.fields.ringNumber, row: first.rowNumber, sheet: first.sheetName });
    } else {
      rowsByRing.set(key, row);
    }
  };
  await inSlices(dataRows, visitRow, onProgress);
  return [...rowsByRing.values()];
}

async function planRecords(rows: BirdRow[], { loft, today, newId, onProgress }: ImportContext) {
  const breeds = resolveVarieties(loft, 'breed', compact(rows.map((row) => row.breedName)), newId);
  const colours = resolveVarieties(loft, 'colourVariety', compact(rows.map((row) => row.colourName)), newId);
  const createDraft = createDraftFactory(loft, newId);
  const rowDrafts: RowDraft[] = [];
  const addDraft = (row: BirdRow) => {
    const breedId = breeds.idsByName.get(row.breedName);
    const colourId = colours.idsByName.get(row.colourName);
    rowDrafts.push(createDraft(row, { ...row.fields, breedId, colourId }));
  };
  await inSlices(rows, addDraft, progressBetween(onProgress, 0, 0.4));
  const linkContext = { currentYear: yearOf(today), newId };
  const otherDrafts = await linkParents(loft, rowDrafts, linkContext, progressBetween(onProgress, 0.4, 1));

  const isModified = (draft: Draft) => !draft.existing || listAddedFields(draft).length > 0;
  const drafts = [...rowDrafts, ...otherDrafts.filter(isModified)];
  const birds = drafts.filter(isModified).map(({ bird }) => bird);
  const usedVarietyIds = new Set(birds.flatMap(({ breedId, colourId }) => [breedId, colourId]));
  const varieties = [...breeds.newRecords, ...colours.newRecords].filter(({ id }) => usedVarietyIds.has(id));
  return {
    newBirds: drafts.filter(({ existing }) => !existing),
    matchedBirds: drafts.filter(({ existing }) => existing),
    records: [...varieties, ...birds],
  };
}

/** Works out what importing the selected tables would do, and writes nothing. Rejects with a `Refusal`. */
export async function analyzeImport(
  tables: readonly Table[],
  answers: Answers,
  context: ImportContext,
): Promise<ImportAnalysis> {
  const { loft, today, onProgress } = context;
  const inputs = INPUT_TYPES.map((type) => loft.all(type));
  // The sheet with the most fields comes first, so that its row wins for a bird that is listed twice.
  const selected = sortBy(
    tables.filter(({ isSelected }) => isSelected),
    [(table) => -countBirdFields(table)],
  );
  validateSelection(selected);

  const problems: Problem[] = [];
  let dataRows: DataRow[] = [];
  for (const [index, table] of selected.entries()) {
    const share = 0.15 / selected.length;
    const onTableProgress = progressBetween(onProgress, index * share, (index + 1) * share);
    dataRows = dataRows.concat(await extractDataRows(table, problems, onTableProgress));
  }

  const dates = await resolveDateOrder(dataRows, answers.dateOrder, yearOf(today));
  const sexes = resolveSexCoding(dataRows, answers.sexCoding);
  const questions = { dateOrderQuestion: dates.question, sexCodingQuestion: sexes.question };
  if ((dates.question && !answers.dateOrder) || (sexes.question && !answers.sexCoding)) return questions;

  const parseContext = {
    today,
    sexColumn: sexes.sexColumn,
    dateOrder: dates.order,
    defaultYear: answers.defaultYear,
  };
  const rows = await parseUniqueRows(dataRows, parseContext, progressBetween(onProgress, 0.15, 0.55));
  const changes = await planRecords(rows, { ...context, onProgress: progressBetween(onProgress, 0.55, 1) });

  const action: Action = (currentLoft) => {
    // Imports bypass the rules, so a plan must not be applied to other birds than it was checked against.
    const isStale = INPUT_TYPES.some((type, index) => currentLoft.all(type) !== inputs[index]);
    if (isStale) throw new Refusal('spreadsheets.errors.loftChanged');
    return changes.records;
  };
  const loftAfter = loftOf([...inputs.flat(), ...changes.records]);
  const sheetNames = tables.map(({ sheet }) => sheet.name);
  const sortedProblems = sortBy(problems, [({ sheetName }) => sheetNames.indexOf(sheetName), 'rowNumber']);
  return { ...questions, plan: { ...changes, problems: sortedProblems, loftAfter, action } };
}
