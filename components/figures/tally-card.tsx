import { Card } from '@/components/ui/card';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatMetric } from '@/lib/figures/metrics';
import type { Tally } from '@/lib/figures/tally';

import { RateBars } from './rate-bars';

/** The rates and totals of one pair or, with `pairSeasonCount`, of many. */
export function TallyCard({ tally, pairSeasonCount = 1 }: { tally: Tally; pairSeasonCount?: number }) {
  const wording = useWording();
  const { t, number } = wording;
  const weanedPerPair = number(tally.weaned / pairSeasonCount, 1);
  return (
    <Card testID="figures-summary">
      <RateBars tally={tally} />
      <StatTiles>
        <StatTile
          testID="weaned"
          label={t('figures.tiles.weaned')}
          value={number(tally.weaned)}
          note={pairSeasonCount > 1 ? t('figures.perPair', { value: weanedPerPair }) : undefined}
        />
        <StatTile
          testID="marked"
          label={t('figures.tiles.marked')}
          value={number(tally.marked)}
          note={t('figures.ofRinged', { total: number(tally.offspring) })}
        />
        <StatTile
          testID="meanPoints"
          label={t('figures.tiles.meanPoints')}
          value={formatMetric(tally, 'meanPoints', wording)}
          note={t('figures.counts.topGrades', { value: number(tally.topGrades) })}
        />
      </StatTiles>
      {tally.inNest > 0 && <Text variant="muted">{t('figures.inNest', { count: tally.inNest })}</Text>}
    </Card>
  );
}
