import { breathe, type OnProgress } from '@/lib/time/slices';

const BATCH_SIZE = 100;
const FOREGROUND_SLICE_MS = 25;
/** Leaves most of each frame to the user while a snapshot is written in the background. */
export const BACKGROUND_SLICE_MS = 3;

export interface BatchOptions {
  onProgress?: OnProgress;
  /** The time after which the loop yields to the event loop. */
  sliceMs?: number;
}

export async function visitBatches<Item>(
  items: readonly Item[],
  visit: (batch: Item[], startIndex: number) => void,
  { onProgress, sliceMs = FOREGROUND_SLICE_MS }: BatchOptions = {},
): Promise<void> {
  let deadline = performance.now() + sliceMs;
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    visit(items.slice(index, index + BATCH_SIZE), index);
    if (performance.now() > deadline) {
      onProgress?.(index / items.length);
      await breathe();
      deadline = performance.now() + sliceMs;
    }
  }
  onProgress?.(1);
}
