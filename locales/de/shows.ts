import type * as en from '../en/shows';

export const shows: typeof en.shows = { title: 'Schauen' };
