import ChartColumn from 'lucide-react-native/icons/chart-column';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AddButton } from '@/components/editing/add-buttons';
import { RankingList } from '@/components/figures/ranking-list';
import { TrendCharts } from '@/components/figures/trend-charts';
import { usePairSeasons } from '@/components/figures/use-pair-seasons';
import { PairForm } from '@/components/pairs/pair-form';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, ProgressState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';

const VIEWS = ['ranking', 'trends'] as const;

function FiguresContent() {
  const { t, say } = useWording();
  const loft = useLoft();
  const { pairSeasons, progress, failure, retry } = usePairSeasons(loft);
  const [view, setView] = useState<(typeof VIEWS)[number]>('ranking');

  if (failure) {
    return (
      <ScrollView contentContainerClassName="px-4 pt-2">
        <EmptyState icon={TriangleAlert} title={t('figures.failed')} text={say(failure)}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!pairSeasons) {
    return <ProgressState share={progress} label={t('figures.computing')} />;
  }
  if (pairSeasons.length === 0) {
    return (
      <ScrollView contentContainerClassName="px-4 pt-2">
        <EmptyState icon={ChartColumn} title={t('figures.empty.title')} text={t('figures.empty.text')}>
          <AddButton label={t('pairs.add')} form={<PairForm />} />
        </EmptyState>
      </ScrollView>
    );
  }

  const viewOptions = VIEWS.map((value) => ({ value, label: t(`figures.views.${value}`) }));
  const header = (
    <Segmented label={t('figures.view')} options={viewOptions} value={view} onChange={setView} />
  );
  return view === 'ranking' ? (
    <RankingList loft={loft} pairSeasons={pairSeasons} header={header} />
  ) : (
    <TrendCharts pairSeasons={pairSeasons} header={header} />
  );
}

export function FiguresScreen() {
  const { t } = useWording();
  return (
    <Screen title={t('figures.title')}>
      <FiguresContent />
    </Screen>
  );
}
