import { VarietyField } from '@/components/birds/variety-field';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { ringStockFormSchema } from '@/lib/breeding/forms';
import { deleteRecord, saveRecord } from '@/lib/loft/action';
import type { RingStock } from '@/lib/records';
import { message } from '@/lib/text/message';
import { yearOf } from '@/lib/time/day';

export function RingStockForm({ stock }: { stock?: RingStock }) {
  const { t } = useWording();
  const thisYear = yearOf(useToday());
  const form = useZodForm(ringStockFormSchema, {
    year: String(stock?.year ?? thisYear),
    firstRing: stock?.firstRing ?? '',
    lastNumber: String(stock?.lastNumber ?? ''),
    breedId: stock?.breedId ?? null,
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(stock ? 'rings.edit' : 'rings.add')}
      form={form}
      save={(values) => saveRecord('ringStock', stock?.id, values)}
      remove={stock && { action: deleteRecord('ringStock', stock.id, message('rings.delete')) }}
    >
      <TextField
        control={control}
        name="firstRing"
        label={t('rings.first')}
        hint={t('common.example', { example: `D 9 ${thisYear % 100} KL 101` })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="lastNumber"
        label={t('rings.last')}
        hint={t('common.example', { example: '160' })}
        inputMode="numeric"
      />
      <TextField control={control} name="year" label={t('birds.fields.ringYear')} inputMode="numeric" />
      <VarietyField control={control} name="breedId" type="breed" />
      <Text variant="muted">{t('rings.breedHint')}</Text>
    </FormSheet>
  );
}
