import type * as en from '../en/sync';

export const sync: typeof en.sync = { title: 'Cloud-Sync' };
