import { useCallback, useState } from 'react';

import { useAsync } from '@/hooks/use-async';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { runTask } from '@/lib/pedigree/task';
import { findColourPairings } from '@/lib/planning/colour-search';
import { rankMates, type MateQuery } from '@/lib/planning/mates';
import type { Bird } from '@/lib/records';

/** Each step renders the screen again. */
const PROGRESS_STEP_COUNT = 20;

/** The mates of `bird` or, without one, the pairings in the flock that can give the query's colour. */
export function useMateRanking(bird: Bird | undefined, query: MateQuery) {
  const loft = useLoft();
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const state = useAsync(
    useCallback(
      async (signal: AbortSignal) => {
        const reportProgress = (share: number) =>
          setProgress(Math.floor(share * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
        const task = bird
          ? rankMates(loft, bird, query, today, reportProgress)
          : findColourPairings(loft, query, today, reportProgress);
        return { ...(await runTask(task, signal)), query };
      },
      [loft, bird, query, today],
    ),
  );
  // After an edit the previous ranking stays visible, but not that of another query.
  const ranking = state.value?.query === query ? state.value : undefined;
  return { ranking, progress, failure: state.pending ? undefined : state.failure, retry: state.retry };
}
