import { useNavigation } from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { useEdit } from '@/components/editing/use-edit';
import { IncrementalList } from '@/components/planning/incremental-list';
import { listPlanItems, PlanRow } from '@/components/planning/plan-rows';
import { PlanSelection } from '@/components/planning/plan-selection';
import { PlanSettings } from '@/components/planning/plan-settings';
import { PlanSummary } from '@/components/planning/plan-summary';
import { usePlanDraft, useSeasonPlan } from '@/components/planning/use-season-plan';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { showSheet } from '@/components/ui/sheet-stack';
import { Busy, EmptyState } from '@/components/ui/states';
import { useWording } from '@/hooks/use-wording';
import { createPairs } from '@/lib/planning/create-pairs';
import type { SeasonPlan } from '@/lib/planning/season-plan';

export function PlanSeasonScreen() {
  const { t, say, day } = useWording();
  const navigation = useNavigation();
  const { commit } = useEdit();
  const { draft } = usePlanDraft();
  const { value: plan, failure, pending } = useSeasonPlan(draft);

  async function savePlan({ pairs }: SeasonPlan) {
    const saved = await commit(createPairs(pairs, draft.startedOn), {
      done: t('planning.created', { count: pairs.length }),
    });
    if (saved && navigation.isFocused()) navigation.goBack();
  }

  function renderEmptyState() {
    if (pending) return <Busy />;
    if (failure) return <Banner tint="danger" text={say(failure)} />;
    return <EmptyState icon={Shuffle} title={t('planning.empty.title')} text={t('planning.empty.text')} />;
  }

  return (
    <Screen
      title={t('pairs.plan')}
      subtitle={t('planning.pairingOn', { date: day(draft.startedOn) })}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('planning.settings.title')}
          onPress={() => showSheet(<PlanSettings />)}
        />
      }
      footer={
        plan &&
        plan.pairs.length > 0 && (
          <Button
            label={t('planning.create', { count: plan.pairs.length })}
            disabled={pending}
            onPress={() => savePlan(plan)}
          />
        )
      }
    >
      <IncrementalList
        header={
          <>
            <PlanSelection />
            {plan && <PlanSummary plan={plan} />}
          </>
        }
        items={plan ? listPlanItems(plan) : []}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={(item) => <PlanRow item={item} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
