import Pin from 'lucide-react-native/icons/pin';

import { pickBird } from '@/components/birds/bird-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { formatFraction } from '@/lib/pedigree/labels';
import { pinCouple } from '@/lib/planning/draft';
import type { BreederSex } from '@/lib/planning/pairing';
import { resolveSelection, type SeasonPlan } from '@/lib/planning/season-plan';

import { usePlanDraft } from './use-season-plan';

export function PlanSummary({ plan }: { plan: SeasonPlan }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const { draft, saveDraft } = usePlanDraft();
  const { meanInbreeding, unpairedBirds, uncheckedBirdCount } = plan;

  function pickSelectedBird(sex: BreederSex) {
    const selectedIds = new Set(resolveSelection(loft, draft)[sex].map(({ id }) => id));
    return pickBird(t(`sex.${sex}`), { where: ({ id }) => selectedIds.has(id) });
  }

  async function pinOwnPair() {
    const cockId = await pickSelectedBird('cock');
    if (!cockId) return;
    const henId = await pickSelectedBird('hen');
    if (henId) await saveDraft(pinCouple(draft, { cockId, henId }));
  }

  return (
    <>
      <StatTiles>
        <StatTile
          testID="mean-inbreeding"
          label={t('planning.meanInbreeding')}
          value={meanInbreeding === undefined ? '–' : formatFraction(meanInbreeding, wording)}
        />
        <StatTile label={t('planning.sections.unpaired')} value={unpairedBirds.length} />
      </StatTiles>
      {uncheckedBirdCount > 0 && (
        <Banner tint="neutral" text={t('planning.unchecked', { count: uncheckedBirdCount })} />
      )}
      <Button variant="soft" icon={Pin} label={t('planning.pinOwn')} onPress={() => void pinOwnPair()} />
    </>
  );
}
