import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField, SelectField, StepperField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useFollowing } from '@/components/form/use-following';
import { useZodForm } from '@/components/form/use-zod-form';
import { pairOptions } from '@/components/pairs/pair-options';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { deleteBrood, saveBrood } from '@/lib/breeding/broods';
import { broodFormSchema } from '@/lib/breeding/forms';
import { expectedHatchFor } from '@/lib/breeding/nest';
import { MAX_EGGS, type Brood } from '@/lib/records';

interface BroodFormProps {
  /** The brood to edit, or what a new one starts with. */
  brood?: Partial<Brood>;
  onDeleted?(): void;
}

export function BroodForm({ brood = {}, onDeleted }: BroodFormProps) {
  const wording = useWording();
  const { t, day } = wording;
  const today = useToday();
  const {
    id,
    pairId,
    layDate = today,
    eggs = 2,
    hatched = 0,
    hatchedOn = null,
    weanedOn = null,
    notes = '',
  } = brood;
  const pairs = pairOptions(useLoft(), wording, pairId);
  const form = useZodForm(broodFormSchema, {
    pairId: pairId ?? (pairs.length === 1 ? pairs[0]?.value : undefined),
    expectedHatch: brood.expectedHatch ?? expectedHatchFor(layDate),
    layDate,
    eggs,
    hatched,
    hatchedOn,
    weanedOn,
    notes,
  });
  const { control } = form;
  useFollowing(form, 'layDate', 'expectedHatch', expectedHatchFor);
  const [chicks, expected] = useWatch({ control, name: ['hatched', 'expectedHatch'] });

  return (
    <FormSheet
      title={t(id ? 'broods.edit' : 'broods.new')}
      form={form}
      save={(values) => saveBrood(id, values)}
      remove={id ? { action: deleteBrood(id), onRemoved: onDeleted } : undefined}
    >
      <SelectField
        control={control}
        name="pairId"
        label={t('pairs.one')}
        options={pairs}
        hint={pairs.length ? undefined : t('broods.needsPair')}
      />
      <DateField control={control} name="layDate" label={t('broods.layDate')} />
      <DateField
        control={control}
        name="expectedHatch"
        label={t('broods.expectedHatch')}
        hint={day(expected, 'weekday')}
      />
      <View className="flex-row flex-wrap gap-3">
        <StepperField
          control={control}
          name="eggs"
          label={t('broods.eggs')}
          min={1}
          max={MAX_EGGS}
          className="grow basis-scaled-128"
        />
        <StepperField
          control={control}
          name="hatched"
          label={t('broods.hatched')}
          min={0}
          max={MAX_EGGS}
          className="grow basis-scaled-128"
        />
      </View>
      {Boolean(chicks) && (
        <DateField
          control={control}
          name="hatchedOn"
          label={t('broods.hatchedOn')}
          hint={t('broods.hatchedOnHint')}
          optional
        />
      )}
      {weanedOn && <DateField control={control} name="weanedOn" label={t('broods.weanedOn')} optional />}
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}
