import { delay } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { pickOption } from '@/components/ui/option-sheet';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { forbidCouple, getCoupleIds, pinCouple, removeConstraint, setBox } from '@/lib/planning/draft';
import { listAvailableBoxes } from '@/lib/planning/nest-boxes';
import { findActivePair, formatCouple } from '@/lib/planning/pairing';
import type { PlannedPair, SeasonPlan } from '@/lib/planning/season-plan';

import { PairingCard } from './pairing-card';
import { usePlanDraft } from './use-season-plan';

const DOUBLE_PRESS_MS = 400;

export function PlannedPairCard({ pair, plan }: { pair: PlannedPair; plan: SeasonPlan }) {
  const { t } = useWording();
  const loft = useLoft();
  const { draft, saveDraft } = usePlanDraft();
  const { cock, box, isPinned } = pair;
  const coupleIds = getCoupleIds(pair);
  const coupleName = formatCouple(pair);
  const boxLabel = box ? t(box.id ? 'boxes.named' : 'planning.newBox', { code: box.code }) : t('boxes.none');
  const pinLabel = t(isPinned ? 'planning.pinned' : 'planning.pin');

  async function chooseBox() {
    const boxOptions = listAvailableBoxes(loft, plan.pairs).map(({ id, code }) => ({
      value: id,
      label: t('boxes.named', { code }),
    }));
    const option = await pickOption<string | null>({
      title: t('boxes.one'),
      options: [{ value: null, label: t('boxes.none') }, ...boxOptions],
      value: box ? box.id : null,
    });
    if (option) await saveDraft(setBox(draft, cock.id, option.value));
  }

  async function forbidPair() {
    await saveDraft(forbidCouple(draft, coupleIds));
    // The button ignores presses meanwhile, so a double press cannot forbid the replacement hen too.
    await delay(DOUBLE_PRESS_MS);
  }

  return (
    <PairingCard
      pairing={pair}
      subject="pair"
      note={findActivePair(loft, pair) && t('planning.alreadyPaired')}
    >
      <View className="w-full">
        <ButtonRow>
          <Button
            variant={isPinned ? 'soft' : 'secondary'}
            icon={Pin}
            label={pinLabel}
            spoken={`${pinLabel}: ${coupleName}`}
            onPress={() =>
              saveDraft(isPinned ? removeConstraint(draft, coupleIds) : pinCouple(draft, coupleIds))
            }
          />
          <Button
            variant="secondary"
            icon={Ban}
            label={t('planning.forbid')}
            spoken={`${t('planning.forbid')}: ${coupleName}`}
            onPress={forbidPair}
          />
          <Button
            variant="secondary"
            icon={LayoutGrid}
            label={boxLabel}
            spoken={`${boxLabel}: ${coupleName}`}
            onPress={() => void chooseBox()}
          />
        </ButtonRow>
      </View>
    </PairingCard>
  );
}
