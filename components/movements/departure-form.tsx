import { useWatch } from 'react-hook-form';

import { MoneyFields, useMoneyInput } from '@/components/finances/money-fields';
import { DateField, SegmentedField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { shortRing } from '@/lib/birds/ring';
import { hasRecipient, saveDeparture } from '@/lib/movements/actions';
import { departureFormSchema } from '@/lib/movements/forms';
import { departureReasonSchema, type Bird } from '@/lib/records';

import { ContactField } from './contact-field';

export function DepartureForm({ bird }: { bird: Bird }) {
  const { t, money } = useWording();
  const form = useZodForm(departureFormSchema, {
    reason: bird.departureReason ?? null,
    date: bird.greyedAt ?? null,
    contactId: bird.buyerId ?? null,
    ...useMoneyInput(bird.saleEntryId),
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });
  const isSold = reason === 'sold';
  return (
    <FormSheet
      title={t('movements.departureOf', { ring: shortRing(bird) })}
      form={form}
      save={(values) => saveDeparture(bird.id, values)}
      done={({ price }) =>
        isSold && price
          ? t('movements.incomeBooked', { amount: money(price.amountCents, price.currency) })
          : t('common.saved')
      }
    >
      <SegmentedField
        control={control}
        name="reason"
        label={t('movements.fields.reason')}
        options={departureReasonSchema.options.map((value) => ({
          value,
          label: t(`movements.reasons.${value}`),
        }))}
      />
      <DateField control={control} name="date" label={t('common.date')} />
      {hasRecipient(reason) && (
        <ContactField
          control={control}
          name="contactId"
          label={t(isSold ? 'movements.fields.buyer' : 'movements.fields.recipient')}
        />
      )}
      {isSold && (
        <>
          <MoneyFields control={control} amountLabel={t('movements.fields.price')} />
          <Text variant="muted">{t('movements.saleHint')}</Text>
        </>
      )}
    </FormSheet>
  );
}
