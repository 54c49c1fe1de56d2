import { orderBy } from 'es-toolkit';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Egg from 'lucide-react-native/icons/egg';

import { BroodCard } from '@/components/broods/brood-card';
import { BroodForm } from '@/components/broods/brood-form';
import { TodayCard } from '@/components/broods/today-card';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { Button } from '@/components/ui/button';
import { ChipTabs, yearOptions } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useSeason } from '@/hooks/use-season';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { offspringOfSeason } from '@/lib/breeding/offspring';
import { broodsOfSeason } from '@/lib/loft/relations';

export function BroodsScreen() {
  const { t } = useWording();
  const go = useGo();
  const loft = useLoft();
  const seasons = broodsOfSeason.keys(loft).sort((a, b) => b - a);
  const [season, setSeason] = useSeason(seasons);
  const broods = broodsOfSeason(loft, season);
  return (
    <Screen
      title={t('tabs.broods')}
      subtitle={dotted(
        String(season),
        t('broods.count', { count: broods.length }),
        t('birds.count.young', { count: offspringOfSeason(loft, season).length }),
      )}
      actions={<HeaderAdd label={t('broods.add')} form={<BroodForm />} />}
    >
      <List
        header={
          <>
            <TodayCard />
            <Button
              variant="secondary"
              icon={CircleDot}
              label={t('rings.title')}
              onPress={() => go('RingStock')}
            />
            {seasons.length > 0 && (
              <ChipTabs options={yearOptions(seasons)} value={season} onChange={setSeason} />
            )}
          </>
        }
        items={orderBy(broods, ['layDate', 'id'], ['desc'])}
        keyOf={({ id }) => id}
        renderItem={(brood) => <BroodCard brood={brood} />}
        empty={
          <EmptyState icon={Egg} title={t('broods.empty.title')} text={t('broods.empty.text')}>
            <AddButton label={t('broods.add')} form={<BroodForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
