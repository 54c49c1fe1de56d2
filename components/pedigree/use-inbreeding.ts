import { useCallback } from 'react';

import { useAsync } from '@/hooks/use-async';
import { useLoft } from '@/hooks/use-loft';
import type { Parents } from '@/lib/pedigree/numbering';
import { getPedigree } from '@/lib/pedigree/pedigree';
import { runTask } from '@/lib/pedigree/task';

/** The inbreeding of the young of these parents. It is calculated after the first render, in time slices. */
export function useInbreeding({ fatherId, motherId }: Parents) {
  const pedigree = getPedigree(useLoft());
  const { value, failure, pending } = useAsync(
    useCallback(
      (signal: AbortSignal) => runTask(pedigree.analyzeMating({ fatherId, motherId }), signal),
      [pedigree, fatherId, motherId],
    ),
  );
  // While `pending`, `value` may belong to other parents.
  return pending ? { result: pedigree.getCachedResult({ fatherId, motherId }) } : { result: value, failure };
}
