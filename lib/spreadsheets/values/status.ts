import type { DepartureReason } from '@/lib/records';

import { indexKeywords, splitWords, toKeyword } from '../keywords';

/** `left` has no known reason. */
export type Status = 'inFlock' | 'left' | 'ancestorOnly' | DepartureReason;

const STATUSES_BY_KEYWORD = indexKeywords<Status>({
  inFlock: 'in the flock, in flock, active, alive, present, im Bestand, Bestand, aktiv, vorhanden, lebt',
  left: 'left, left the flock, gone, inactive, departed, departures, greyed, Abgang, Abgänge, inaktiv, weg',
  ancestorOnly: 'ancestor only, ancestor, ancestors, nur Ahne, Ahne, Ahnen',
  sold: 'sold, verkauft, verk',
  givenAway: 'given away, gifted, abgegeben, verschenkt',
  died: 'died, dead, deceased, culled, date deceased, date of death, verendet, tot, gestorben, verstorben, eingegangen, geschlachtet, ausgemerzt, Todesdatum',
  lost: 'lost, missing, entflogen, verflogen, verloren, vermisst',
});

const BOOLEANS_BY_KEYWORD = indexKeywords({
  true: 'yes, y, true, x, 1, 1.0, ja, j, wahr',
  false: 'no, n, false, 0, 0.0, nein, falsch',
});

/** Codes 4 to 6 are breeder, on loan and widow. */
export const PIGEON_PLANNER_STATUSES: readonly Status[] = [
  'died',
  'inFlock',
  'sold',
  'lost',
  'inFlock',
  'inFlock',
  'inFlock',
];

export const parseStatus = (text: string): Status | undefined =>
  text === '†' ? 'died' : STATUSES_BY_KEYWORD.get(toKeyword(text));

/** Reads `verkauft an Meier` and `2023 sold`, but not `to be sold` or `nicht verkauft`. */
export function parseLeadingStatus(text: string): Status | undefined {
  if (text.startsWith('†')) return 'died';
  const [first = '', second = ''] = splitWords(text).filter((word) => !/^\d/.test(word));
  return parseStatus(text) ?? parseStatus(first + second) ?? parseStatus(first);
}

export function parseBoolean(text: string): boolean | undefined {
  const value = /^[✓✔☑★*+]/.test(text) ? 'true' : BOOLEANS_BY_KEYWORD.get(toKeyword(text));
  return value && value === 'true';
}
