import { uniq } from 'es-toolkit';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState, type ReactNode } from 'react';

import { ChipTabs, yearOptions } from '@/components/ui/chip';
import { PickerButton } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { pickOption } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { useWording } from '@/hooks/use-wording';
import { METRICS, type Metric } from '@/lib/figures/metrics';
import { isRecordedPair, type PairSeason } from '@/lib/figures/pair-seasons';
import { findDefaultSeason, GROUPINGS, rankGroups, type Grouping } from '@/lib/figures/ranking';
import { sumTallies } from '@/lib/figures/tally';
import type { Loft } from '@/lib/loft/loft';

import { RankingCard } from './ranking-card';
import { TallyCard } from './tally-card';

type Period = number | 'all';

interface RankingListProps {
  loft: Loft;
  pairSeasons: readonly PairSeason[];
  header: ReactNode;
}

/** The totals of a period, and its pairs, parents or breeds from best to worst. */
export function RankingList({ loft, pairSeasons, header }: RankingListProps) {
  const { t } = useWording();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenMetric, setMetric] = useState<Metric>();
  const [grouping, setGrouping] = useState<Grouping>('pair');

  const periodOptions = [
    { value: 'all' as const, label: t('figures.allSeasons') },
    ...yearOptions(uniq(pairSeasons.map(({ season }) => season))),
  ];
  const period =
    periodOptions.find(({ value }) => value === chosenPeriod)?.value ??
    findDefaultSeason(pairSeasons) ??
    'all';
  const rows = pairSeasons.filter(({ season }) => period === 'all' || season === period);
  const loftTally = sumTallies(rows.map(({ tally }) => tally));
  const metric = chosenMetric ?? (loftTally.weaned > 0 ? 'weaned' : 'offspring');

  async function pickMetric() {
    const options = METRICS.map((value) => ({
      value,
      label: t(`figures.metrics.${value}`),
      detail: t(`figures.definitions.${value}`),
    }));
    const picked = await pickOption({ title: t('figures.sortBy'), options, value: metric });
    if (picked) setMetric(picked.value);
  }

  return (
    <List
      header={
        <>
          {header}
          <ChipTabs<Period> options={periodOptions} value={period} onChange={setPeriod} />
          <TallyCard tally={loftTally} pairSeasonCount={rows.filter(isRecordedPair).length} />
          <Section title={t('figures.ranking')}>
            <Segmented
              label={t('figures.groupBy')}
              options={GROUPINGS.map((value) => ({ value, label: t(`figures.groupings.${value}`) }))}
              value={grouping}
              onChange={setGrouping}
            />
            <PickerButton
              label={t('figures.sortBy')}
              text={t(`figures.metrics.${metric}`)}
              leading={<Icon icon={ArrowDownWideNarrow} tone="muted-foreground" />}
              onPress={pickMetric}
            />
          </Section>
        </>
      }
      items={rankGroups(loft, rows, grouping, metric)}
      keyOf={({ key }) => key}
      renderItem={(group) => (
        <RankingCard loft={loft} group={group} grouping={grouping} loftTally={loftTally} />
      )}
    />
  );
}
