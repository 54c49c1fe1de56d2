import type * as en from '../en/spreadsheets';

export const spreadsheets: typeof en.spreadsheets = { title: 'Tabellen' };
