import { uniq } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/field-row';
import { DateField, SegmentedField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Banner } from '@/components/ui/banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { deleteHealthEntries, saveHealthEntries } from '@/lib/health/actions';
import { healthFormSchema } from '@/lib/health/form';
import { listGroupEntries, listRecentProducts, type HealthDetails } from '@/lib/health/groups';
import { healthKindSchema, type HealthEntry, type HealthKind } from '@/lib/records';

import { BirdsField } from './birds-field';

interface HealthFormProps {
  /** The entries to edit, all of one group. */
  entries?: readonly HealthEntry[];
  /** Restricts the form to this bird. */
  birdId?: string;
  onSaved?(details: HealthDetails): void;
  onDeleted?(): void;
}

export function HealthForm({ entries = [], birdId, onSaved, onDeleted }: HealthFormProps) {
  const { t } = useWording();
  const loft = useLoft();
  const today = useToday();
  const [entry] = entries;
  const entryIds = entries.map(({ id }) => id);
  const form = useZodForm(healthFormSchema, {
    birdIds: birdId ? [birdId] : uniq(entries.map((edited) => edited.birdId)),
    kind: entry?.kind ?? 'vaccination',
    date: entry?.date ?? today,
    product: entry?.product ?? '',
    dose: entry?.dose ?? '',
    batch: entry?.batch ?? '',
    notes: entry?.notes ?? '',
  });
  const { control } = form;
  const [kind, product, dose, batch] = useWatch({ control, name: ['kind', 'product', 'dose', 'batch'] });
  const groupSize = entry ? listGroupEntries(loft, entry).length : 0;
  // A field that does not apply to `kind` stays visible while it has text, which is saved.
  const showProduct = kind !== 'observation' || Boolean(product || dose || entry?.product);
  const showBatch = kind === 'vaccination' || Boolean(batch || entry?.batch);

  function applyProduct(recent: HealthEntry) {
    form.setValue('product', recent.product, { shouldDirty: true });
    form.setValue('dose', recent.dose, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t(entry ? 'health.edit' : 'health.new')}
      form={form}
      save={({ birdIds, ...details }) => saveHealthEntries(entryIds, birdIds, details)}
      onSaved={(_saved, details) => onSaved?.(details)}
      remove={entry && { action: deleteHealthEntries(entryIds), onRemoved: onDeleted }}
    >
      {birdId === undefined && (
        <BirdsField control={control} name="birdIds" label={t('health.fields.birds')} />
      )}
      {birdId !== undefined && groupSize > 1 && (
        <Banner text={t('health.onlyThisBird', { count: groupSize })} />
      )}
      <SegmentedField
        control={control}
        name="kind"
        label={t('health.fields.kind')}
        options={healthKindSchema.options.map((value) => ({ value, label: t(`health.kinds.${value}`) }))}
      />
      <DateField control={control} name="date" label={t('common.date')} />
      {showProduct && (
        <>
          <TextField
            control={control}
            name="product"
            label={t('health.fields.product')}
            autoCorrect={false}
          />
          <RecentProducts kind={kind} selectedProduct={product} onSelect={applyProduct} />
        </>
      )}
      <FieldRow>
        {showProduct && (
          <TextField control={control} name="dose" label={t('health.fields.dose')} autoCapitalize="none" />
        )}
        {showBatch && (
          <TextField
            control={control}
            name="batch"
            label={t('health.fields.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FieldRow>
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}

interface RecentProductsProps {
  kind: HealthKind;
  selectedProduct: string | undefined;
  onSelect(entry: HealthEntry): void;
}

function RecentProducts({ kind, selectedProduct, onSelect }: RecentProductsProps) {
  const entries = listRecentProducts(useLoft(), kind);
  if (entries.length === 0) return null;
  return (
    <ChipRow>
      {entries.map((entry) => (
        <Chip
          key={entry.product}
          role="checkbox"
          label={entry.product}
          on={entry.product === selectedProduct}
          onPress={() => onSelect(entry)}
        />
      ))}
    </ChipRow>
  );
}
