import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { pickBirds } from '@/components/birds/bird-multi-picker';
import { useBound, type BoundProps } from '@/components/form/fields';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field, PickerButton } from '@/components/ui/field';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { youngTest } from '@/lib/birds/age';
import { flockOf } from '@/lib/birds/flock';
import { formatBirdSelection } from '@/lib/health/labels';

/** Selects several birds: the flock, its youngsters or its adults with one tap, or any others in a picker. */
export function BirdsField<Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed>) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const isYoung = youngTest(loft, useToday());
  const { value: birdIds = [], change, invalid, frame } = useBound<string[], Values, Parsed>(props);
  const selectedIds = new Set(birdIds);
  const flock = flockOf(loft);
  const ageGroups = [
    { label: t('birds.groups.young'), birds: flock.filter(isYoung) },
    { label: t('birds.groups.adult'), birds: flock.filter((bird) => !isYoung(bird)) },
  ];
  const presets = [
    { label: t('health.wholeFlock'), birds: flock },
    ...ageGroups.filter(({ birds }) => birds.length < flock.length),
  ].filter(({ birds }) => birds.length > 0);

  async function openPicker() {
    const pickedIds = await pickBirds({
      title: props.label,
      selectedIds: birdIds,
      initialShowGreyed: birdIds.some((id) => loft.get('bird', id)?.greyed),
    });
    if (pickedIds) change(pickedIds);
  }

  return (
    <View className="gap-2">
      <Field {...frame}>
        <PickerButton
          label={props.label}
          text={birdIds[0] && formatBirdSelection(loft, birdIds[0], birdIds.length, wording)}
          invalid={invalid}
          onPress={openPicker}
        />
      </Field>
      <ChipRow>
        {presets.map(({ label, birds }) => {
          const isSelected =
            birds.length === selectedIds.size && birds.every(({ id }) => selectedIds.has(id));
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              on={isSelected}
              onPress={() => change(isSelected ? [] : birds.map(({ id }) => id))}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
