import { sumBy } from 'es-toolkit';

import { compareText } from '@/lib/text/compare';

const TENTHS_IN_TOTAL = 1000;

/** Removes floating-point noise, so that equal shares tie whatever the order of their factors. */
const removeNoise = (tenths: number) => Math.round(tenths * 1e9) / 1e9;

/**
 * Sorts `rows` by probability, then by name, and adds percentages with one decimal that sum to exactly
 * `totalPercent` (largest remainder). That must be the sum of the probabilities, rounded up or down to 0.1 %.
 */
export function addPercentages<Row extends { probability: number }>(
  rows: readonly Row[],
  getName: (row: Row) => string,
  totalPercent = 100,
): (Row & { percent: number })[] {
  const shares = rows
    .map((row) => {
      const exact = removeNoise(row.probability * TENTHS_IN_TOTAL);
      return { row, name: getName(row), exact, tenths: Math.floor(exact), remainder: removeNoise(exact % 1) };
    })
    .sort((a, b) => b.exact - a.exact || compareText(a.name, b.name));
  const missingCount = Math.round(totalPercent * 10) - sumBy(shares, ({ tenths }) => tenths);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, missingCount)) share.tenths += 1;
  return shares.map(({ row, tenths }) => ({ ...row, percent: tenths / 10 }));
}

/** What `rows` leave of 100 %. */
export const getRemainingPercent = (rows: readonly { percent: number }[]): number =>
  (TENTHS_IN_TOTAL - sumBy(rows, ({ percent }) => Math.round(percent * 10))) / 10;
