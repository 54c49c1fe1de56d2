import type * as en from '../../en/guide/reports';

export const reportsPages: typeof en.reportsPages = {};
