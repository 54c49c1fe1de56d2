import type * as en from '../en/planning';

export const planning: typeof en.planning = { title: 'Zuchtjahr planen' };
