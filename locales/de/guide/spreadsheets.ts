import type * as en from '../../en/guide/spreadsheets';

export const spreadsheetsPages: typeof en.spreadsheetsPages = {};
