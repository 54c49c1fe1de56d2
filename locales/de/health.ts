import type * as en from '../en/health';

export const health: typeof en.health = { title: 'Gesundheit' };
