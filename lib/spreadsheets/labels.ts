import { dotted } from '@/lib/birds/labels';
import type { Wording } from '@/lib/text/wording';

import type { Column } from './columns';
import { listAddedFields, type ComparedField } from './drafts';
import type { Field } from './headings';
import type { ImportPlan } from './plan';
import type { RowLocation } from './problem';
import type { Table } from './tables';

const MAX_SAMPLES_LENGTH = 70;

const FIELDS_BY_PROPERTY: Record<ComparedField, Field> = {
  sex: 'sex',
  hatchDate: 'hatchDate',
  breedId: 'breed',
  colourId: 'colour',
  fatherId: 'father',
  motherId: 'mother',
  origin: 'origin',
  arrivedOn: 'arrivedOn',
  notes: 'notes',
  greyed: 'status',
};

/** `Row 4`, or `Bestand, row 4` in a workbook. */
export const formatLocation = ({ sheetName, rowNumber }: RowLocation, { t }: Wording): string =>
  sheetName
    ? t('spreadsheets.sheetRow', { sheet: sheetName, row: rowNumber })
    : t('spreadsheets.row', { row: rowNumber });

/** 0 is `A`, and 26 is `AA`. */
export function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

export const formatColumnName = ({ heading, index }: Column, { t }: Wording): string =>
  heading || t('spreadsheets.columns.unnamed', { letter: formatColumnLetters(index) });

export function formatSamples(samples: readonly string[]): string {
  const text = dotted(...samples).replace(/\s+/g, ' ');
  return text.length > MAX_SAMPLES_LENGTH ? `${text.slice(0, MAX_SAMPLES_LENGTH)}…` : text;
}

export const formatFieldNames = (properties: readonly ComparedField[], { t }: Wording): string =>
  properties.map((property) => t(`spreadsheets.fields.${FIELDS_BY_PROPERTY[property]}`)).join(', ');

/** `1 of 2 sheets · 8 of 9 columns recognised` */
export function summarizeTables(tables: readonly Table[], { t }: Wording): string {
  const selected = tables.filter(({ isSelected }) => isSelected);
  const columns = selected.flatMap((table) => table.columns);
  const recognizedCount = columns.filter(({ field }) => field !== 'labelledNote').length;
  return dotted(
    tables.length > 1 &&
      t('spreadsheets.columns.sheetCount', { count: selected.length, total: tables.length }),
    t('spreadsheets.columns.recognized', { count: recognizedCount, total: columns.length }),
  );
}

const countUpdatedBirds = ({ matchedBirds }: ImportPlan): number =>
  matchedBirds.filter((draft) => listAddedFields(draft).length > 0).length;

export function formatConfirmLabel(plan: ImportPlan, { t, number }: Wording): string {
  const count = plan.newBirds.length || countUpdatedBirds(plan);
  if (!count) return t('spreadsheets.preview.nothingToImport');
  const key = plan.newBirds.length ? 'confirm' : 'confirmUpdate';
  return t(`spreadsheets.preview.${key}`, { count, total: number(count) });
}

/** `6 birds imported · 1 ancestor added` */
export function summarizeImport(plan: ImportPlan, { t, number }: Wording): string {
  const formatCount = (key: 'imported' | 'ancestors' | 'updated', count: number) =>
    count > 0 && t(`spreadsheets.done.${key}`, { count, total: number(count) });
  const ancestorCount = plan.newBirds.filter(({ bird }) => bird.ancestorOnly).length;
  return dotted(
    formatCount('imported', plan.newBirds.length - ancestorCount),
    formatCount('ancestors', ancestorCount),
    formatCount('updated', countUpdatedBirds(plan)),
  );
}
