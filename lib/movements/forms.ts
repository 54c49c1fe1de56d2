import { z } from 'zod';

import { parseAmount, validateAmount, type MoneyInput } from '@/lib/finances/amount';
import { contactSchema, departureReasonSchema, type FinanceEntry } from '@/lib/records';
import { currency, day, id } from '@/lib/records/fields';
import { clearable } from '@/lib/text/typed';

export type Price = Pick<FinanceEntry, 'amountCents' | 'currency'>;

const movementShape = { contactId: clearable(id), amount: z.string().trim(), currency };

function validatePrice(input: MoneyInput, context: z.RefinementCtx) {
  if (input.amount !== '') validateAmount(input, context);
}

function parsePrice(input: MoneyInput): Price | undefined {
  const { cents } = parseAmount(input);
  return cents === undefined ? undefined : { amountCents: cents, currency: input.currency };
}

/** `date` is optional, since an imported bird may have left on an unknown day. */
export const departureFormSchema = z
  .object({ ...movementShape, reason: clearable(departureReasonSchema), date: clearable(day) })
  .superRefine((input, context) => {
    if (input.reason === 'sold') validatePrice(input, context);
  })
  .transform(({ reason, date, contactId, ...money }) => ({
    reason,
    date,
    contactId,
    price: parsePrice(money),
  }));

export const arrivalFormSchema = z
  .object({ ...movementShape, date: day })
  .superRefine(validatePrice)
  .transform(({ date, contactId, ...money }) => ({ date, contactId, price: parsePrice(money) }));

export const contactFormSchema = contactSchema.pick({ name: true, address: true, phone: true });
