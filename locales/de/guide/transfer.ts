import type * as en from '../../en/guide/transfer';

export const transferPages: typeof en.transferPages = {};
