import type { Bird, FieldsOf, Sex } from '@/lib/records';
import { MAX_LINE, MAX_NOTES } from '@/lib/records/fields';
import { yearOf, type Day } from '@/lib/time/day';

import { getCell, type DataRow } from './data-rows';
import { parseDetails, type RowDetails } from './row-details';
import { parseIdentity, parseParentReference, type ParentReference } from './row-identity';
import { parseDate, type DateOrder } from './values/date';
import type { SexColumn } from './values/sex';

/** The bird that one row describes, before it is compared with other rows and with the loft. */
export interface BirdRow {
  source: DataRow;
  fields: FieldsOf<'bird'>;
  breedName?: string;
  colourName?: string;
  father?: ParentReference;
  mother?: ParentReference;
}

export interface ParseContext {
  today: Day;
  sexColumn: SexColumn;
  dateOrder?: DateOrder;
  defaultYear?: number;
}

function parseSex(row: DataRow, { sexColumn }: ParseContext): Sex | undefined {
  const cell = getCell(row, 'sex');
  if (!cell.text) return undefined;
  return sexColumn.parse(cell) ?? row.report('unknownSex', { value: cell.text });
}

function parseHatchDate(row: DataRow, ringYear: number, { today, dateOrder }: ParseContext): Day | undefined {
  const cell = getCell(row, 'hatchDate');
  const holdsOnlyYear = Number(cell.number ?? cell.text) === ringYear;
  if (!cell.text || holdsOnlyYear) return undefined;
  const day = parseDate(cell, { currentYear: yearOf(today), order: dateOrder, ringYear });
  if (!day) return row.report('invalidDate', { value: cell.text });
  return day > today ? row.report('futureDate', { value: cell.text }) : day;
}

function parseVarietyName(row: DataRow, field: 'breed' | 'colour'): string | undefined {
  const name = getCell(row, field).text.replace(/\s+/g, ' ');
  if (name.length > MAX_LINE)
    return row.report('valueTooLong', { value: name.slice(0, 30), limit: MAX_LINE });
  return name || undefined;
}

function joinNotes(row: DataRow, noteLines: string[]): string {
  const notes = noteLines.join('\n');
  if (notes.length > MAX_NOTES) row.report('notesTruncated', { limit: MAX_NOTES });
  return notes.slice(0, MAX_NOTES);
}

function getStatusFields({ status, greyedAt }: RowDetails): Partial<Bird> {
  if (!status || status === 'inFlock') return {};
  if (status === 'ancestorOnly') return { greyed: true, greyedAt, ancestorOnly: true };
  return { greyed: true, greyedAt, departureReason: status === 'left' ? undefined : status };
}

/** Reports and omits invalid values. Returns `undefined` if the row does not identify a bird. */
export function parseBirdRow(row: DataRow, context: ParseContext): BirdRow | undefined {
  const currentYear = yearOf(context.today);
  const identity = parseIdentity(row, currentYear, context.defaultYear);
  if (!identity) return undefined;
  const details = parseDetails(row, { currentYear, order: context.dateOrder });
  return {
    source: row,
    fields: {
      ringNumber: identity.ringNumber,
      ringYear: identity.ringYear,
      sex: parseSex(row, context) ?? details.tickedSex ?? identity.sex ?? row.defaults.sex,
      hatchDate: parseHatchDate(row, identity.ringYear, context),
      marked: details.marked,
      youngOverride: details.youngOverride,
      origin: details.origin,
      arrivedOn: details.arrivedOn,
      notes: joinNotes(row, details.noteLines),
      ...getStatusFields(details),
    },
    breedName: parseVarietyName(row, 'breed') ?? row.defaults.breed,
    colourName: parseVarietyName(row, 'colour'),
    father: parseParentReference(row, 'father', currentYear),
    mother: parseParentReference(row, 'mother', currentYear),
  };
}
