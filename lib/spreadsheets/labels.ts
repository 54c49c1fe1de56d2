import type { Wording } from '@/lib/text/wording';

import type { Column } from './columns';
import type { RowLocation } from './problem';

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
