import { View } from 'react-native';

import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { computeMetric, formatMetricValue, getFraction, RATES, type Rate } from '@/lib/figures/metrics';
import type { Tally } from '@/lib/figures/tally';

function RateBar({ tally, rate, isWeak }: { tally: Tally; rate: Rate; isWeak: boolean }) {
  const wording = useWording();
  const { t, number } = wording;
  const { count, total } = getFraction(tally, rate);
  const percent = computeMetric(tally, rate);
  return (
    <View accessible testID={rate} className="grow basis-scaled-80 gap-0.5">
      <Text className="font-semibold text-xs text-muted-foreground">{t(`figures.rates.${rate}`)}</Text>
      <Text variant="strong" tabular className={cx(isWeak && 'text-destructive')}>
        {formatMetricValue(rate, percent, wording)}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className={cx('h-full', isWeak ? 'bg-destructive' : 'bg-primary')}
          style={{ width: `${percent ?? 0}%` }}
        />
      </View>
      {total > 0 && (
        <Text className="text-xs text-muted-foreground">
          {t('figures.fraction', { part: number(count), total: number(total) })}
        </Text>
      )}
    </View>
  );
}

/** Fertility, hatch rate and rearing rate, each with the counts behind it. */
export function RateBars({ tally, weakRates }: { tally: Tally; weakRates?: readonly Rate[] }) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {RATES.map((rate) => (
        <RateBar key={rate} tally={tally} rate={rate} isWeak={weakRates?.includes(rate) ?? false} />
      ))}
    </View>
  );
}
