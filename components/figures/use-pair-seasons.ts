import { useCallback, useState } from 'react';

import { useAsync } from '@/hooks/use-async';
import { useToday } from '@/hooks/use-today';
import { computePairSeasons } from '@/lib/figures/pair-seasons';
import type { Loft } from '@/lib/loft/loft';

/** Tallies `loft` in the background. During a recomputation `pairSeasons` keeps the previous result. */
export function usePairSeasons(loft: Loft) {
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const compute = useCallback(
    (signal: AbortSignal) => computePairSeasons(loft, today, { signal, onProgress: setProgress }),
    [loft, today],
  );
  const { value: pairSeasons, failure, retry } = useAsync(compute);
  return { pairSeasons, progress, failure, retry };
}
