import { useNavigation } from '@react-navigation/native';
import Egg from 'lucide-react-native/icons/egg';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { View } from 'react-native';

import { BirdLink } from '@/components/birds/bird-card';
import { BirdFacts } from '@/components/birds/bird-facts';
import { BirdForm } from '@/components/birds/bird-form';
import { BirdSummary } from '@/components/birds/bird-summary';
import { AddButton, HeaderEdit } from '@/components/editing/add-buttons';
import { BirdGenes } from '@/components/genetics/bird-genes';
import { BirdHealth } from '@/components/health/bird-health';
import { BirdMovements } from '@/components/movements/bird-movements';
import { PedigreeTree } from '@/components/pedigree/pedigree-tree';
import { BirdPhotos } from '@/components/photos/bird-photos';
import { HeaderPrint } from '@/components/reports/header-print';
import { BirdResults } from '@/components/shows/bird-results';
import { Button } from '@/components/ui/button';
import { ChipTabs } from '@/components/ui/chip';
import { GoneScreen } from '@/components/ui/gone-screen';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useGo, type ScreenProps } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { offspringOf } from '@/lib/birds/flock';
import { dotted } from '@/lib/birds/labels';
import { sortBirds } from '@/lib/birds/roster';
import { PARENT_ROLES } from '@/lib/birds/rules';
import { breedName } from '@/lib/catalogue';
import type { Bird } from '@/lib/records';

function NoOffspring({ bird }: { bird: Bird }) {
  const { t } = useWording();
  const role = PARENT_ROLES.find(({ sex }) => sex === bird.sex);
  return (
    <EmptyState icon={Egg} title={t('birds.noOffspring.title')} text={t('birds.noOffspring.text')}>
      {role && (
        <AddButton
          variant="soft"
          label={t('birds.noOffspring.add')}
          form={<BirdForm bird={{ [role.field]: bird.id, breedId: bird.breedId }} />}
        />
      )}
    </EmptyState>
  );
}

function BirdDetails({ bird }: { bird: Bird }) {
  return (
    <>
      <BirdFacts bird={bird} />
      <BirdMovements bird={bird} />
    </>
  );
}

const PANELS = {
  pedigree: PedigreeTree,
  details: BirdDetails,
  offspring: NoOffspring,
  health: BirdHealth,
  shows: BirdResults,
  photos: BirdPhotos,
  genes: BirdGenes,
};
const TABS = Object.keys(PANELS) as (keyof typeof PANELS)[];

export function BirdScreen({ route }: ScreenProps<'Bird'>) {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const go = useGo();
  const loft = useLoft();
  const [tab, setTab] = useState<keyof typeof PANELS>('pedigree');
  const bird = loft.get('bird', route.params.id);
  if (!bird) return <GoneScreen />;

  const Panel = PANELS[tab];
  return (
    <Screen
      title={bird.ringNumber}
      subtitle={dotted(breedName(loft, bird.breedId, language), String(bird.ringYear))}
      actions={
        <>
          <HeaderPrint request={{ kind: 'pedigree', birdId: bird.id }} />
          <HeaderEdit form={<BirdForm bird={bird} onDeleted={navigation.goBack} />} />
        </>
      }
    >
      <List
        header={
          <>
            <BirdSummary bird={bird} />
            {!bird.greyed && bird.sex !== 'unknown' && (
              <Button
                variant="soft"
                icon={Heart}
                label={t('birds.findMate')}
                onPress={() => go('FindMate', { birdId: bird.id })}
              />
            )}
            <ChipTabs
              wrap
              options={TABS.map((value) => ({ value, label: t(`birds.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        items={tab === 'offspring' ? sortBirds(offspringOf(loft, bird.id)) : []}
        keyOf={({ id }) => id}
        renderItem={(child) => <BirdLink bird={child} />}
        empty={
          <View className="gap-3">
            <Panel bird={bird} />
          </View>
        }
      />
    </Screen>
  );
}
