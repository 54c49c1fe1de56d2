import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { formatDeparture, formatGroupDetail, formatGroupTitle } from '@/lib/figures/labels';
import { computeMetric, findWeakRates, formatMetric } from '@/lib/figures/metrics';
import type { Grouping, RankedGroup } from '@/lib/figures/ranking';
import type { Tally } from '@/lib/figures/tally';
import type { Loft } from '@/lib/loft/loft';

import { RateBars } from './rate-bars';

const LISTED_METRICS = ['offspring', 'weaned', 'marked', 'meanPoints', 'topGrades'] as const;

interface RankingCardProps {
  loft: Loft;
  group: RankedGroup;
  grouping: Grouping;
  /** The whole loft in the same period, against which the rates are judged. */
  loftTally: Tally;
}

export function RankingCard({ loft, group, grouping, loftTally }: RankingCardProps) {
  const wording = useWording();
  const { t } = wording;
  const go = useGo();
  const { key, pair, rank, tally } = group;
  const weakRates = findWeakRates(tally, loftTally);
  const departure = formatDeparture(loft, group, grouping, wording);
  const counts = LISTED_METRICS.filter((metric) => computeMetric(tally, metric)).map((metric) =>
    t(`figures.counts.${metric}`, { value: formatMetric(tally, metric, wording) }),
  );

  function getPressHandler() {
    if (grouping === 'pair') return pair && (() => go('Pair', { id: pair.id }));
    return loft.get('bird', key) && (() => go('Bird', { id: key }));
  }

  return (
    <Card testID="ranking-card" className="gap-2" onPress={getPressHandler()}>
      <View className="flex-row items-center gap-3">
        <View className="min-h-10 min-w-10 items-center justify-center rounded-xl bg-primary-soft px-1.5">
          <Text variant="strong" tabular className="text-primary">
            {rank ?? '–'}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="strong" tabular>
            {formatGroupTitle(loft, group, grouping, wording)}
          </Text>
          <Text variant="muted">{formatGroupDetail(loft, group, grouping, wording)}</Text>
        </View>
      </View>
      <Text className="font-semibold text-sm">{dotted(...counts) || t('figures.noOffspring')}</Text>
      {tally.broods > 0 && <RateBars tally={tally} weakRates={weakRates} />}
      {(weakRates.length > 0 || departure !== undefined) && (
        <View className="flex-row flex-wrap gap-1.5">
          {weakRates.map((rate) => (
            <Badge key={rate} tint="danger" icon={TriangleAlert} label={t(`figures.warnings.${rate}`)} />
          ))}
          {departure !== undefined && <Badge label={departure} />}
        </View>
      )}
    </Card>
  );
}
