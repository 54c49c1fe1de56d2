import { useCallback, useMemo } from 'react';

import { useEdit } from '@/components/editing/use-edit';
import { useAsync } from '@/hooks/use-async';
import { useLoft } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { runTask } from '@/lib/pedigree/task';
import { planDraftSetting, resumeDraft, type PlanDraft } from '@/lib/planning/draft';
import { planSeason } from '@/lib/planning/season-plan';

export function usePlanDraft() {
  const stored = useSetting(planDraftSetting);
  const today = useToday();
  const { setSetting } = useEdit();
  const draft = useMemo(() => resumeDraft(stored, today), [stored, today]);
  return {
    draft,
    saveDraft: (next: PlanDraft) => setSetting(planDraftSetting, { ...next, updatedOn: today }),
  };
}

/** Recalculates the plan after each change of the draft or the loft. The previous plan stays while `pending`. */
export function useSeasonPlan(draft: PlanDraft) {
  const loft = useLoft();
  return useAsync(
    useCallback((signal: AbortSignal) => runTask(planSeason(loft, draft), signal), [loft, draft]),
  );
}
