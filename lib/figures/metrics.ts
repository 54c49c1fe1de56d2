import type { Wording } from '@/lib/text/wording';

import type { Tally } from './tally';

export const RATES = ['fertility', 'hatchRate', 'rearingRate'] as const;
export type Rate = (typeof RATES)[number];

export const METRICS = ['weaned', ...RATES, 'offspring', 'marked', 'meanPoints', 'topGrades'] as const;
export type Metric = (typeof METRICS)[number];

export const isRate = (metric: Metric): metric is Rate => RATES.some((rate) => rate === metric);

export function getFraction(tally: Tally, rate: Rate): { count: number; total: number } {
  switch (rate) {
    case 'fertility':
      return { count: tally.fertile, total: tally.fertile + tally.clear };
    case 'hatchRate':
      return { count: tally.hatched, total: tally.fertile };
    case 'rearingRate':
      return { count: tally.weaned, total: tally.weaned + tally.diedInNest };
  }
}

const computeRatio = (dividend: number, divisor: number): number | undefined =>
  divisor === 0 ? undefined : dividend / divisor;

/** Rates run from 0 to 100. Returns `undefined` if the divisor is 0. */
export function computeMetric(tally: Tally, metric: Metric): number | undefined {
  if (metric === 'meanPoints') return computeRatio(tally.pointSum, tally.scoreCount);
  if (!isRate(metric)) return tally[metric];
  const { count, total } = getFraction(tally, metric);
  return computeRatio(100 * count, total);
}

export function formatMetricValue(metric: Metric, value: number | undefined, wording: Wording): string {
  if (value === undefined) return '–';
  return isRate(metric) ? wording.percent(value, 0) : wording.number(value, metric === 'meanPoints' ? 1 : 0);
}

export const formatMetric = (tally: Tally, metric: Metric, wording: Wording): string =>
  formatMetricValue(metric, computeMetric(tally, metric), wording);

/** More than one clutch, so that a single accident raises no warning. */
const MIN_LOSS_COUNT = 3;
const MIN_PERCENTAGE_POINT_GAP = 20;

/** The rates in which `tally` is clearly below `loftTally`. */
export const findWeakRates = (tally: Tally, loftTally: Tally): Rate[] =>
  RATES.filter((rate) => {
    const { count, total } = getFraction(tally, rate);
    const gap = (computeMetric(loftTally, rate) ?? 0) - (computeMetric(tally, rate) ?? 0);
    return total - count >= MIN_LOSS_COUNT && gap >= MIN_PERCENTAGE_POINT_GAP;
  });
