import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';
import type { OnProgress } from '@/lib/time/slices';
import type { Content } from '@/lib/transfer/files';

import { defineBirdsSheet } from './birds-sheet';
import {
  defineBroodsSheet,
  defineFinancesSheet,
  defineHealthSheet,
  definePairsSheet,
  defineShowsSheet,
} from './record-sheets';
import { writeXlsx } from './write-xlsx';

export { XLSX_MIME_TYPE } from './xlsx-parts';

const SHEET_DEFINITIONS = [
  defineBirdsSheet,
  definePairsSheet,
  defineBroodsSheet,
  defineShowsSheet,
  defineHealthSheet,
  defineFinancesSheet,
];

/** The loft as an Excel workbook in the language of `wording`. */
export function exportWorkbook(loft: Loft, wording: Wording, onProgress?: OnProgress): Content {
  const sheets = SHEET_DEFINITIONS.map((defineSheet) => defineSheet(loft, wording));
  return (write) => writeXlsx(sheets, write, onProgress);
}
