import { chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BarChart } from '@/components/ui/bar-chart';
import { BarList } from '@/components/ui/bar-list';
import { Card } from '@/components/ui/card';
import { ChipTabs } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { formatSeasonRange } from '@/lib/figures/labels';
import {
  computeMetric,
  formatMetric,
  formatMetricValue,
  isRate,
  RATES,
  type Metric,
} from '@/lib/figures/metrics';
import type { PairSeason } from '@/lib/figures/pair-seasons';
import { groupBySeason, type Group } from '@/lib/figures/ranking';
import type { Tone } from '@/theme/palette';

/** As many as fit a 320 px screen without scrolling. */
const SEASONS_PER_PERIOD = 5;
/** The German scale runs from 90 to 97 points, so bars from 0 would all look equal. */
const POINTS_BASELINE = 90;
const MAX_POINTS = 97;
const METRIC_TONES: Partial<Record<Metric, Tone>> = {
  hatchRate: 'foreground',
  rearingRate: 'info',
  marked: 'mark',
};

function ChartCard({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Section title={title} note={note}>
      <Card>{children}</Card>
    </Section>
  );
}

interface MetricChartProps {
  title: string;
  /** They share one axis, so they must have the same unit. */
  metrics: readonly [Metric, ...Metric[]];
  /** Latest first. */
  seasons: readonly Group[];
}

export function MetricChart({ title, metrics, seasons }: MetricChartProps) {
  const wording = useWording();
  const [firstMetric] = metrics;
  return (
    <ChartCard title={title}>
      <BarChart
        label={title}
        series={metrics.map((metric) => ({
          label: wording.t(`figures.metrics.${metric}`),
          tone: METRIC_TONES[metric] ?? 'primary',
        }))}
        groups={[...seasons].reverse().map(({ key, tally }) => ({
          label: key,
          values: metrics.map((metric) => computeMetric(tally, metric)),
        }))}
        formatValue={(value) => formatMetricValue(firstMetric, value, wording)}
        maxValue={isRate(firstMetric) ? 100 : undefined}
      />
    </ChartCard>
  );
}

function GradeChart({ seasons }: Pick<MetricChartProps, 'seasons'>) {
  const wording = useWording();
  const { t } = wording;
  const rows = seasons.map(({ key, tally }) => {
    const meanPoints = computeMetric(tally, 'meanPoints');
    if (meanPoints === undefined) return { label: key, value: 0, text: '–' };
    const text = dotted(
      t('figures.counts.meanPoints', { value: formatMetric(tally, 'meanPoints', wording) }),
      t('figures.counts.topGrades', { value: tally.topGrades }),
    );
    return { label: key, value: meanPoints - POINTS_BASELINE, text };
  });
  return (
    <ChartCard title={t('figures.charts.grades')} note={t('figures.gradesNote')}>
      <BarList rows={rows} tone="info" maxValue={MAX_POINTS - POINTS_BASELINE} />
    </ChartCard>
  );
}

/** The whole loft, season beside season. */
export function TrendCharts({
  pairSeasons,
  header,
}: {
  pairSeasons: readonly PairSeason[];
  header: ReactNode;
}) {
  const { t, number } = useWording();
  const [periodIndex, setPeriodIndex] = useState(0);
  const allSeasons = groupBySeason(pairSeasons);
  const periods = chunk(allSeasons, SEASONS_PER_PERIOD);
  const seasons = periods[periodIndex] ?? allSeasons;
  const periodOptions = [
    ...periods.map((period, value) => ({
      value,
      label: formatSeasonRange(period.map(({ lastSeason }) => lastSeason)),
    })),
    { value: periods.length, label: t('figures.allSeasons') },
  ];
  const weanedRows = seasons.map(({ key, tally, pairSeasonCount }) => {
    if (pairSeasonCount === 0) return { label: key, value: 0, text: '–' };
    const value = tally.weaned / pairSeasonCount;
    return { label: key, value, text: number(value, 1) };
  });
  return (
    <ScrollView tabIndex={0}>
      <View className="gap-3 px-4 pb-24 pt-3">
        {header}
        {periods.length > 1 && (
          <ChipTabs options={periodOptions} value={periodIndex} onChange={setPeriodIndex} />
        )}
        <MetricChart title={t('figures.charts.rates')} metrics={RATES} seasons={seasons} />
        <MetricChart title={t('figures.charts.young')} metrics={['offspring', 'marked']} seasons={seasons} />
        <ChartCard title={t('figures.charts.weanedPerPair')}>
          <BarList rows={weanedRows} tone="primary" />
        </ChartCard>
        <GradeChart seasons={seasons} />
      </View>
    </ScrollView>
  );
}
