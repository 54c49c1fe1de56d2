import type { Sex } from '@/lib/records';

import type { Cell } from '../sheet';
import { parseSexText } from './sex';

const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const MONTH = '(Jan|Feb|Mar|Mär|Mrz|Apr|May|Mai|Jun|Jul|Aug|Sep|Oct|Okt|Nov|Dec|Dez)';
const SHORT_DATE = new RegExp(`^(\\d{1,2}(-|\\. ?)${MONTH}|${MONTH}[- ]\\d\\d)$`);
/** A date format such as `d-m` still displays what the user typed. */
const TWO_NUMBERS = /^\d+[-/]\d+$/;
/** A number format displays 1234 as `1,234` or `1234.00`. */
const FORMATTED_INTEGER = /^[1-9][\d,]*(\.0+)?$/;
const NO_RING = /^(ohne( ring)?|kein ring|unberingt|no (ring|band)|unringed|unbanded|unrung)$/i;
const SEX_AFFIX = /^(1[,.]0|0[,.]1) +|^([♂♀]) *| *([♂♀])$/;

/** Whether Excel has replaced the typed ring with a date or a rounded number, which cannot be reversed. */
export function isConvertedRing({ text, day }: Cell): boolean {
  return day ? !TWO_NUMBERS.test(text) : SCIENTIFIC_NUMBER.test(text) || SHORT_DATE.test(text);
}

/** Removes what users and programs add to a ring: `="0047"`, `'0047`, `47.0` and `1,0 AB 123`. */
export function parseRing({ text, number }: Cell): { ring: string; sex?: Sex } {
  if (NO_RING.test(text)) return { ring: '' };
  if (Number.isInteger(number) && FORMATTED_INTEGER.test(text)) return { ring: String(number) };
  const unwrapped = text
    .toUpperCase()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d+$)/, '')
    .replace(/^(\d+)\.0$/, '$1')
    .replace(/\s+/g, ' ');
  const affix = SEX_AFFIX.exec(unwrapped)?.[0];
  return affix
    ? { ring: unwrapped.replace(SEX_AFFIX, ''), sex: parseSexText(affix.trim()) }
    : { ring: unwrapped };
}
