import { breathe } from '@/lib/time/slices';

/** A long calculation that yields wherever it may be suspended. */
export type Task<Result> = Generator<void, Result, void>;

const TIME_SLICE_MS = 20;

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in time slices, so that the UI stays responsive. Rejects once `signal` is aborted. */
export async function runTask<Result>(task: Task<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    await breathe();
    if (signal?.aborted) throw new Error('The task was aborted by its signal.');
    const deadline = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadline);
  }
}

/** `Array.prototype.map` as a task that yields after every `batchSize` items. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  transform: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % batchSize === 0) yield;
  }
  return results;
}
