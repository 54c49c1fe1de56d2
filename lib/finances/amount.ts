import type { z } from 'zod';

import { message, type Message } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

export const MAX_AMOUNT_CENTS = 999_999_999;

/** The text of an amount field and the selected currency code. */
export interface MoneyInput {
  amount: string;
  currency: string;
}

type ParsedAmount = { cents: number; error?: undefined } | { cents?: undefined; error: Message };

const CURRENCY_SIGN = /^(?:[€£$]|[A-Z]{3})|(?:[€£$]|[A-Z]{3})$/;
const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP'],
  $: ['USD', 'CAD', 'AUD', 'NZD'],
};
/** The dash of `12,-`, which stands for no cents. */
const ZERO_CENTS_DASH = /([.,])[-–]+$/;
/** Captures the units, the thousands separator, the decimal separator and the cents. */
const AMOUNT = /^-?(\d*|\d{1,3}([.,'’\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^\d{1,3}[.,]\d{3}$/;

/** Accepts a decimal comma or point in either language, such as `12,50`, `1,234.50` or `12,- €`. */
export function parseAmount({ amount, currency }: MoneyInput): ParsedAmount {
  const text = amount.trim().toUpperCase();
  const numberText = text.replace(CURRENCY_SIGN, '').trim().replace(ZERO_CENTS_DASH, '$1');
  const [match = '', units = '', thousandsSeparator, decimalSeparator, decimals = ''] =
    AMOUNT.exec(numberText) ?? [];
  if (!/\d/.test(match) || (thousandsSeparator && thousandsSeparator === decimalSeparator)) {
    return { error: message('finances.errors.amount') };
  }
  if (THOUSANDS_OR_DECIMALS.test(numberText)) return { error: message('finances.errors.ambiguousAmount') };

  const sign = CURRENCY_SIGN.exec(text)?.[0];
  if (sign && !(CURRENCIES_BY_SIGN[sign] ?? [sign]).includes(currency)) {
    return { error: message('finances.errors.otherCurrency', { currency }) };
  }
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (cents === 0 || numberText.startsWith('-')) return { error: message('finances.errors.notPositive') };
  return cents > MAX_AMOUNT_CENTS ? { error: message('finances.errors.tooLarge') } : { cents };
}

/** A zod refinement that reports the error of `parseAmount` on the `amount` field. */
export function validateAmount(input: MoneyInput, context: z.RefinementCtx): void {
  const { error } = parseAmount(input);
  if (error) context.addIssue({ code: 'custom', path: ['amount'], params: { reason: error } });
}

/** The inverse of `parseAmount`, without thousands separators. Empty if `cents` is undefined. */
export function formatAmountInput(cents: number | undefined, { language }: Wording): string {
  if (cents === undefined) return '';
  return (cents / 100).toFixed(2).replace('.', language === 'de' ? ',' : '.');
}
