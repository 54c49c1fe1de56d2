import { useEffect, useReducer, useState } from 'react';

import { reasonOf, type Message } from '@/lib/text/message';

interface Outcome<Value> {
  value?: Value;
  failure?: Message;
}

/**
 * Runs `work` again whenever it is another function, so wrap it in `useCallback`. The last outcome
 * stays while `pending`; the signal tells outdated work to stop.
 */
export function useAsync<Value>(work: (signal: AbortSignal) => Promise<Value>) {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [last, setLast] = useState<Outcome<Value> & { work?: unknown; attempt?: number }>({});
  useEffect(() => {
    const run = new AbortController();
    const finish = (outcome: () => Outcome<Value>) =>
      run.signal.aborted || setLast({ ...outcome(), work, attempt });
    work(run.signal).then(
      (value) => finish(() => ({ value })),
      (error: unknown) => finish(() => ({ failure: reasonOf(error) })),
    );
    return () => run.abort();
  }, [work, attempt]);
  return {
    value: last.value,
    failure: last.failure,
    pending: last.work !== work || last.attempt !== attempt,
    retry,
  };
}
