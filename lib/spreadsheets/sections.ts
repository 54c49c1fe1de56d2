import type { Sex } from '@/lib/records';

import { toKeyword } from './keywords';
import { parseSexText } from './values/sex';
import { parseStatus, type Status } from './values/status';
import { findBuiltInBreed } from './varieties';

/** What a sheet's name or a heading between rows says about the birds under it. A row's own values win. */
export interface Defaults {
  year?: number;
  sex?: Sex;
  breed?: string;
  status?: Status;
}

const YEAR = /\b(19|20)\d\d\b/;
/** `Bestand 2024` is absent on purpose: a flock list holds birds of many years. */
const YEAR_LABEL =
  /^(jahrgang|jg|jahr|zucht|zuchtjahr|saison|nachzucht|jungtiere|jungtauben|year|season|ringyear|bred|young|youngbirds|youngsters)?$/;

/** Reads `Jahrgang 2023`, `Täubinnen`, `Lahore` or `Verkauft`. Returns `undefined` for other text. */
export function parseDefaults(text: string): Defaults | undefined {
  const year = YEAR.exec(text)?.[0];
  const label = text.replace(YEAR, '').replace(/:$/, '').trim();
  if (year && YEAR_LABEL.test(toKeyword(label))) return { year: Number(year) };
  // One letter, as in a sheet named C, is too little evidence.
  const sex = /^[a-z]{1,2}$/i.test(label) ? undefined : parseSexText(label);
  if (sex === 'cock' || sex === 'hen') return { sex };
  const status = parseStatus(label);
  if (status && status !== 'inFlock') return { status };
  const breed = label.replace(/^(rasse|breed):? +/i, '');
  return findBuiltInBreed(breed) ? { breed } : undefined;
}

/** Sections nest: a new year ends the earlier year and every section that began inside it. */
export function enterSection(openSections: readonly Defaults[], section: Defaults): Defaults[] {
  const siblingIndex = openSections.findIndex((open) => Object.keys(section).some((key) => key in open));
  return [...(siblingIndex < 0 ? openSections : openSections.slice(0, siblingIndex)), section];
}
