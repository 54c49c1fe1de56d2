import { z } from 'zod';

import { financeEntrySchema } from '@/lib/records';

import { parseAmount, validateAmount } from './amount';

export const financeFormSchema = financeEntrySchema
  .pick({ type: true, date: true, category: true, currency: true, note: true })
  .extend({ amount: z.string() })
  .superRefine(validateAmount)
  .transform(({ amount, ...fields }) => ({
    ...fields,
    amountCents: parseAmount({ amount, currency: fields.currency }).cents ?? z.NEVER,
  }));
