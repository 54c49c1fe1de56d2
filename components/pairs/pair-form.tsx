import { useWatch } from 'react-hook-form';

import { BirdField } from '@/components/birds/bird-picker';
import { useEdit } from '@/components/editing/use-edit';
import { DateField, SelectField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useFollowing } from '@/components/form/use-following';
import { useZodForm } from '@/components/form/use-zod-form';
import { PairOutlook } from '@/components/planning/pair-outlook';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { createPairingAgeTest } from '@/lib/birds/age';
import { boxesInOrder, occupantsOf } from '@/lib/breeding/boxes';
import { pairFormSchema } from '@/lib/breeding/forms';
import { matesOf } from '@/lib/breeding/labels';
import { deletePair, savePair } from '@/lib/breeding/pairs';
import { MATES } from '@/lib/breeding/rules';
import { saveRecord } from '@/lib/loft/action';
import type { Pair } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

interface PairFormProps {
  /** The pair to edit, or what a new one starts with. */
  pair?: Partial<Pair>;
  onDeleted?(): void;
}

export function PairForm({ pair = {}, onDeleted }: PairFormProps) {
  const wording = useWording();
  const { t } = wording;
  const { commit } = useEdit();
  const loft = useLoft();
  const today = useToday();
  const { id, cockId, henId, nestBoxId = null, startedOn = today, season = yearOf(today) } = pair;
  const form = useZodForm(pairFormSchema, { cockId, henId, nestBoxId, startedOn, season: String(season) });
  const { control } = form;
  useFollowing(form, 'startedOn', 'season', (day) => String(yearOf(day)));
  const [cock, hen] = useWatch({ control, name: ['cockId', 'henId'] }).map((birdId) =>
    loft.get('bird', birdId),
  );
  const isOldEnough = createPairingAgeTest(loft, today);

  const boxes = boxesInOrder(loft).map((box) => {
    const occupants = occupantsOf(loft, box.id);
    return {
      value: box.id,
      label: box.code,
      detail: occupants ? matesOf(loft, occupants, wording) : t('boxes.free'),
    };
  });
  async function addBox(code: string) {
    const added = (await commit(saveRecord('nestBox', undefined, { code })))?.records[0];
    return added && { value: added.id, label: code };
  }

  return (
    <FormSheet
      title={t(id ? 'pairs.edit' : 'pairs.new')}
      form={form}
      save={(values) => savePair(id, values)}
      remove={id ? { action: deletePair(id), onRemoved: onDeleted } : undefined}
    >
      {MATES.map(({ field, sex }) => (
        <BirdField
          key={field}
          control={control}
          name={field}
          label={t(`sex.${sex}`)}
          where={(bird) => !bird.greyed && bird.sex === sex && isOldEnough(bird)}
          emptyText={t(`pairs.noneToPick.${sex}`)}
        />
      ))}

      <SelectField
        control={control}
        name="nestBoxId"
        label={t('boxes.one')}
        options={boxes}
        onAdd={addBox}
        optional
      />
      {cock && hen && <PairOutlook cock={cock} hen={hen} />}
      <DateField control={control} name="startedOn" label={t('pairs.startedOn')} />
      <TextField control={control} name="season" label={t('pairs.season')} inputMode="numeric" />
    </FormSheet>
  );
}
