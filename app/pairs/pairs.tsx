import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { PairCard } from '@/components/pairs/pair-card';
import { PairForm } from '@/components/pairs/pair-form';
import { PairTools } from '@/components/pairs/pair-tools';
import { ChipTabs, yearOptions } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { breedingSeasons, pairsBreedingIn } from '@/lib/breeding/offspring';
import { activePairs, sortPairs } from '@/lib/breeding/pairs';

export function PairsScreen() {
  const { t } = useWording();
  const loft = useLoft();
  const [season, setSeason] = useState<number>();
  const seasons = breedingSeasons(loft);
  const active = activePairs(loft);
  return (
    <Screen
      title={t('tabs.pairs')}
      subtitle={t('pairs.activeCount', { count: active.length })}
      actions={<HeaderAdd label={t('pairs.add')} form={<PairForm />} />}
    >
      <List
        header={
          <>
            <PairTools />
            {seasons.length > 0 && (
              <ChipTabs
                options={[{ value: undefined, label: t('pairs.active') }, ...yearOptions(seasons)]}
                value={season}
                onChange={setSeason}
              />
            )}
          </>
        }
        items={sortPairs(loft, season ? pairsBreedingIn(loft, season) : active)}
        keyOf={({ id }) => id}
        renderItem={(pair) => <PairCard pair={pair} />}
        empty={
          <EmptyState icon={Heart} title={t('pairs.empty.title')} text={t('pairs.empty.text')}>
            <AddButton label={t('pairs.empty.add')} form={<PairForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
