const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Three round integer ticks in descending order: one at or above `maxValue`, its half, and 0. */
export function computeAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  const step = Math.min(...steps.filter((candidate) => Number.isInteger(candidate) && candidate >= minStep));
  return [2 * step, step, 0];
}
