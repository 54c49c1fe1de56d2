import type { Sex } from '@/lib/records';
import { MAX_LINE } from '@/lib/records/fields';
import type { Day } from '@/lib/time/day';

import type { Column } from './columns';
import type { DataRow } from './data-rows';
import { indexKeywords, toKeyword } from './keywords';
import { splitParents } from './row-identity';
import type { Cell } from './sheet';
import { parseDate, type DateContext } from './values/date';
import { parseSexText } from './values/sex';
import {
  parseBoolean,
  parseLeadingStatus,
  parseStatus,
  PIGEON_PLANNER_STATUSES,
  type Status,
} from './values/status';

/** The values of the columns whose text goes into the notes when it cannot be interpreted completely. */
export interface RowDetails {
  tickedSex?: Sex;
  status?: Status;
  greyedAt?: Day;
  arrivedOn?: Day;
  marked?: boolean;
  youngOverride?: boolean;
  origin?: string;
  noteLines: string[];
}

const AGE_CLASSES = indexKeywords({
  young: 'youngster, young, Jungtier, jung',
  adult: 'adult, old, Alttier, alt',
});

/** Where columns disagree, the more specific status wins. */
const STATUS_RANKS: Record<Status, number> = {
  inFlock: 0,
  left: 1,
  sold: 2,
  givenAway: 2,
  died: 2,
  lost: 2,
  ancestorOnly: 3,
};

function mergeStatus(details: RowDetails, status: Status | undefined): void {
  if (status && (!details.status || STATUS_RANKS[status] > STATUS_RANKS[details.status]))
    details.status = status;
}

/** A column such as `Sold` or `Abgang` holds a tick, a date, a reason or free text. */
function applyDeparture(details: RowDetails, cell: Cell, heading: string, dates: DateContext): boolean {
  const isTicked = parseBoolean(cell.text);
  if (isTicked === false) return true;
  if (/^(not|nicht|noch|to be|for|zu|zum|soll|evtl)\b/i.test(cell.text)) return false;
  const day = parseDate(cell, dates);
  details.greyedAt ??= day;
  mergeStatus(details, parseLeadingStatus(cell.text) ?? parseLeadingStatus(heading) ?? 'left');
  return Boolean(isTicked ?? day ?? parseStatus(cell.text));
}

/** Returns whether nothing of the cell is left over for the notes. */
function applyCell(
  details: RowDetails,
  cell: Cell,
  column: Column,
  row: DataRow,
  dates: DateContext,
): boolean {
  const { text } = cell;
  switch (column.field) {
    case 'status': {
      const codedStatus = row.dialect === 'pigeonPlanner' ? PIGEON_PLANNER_STATUSES[Number(text)] : undefined;
      mergeStatus(details, codedStatus ?? parseLeadingStatus(text));
      return Boolean(codedStatus ?? parseStatus(text));
    }
    case 'departure':
      return applyDeparture(details, cell, column.heading, dates);
    case 'inFlock':
      mergeStatus(details, parseBoolean(text) === false ? 'left' : parseLeadingStatus(text));
      return (parseBoolean(text) ?? parseStatus(text)) !== undefined;
    case 'visible':
      if (parseBoolean(text) === false) mergeStatus(details, 'ancestorOnly');
      return parseBoolean(text) !== undefined;
    case 'sexTick': {
      const sex = parseBoolean(text) ? parseSexText(column.heading) : undefined;
      details.tickedSex ??= sex;
      return parseBoolean(text) === false || (sex !== undefined && sex === details.tickedSex);
    }
    case 'marked':
      details.marked = parseBoolean(text);
      return details.marked !== undefined;
    case 'ageClass': {
      const ageClass = AGE_CLASSES.get(toKeyword(text));
      details.youngOverride = ageClass && ageClass === 'young';
      return ageClass !== undefined;
    }
    case 'arrivedOn':
      details.arrivedOn = parseDate(cell, dates);
      return details.arrivedOn !== undefined;
    case 'origin':
      details.origin = text.length <= MAX_LINE ? text : undefined;
      return details.origin !== undefined;
    case 'notes':
      details.noteLines.push(text);
      return true;
    case 'parents':
      return splitParents(text) !== undefined;
    case 'name':
    case 'labelledNote':
      return false;
    default:
      return true;
  }
}

export function parseDetails(row: DataRow, dates: DateContext): RowDetails {
  const details: RowDetails = { noteLines: [] };
  const labelledLines: string[] = [];
  for (const column of row.columns) {
    const cell = row.cells[column.index];
    if (!cell?.text || applyCell(details, cell, column, row, dates)) continue;
    // Excel's default date format is displayed in US order here, but in the user's order by Excel.
    const text = cell.day && /^\d+\/\d+\/\d+$/.test(cell.text) ? cell.day : cell.text;
    labelledLines.push(column.heading ? `${column.heading.replace(/:$/, '')}: ${text}` : text);
  }
  details.noteLines.push(...labelledLines);
  details.status ??= row.defaults.status;
  return details;
}
