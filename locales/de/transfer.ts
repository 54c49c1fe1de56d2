import type * as en from '../en/transfer';

export const transfer: typeof en.transfer = { title: 'Export und Sicherung' };
