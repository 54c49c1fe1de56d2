/** Reports the finished share of long work, from 0 to 1. */
export type OnProgress = (share: number) => void;

const SLICE_MS = 25;

/** Lets the screen paint and take touches. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Visits every item, pausing often enough that the screen never freezes. */
export async function inSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  onProgress?: OnProgress,
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  let done = 0;
  for (const item of items) {
    visit(item, done++);
    if (done < items.length && performance.now() > sliceEnd) {
      onProgress?.(done / items.length);
      await breathe();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
  onProgress?.(1);
}

/** Maps the progress of one step onto its part of the whole. */
export const progressBetween =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (share) =>
    onProgress?.(from + share * (to - from));
