import { MoneyFields, useMoneyInput } from '@/components/finances/money-fields';
import { DateField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { shortRing } from '@/lib/birds/ring';
import { deleteArrival, hasArrival, saveArrival } from '@/lib/movements/actions';
import { arrivalFormSchema } from '@/lib/movements/forms';
import type { Bird } from '@/lib/records';

import { ContactField } from './contact-field';

export function ArrivalForm({ bird }: { bird: Bird }) {
  const { t, money } = useWording();
  const today = useToday();
  const form = useZodForm(arrivalFormSchema, {
    date: bird.arrivedOn ?? today,
    contactId: bird.sellerId ?? null,
    ...useMoneyInput(bird.purchaseEntryId),
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('movements.arrivalOf', { ring: shortRing(bird) })}
      form={form}
      save={(values) => saveArrival(bird.id, values)}
      done={({ price }) =>
        price
          ? t('movements.expenseBooked', { amount: money(price.amountCents, price.currency) })
          : t('common.saved')
      }
      remove={hasArrival(bird) ? { action: deleteArrival(bird.id) } : undefined}
    >
      <DateField control={control} name="date" label={t('common.date')} />
      <ContactField control={control} name="contactId" label={t('movements.fields.seller')} />
      <MoneyFields control={control} amountLabel={t('movements.fields.price')} />
      <Text variant="muted">{t('movements.purchaseHint')}</Text>
    </FormSheet>
  );
}
