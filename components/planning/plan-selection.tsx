import { View } from 'react-native';

import { pickBirds } from '@/components/birds/bird-multi-picker';
import { SexSymbol } from '@/components/birds/sex-symbol';
import { PickerButton } from '@/components/ui/field';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { MATES } from '@/lib/breeding/rules';
import { createBreederFilter, type BreederSex } from '@/lib/planning/pairing';
import { resolveSelection } from '@/lib/planning/season-plan';

import { usePlanDraft } from './use-season-plan';

/** Chooses the cocks and the hens of the plan. */
export function PlanSelection() {
  const { t } = useWording();
  const loft = useLoft();
  const { draft, saveDraft } = usePlanDraft();
  const selection = resolveSelection(loft, draft);

  async function selectBirds(sex: BreederSex) {
    const ids = await pickBirds({
      title: t(`planning.birds.${sex}`),
      where: createBreederFilter(loft, sex, draft.startedOn),
      selectedIds: selection[sex].map(({ id }) => id),
      emptyText: t(`pairs.noneToPick.${sex}`),
    });
    if (ids) await saveDraft({ ...draft, selectedIds: { ...draft.selectedIds, [sex]: ids } });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {MATES.map(({ sex }) => (
        <View key={sex} className="max-w-full grow basis-scaled-168">
          <PickerButton
            label={t(`planning.birds.${sex}`)}
            text={t(`mates.count.${sex}`, { count: selection[sex].length })}
            leading={<SexSymbol sex={sex} />}
            onPress={() => selectBirds(sex)}
          />
        </View>
      ))}
    </View>
  );
}
