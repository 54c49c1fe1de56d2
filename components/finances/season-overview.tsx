import { useState } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/ui/bar-chart';
import { BarList } from '@/components/ui/bar-list';
import { Card } from '@/components/ui/card';
import { Segmented } from '@/components/ui/segmented';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatCategory } from '@/lib/finances/categories';
import type { SeasonSummary } from '@/lib/finances/totals';
import { financeTypeSchema } from '@/lib/records';

const TYPES = financeTypeSchema.options;
const TONES = { income: 'primary', expense: 'muted-foreground' } as const;
const CHARTS = ['byMonth', 'byCategory'] as const;

function MonthChart({ summary: { months, currency } }: { summary: SeasonSummary }) {
  const { t, day, money, number } = useWording();
  return (
    <BarChart
      label={t('finances.monthChart', { currency })}
      series={TYPES.map((type) => ({ label: t(`finances.totals.${type}`), tone: TONES[type] }))}
      groups={months.map((totals) => {
        const label = day(`${totals.month}-01`, 'monthYear');
        return { label, shortLabel: label.charAt(0), values: TYPES.map((type) => totals[type] / 100) };
      })}
      formatValue={(units) => money(Math.round(units * 100), currency)}
      formatTick={(units) => number(units)}
    />
  );
}

function CategoryChart({ summary: { categories, currency } }: { summary: SeasonSummary }) {
  const wording = useWording();
  const maxCents = Math.max(...TYPES.map((type) => categories[type][0]?.cents ?? 0));
  return TYPES.filter((type) => categories[type].length > 0).map((type) => (
    <View key={type} className="gap-2 pt-1">
      <Text variant="label">{wording.t(`finances.totals.${type}`)}</Text>
      <BarList
        tone={TONES[type]}
        maxValue={maxCents}
        rows={categories[type].map(({ category, cents }) => ({
          label: formatCategory(category, wording),
          value: cents,
          text: wording.money(cents, currency),
        }))}
      />
    </View>
  ));
}

/** The totals and charts of one season in one currency. */
export function SeasonOverview({ summary }: { summary: SeasonSummary }) {
  const { t, money } = useWording();
  const [chart, setChart] = useState<(typeof CHARTS)[number]>('byMonth');
  return (
    <>
      <StatTiles>
        {[...TYPES, 'balance' as const].map((total) => (
          <StatTile
            key={total}
            testID={total}
            label={t(`finances.totals.${total}`)}
            value={money(summary[total], summary.currency)}
          />
        ))}
      </StatTiles>
      <Card>
        <Segmented
          label={t('finances.chart')}
          options={CHARTS.map((value) => ({ value, label: t(`finances.${value}`) }))}
          value={chart}
          onChange={setChart}
        />
        {chart === 'byMonth' ? <MonthChart summary={summary} /> : <CategoryChart summary={summary} />}
      </Card>
    </>
  );
}
