import { noop } from 'es-toolkit';
import { View } from 'react-native';

import { DateField, SegmentedField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { FormColourHint } from '@/components/genetics/form-colour-hint';
import { openSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { deleteBird, saveBird } from '@/lib/birds/actions';
import { birdFormSchema, typedBird, type BirdFormValues } from '@/lib/birds/form';
import { nextFreeRing } from '@/lib/birds/ring';
import { PARENT_ROLES } from '@/lib/birds/rules';
import type { Action } from '@/lib/loft/action';
import type { Bird } from '@/lib/records';
import { lastVarietySetting } from '@/lib/settings';
import { yearOf } from '@/lib/time/day';

import { BirdField } from './bird-picker';
import { sexOptions } from './sex-symbol';
import { VarietyField } from './variety-field';

interface BirdFormProps {
  /** The bird to edit, or what a new one starts with. */
  bird?: Partial<Bird>;
  title?: string;
  save?(values: BirdFormValues): Action;
  /** What "Save and add next" starts with, in place of the next ring of the run. */
  following?(values: BirdFormValues): Partial<Bird>;
  onSaved?(id: string | undefined): void;
  onDeleted?(): void;
}

const ANCESTOR_FLAGS = { ancestorOnly: true, greyed: true };

export function BirdForm({ bird = {}, title, save, following, onSaved, onDeleted }: BirdFormProps) {
  const wording = useWording();
  const { t } = wording;
  const { device } = useApp();
  const loft = useLoft();
  const ringYear = yearOf(useToday());
  const { id, ancestorOnly } = bird;
  const form = useZodForm(
    birdFormSchema,
    typedBird(id ? bird : { ringYear, ...device.get(lastVarietySetting), ...bird }),
  );
  const { control } = form;

  const nextOfRun = ({ sex, notes, ...values }: BirdFormValues) => ({
    ...values,
    ringNumber: nextFreeRing(loft, values),
  });

  const addAncestor = (start: Partial<Bird>) =>
    openSheet<string>((close) => (
      <AncestorForm
        defaults={{ ...start, breedId: form.getValues('breedId') ?? undefined }}
        onSaved={close}
      />
    ));

  return (
    <FormSheet
      title={title ?? t(id ? 'birds.edit' : 'birds.new')}
      form={form}
      save={save ?? ((values) => saveBird(id, values))}
      done={({ ringNumber: ring }) => t('birds.done.saved', { ring })}
      onSaved={({ records }, { breedId, colourId }) => {
        if (!id && !ancestorOnly) device.set(lastVarietySetting, { breedId, colourId }).catch(noop);
        onSaved?.(records[0]?.id);
      }}
      next={id || ancestorOnly ? undefined : (values) => typedBird((following ?? nextOfRun)(values))}
      remove={
        id
          ? {
              action: deleteBird(id),
              done: t('birds.done.deleted', { ring: bird.ringNumber }),
              onRemoved: onDeleted,
            }
          : undefined
      }
    >
      {ancestorOnly && <Text variant="muted">{t('birds.ancestorHint')}</Text>}
      <View className="flex-row flex-wrap gap-3">
        <TextField
          control={control}
          name="ringNumber"
          label={t('birds.fields.ringNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          className="max-w-full grow-[4] basis-scaled-168"
        />
        <TextField
          control={control}
          name="ringYear"
          label={t('birds.fields.ringYear')}
          inputMode="numeric"
          className="grow basis-scaled-88"
        />
      </View>
      <VarietyField control={control} name="breedId" type="breed" />
      <VarietyField control={control} name="colourId" type="colourVariety" />
      {(id || !ancestorOnly || !bird.sex) && (
        <SegmentedField
          control={control}
          name="sex"
          label={t('birds.fields.sex')}
          options={sexOptions(wording)}
        />
      )}
      <FormColourHint form={form} birdId={id} />
      <DateField control={control} name="hatchDate" label={t('birds.fields.hatchDate')} optional />
      {PARENT_ROLES.map(({ field, sex }) => (
        <BirdField
          key={field}
          control={control}
          name={field}
          label={t(`birds.fields.${field}`)}
          optional
          where={(parent) => parent.sex === sex && parent.id !== id}
          add={{ label: t('birds.addAncestor'), create: (ringNumber) => addAncestor({ ringNumber, sex }) }}
        />
      ))}
      {!ancestorOnly && (
        <SegmentedField
          control={control}
          name="youngOverride"
          label={t('birds.fields.countsAs')}
          options={[
            { value: null, label: t('birds.byAge') },
            { value: true, label: t('birds.youngster') },
            { value: false, label: t('birds.adult') },
          ]}
        />
      )}
      <TextField control={control} name="origin" label={t('birds.fields.origin')} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}

export function AncestorForm({
  defaults,
  onSaved,
}: { defaults?: Partial<Bird> } & Pick<BirdFormProps, 'onSaved'>) {
  const { t } = useWording();
  return (
    <BirdForm
      title={t('birds.newAncestor')}
      bird={{ ...defaults, ...ANCESTOR_FLAGS, ringYear: undefined, colourId: undefined }}
      save={(values) => saveBird(undefined, { ...values, ...ANCESTOR_FLAGS })}
      onSaved={onSaved}
    />
  );
}
