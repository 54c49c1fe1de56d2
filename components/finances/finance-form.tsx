import { compact, uniq } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { DateField, SelectField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Banner } from '@/components/ui/banner';
import { Segmented } from '@/components/ui/segmented';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { ringWithYear } from '@/lib/birds/ring';
import { deleteFinanceEntry, findBirdsByPriceEntry } from '@/lib/finances/actions';
import { formatCategory, listCategories, normaliseCategory } from '@/lib/finances/categories';
import { financeFormSchema } from '@/lib/finances/form';
import { saveRecord } from '@/lib/loft/action';
import type { FinanceEntry, FinanceType } from '@/lib/records';

import { MoneyFields, useMoneyInput } from './money-fields';

const TYPES = ['expense', 'income'] as const;

interface FinanceFormProps {
  entry?: FinanceEntry;
  onSaved(entry: Pick<FinanceEntry, 'date' | 'currency'>): void;
}

export function FinanceForm({ entry, onSaved }: FinanceFormProps) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const today = useToday();
  const form = useZodForm(financeFormSchema, {
    type: entry?.type ?? 'expense',
    category: normaliseCategory(entry?.category ?? ''),
    ...useMoneyInput(entry?.id),
    date: entry?.date ?? today,
    note: entry?.note ?? '',
  });
  const { control } = form;
  const [type, category] = useWatch({ control, name: ['type', 'category'] });
  const [bird] = findBirdsByPriceEntry(loft, entry?.id);
  const categories = uniq(compact([...listCategories(loft, type), category]));

  function changeType(nextType: FinanceType) {
    if (nextType === type) return;
    form.setValue('type', nextType, { shouldDirty: true });
    if (!listCategories(loft, nextType).includes(category))
      form.setValue('category', '', { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t(entry ? 'finances.edit' : 'finances.new')}
      form={form}
      save={(values) => saveRecord('financeEntry', entry?.id, values)}
      onSaved={(_saved, values) => onSaved(values)}
      next={entry ? undefined : () => ({ ...form.getValues(), category: '', amount: '', note: '' })}
      remove={entry && { action: deleteFinanceEntry(entry.id) }}
    >
      {bird ? (
        <Banner
          text={t(type === 'income' ? 'finances.saleOf' : 'finances.purchaseOf', {
            ring: ringWithYear(bird),
          })}
        />
      ) : (
        <Segmented
          label={t('finances.fields.type')}
          options={TYPES.map((value) => ({ value, label: t(`finances.types.${value}`) }))}
          value={type}
          onChange={changeType}
        />
      )}
      <SelectField
        control={control}
        name="category"
        label={t('finances.fields.category')}
        options={categories.map((value) => ({ value, label: formatCategory(value, wording) }))}
        onAdd={async (name) => ({ value: normaliseCategory(name), label: name })}
      />
      <MoneyFields control={control} amountLabel={t('finances.fields.amount')} />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="note" label={t('finances.fields.note')} />
    </FormSheet>
  );
}
