import { Section } from '@/components/ui/section';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { RATES } from '@/lib/figures/metrics';
import { tallyPair, tallySeasonsOfMates } from '@/lib/figures/pair-seasons';
import { groupBySeason } from '@/lib/figures/ranking';
import type { Pair } from '@/lib/records';

import { TallyCard } from './tally-card';
import { MetricChart } from './trend-charts';

/** The figures of `pair` once it has bred, and a chart if its two birds were together in several seasons. */
export function PairFigures({ pair }: { pair: Pair }) {
  const { t } = useWording();
  const loft = useLoft();
  const today = useToday();
  const tally = tallyPair(loft, pair, today);
  const seasons = groupBySeason(tallySeasonsOfMates(loft, pair, today));
  return (
    <>
      {tally.broods + tally.offspring > 0 && (
        <Section title={t('figures.ofPair')}>
          <TallyCard tally={tally} />
        </Section>
      )}
      {seasons.length > 1 && (
        <MetricChart title={t('figures.views.trends')} metrics={RATES} seasons={seasons} />
      )}
    </>
  );
}
