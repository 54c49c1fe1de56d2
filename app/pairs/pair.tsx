import { useNavigation } from '@react-navigation/native';
import { orderBy, uniq } from 'es-toolkit';
import Egg from 'lucide-react-native/icons/egg';

import { BirdLink } from '@/components/birds/bird-card';
import { BroodCard } from '@/components/broods/brood-card';
import { BroodForm } from '@/components/broods/brood-form';
import { AddButton, HeaderEdit } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { PairFigures } from '@/components/figures/pair-figures';
import { PairForm } from '@/components/pairs/pair-form';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GoneScreen } from '@/components/ui/gone-screen';
import { ScrollScreen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { sortBirds } from '@/lib/birds/roster';
import { boxName } from '@/lib/breeding/labels';
import { offspringOfPair } from '@/lib/breeding/offspring';
import { setPairActive } from '@/lib/breeding/pairs';
import { MATES } from '@/lib/breeding/rules';
import { broodsFosteredBy, broodsOfPair } from '@/lib/loft/relations';
import type { Brood } from '@/lib/records';

function Broods({ title, broods }: { title: string; broods: readonly Brood[] }) {
  if (!broods.length) return null;
  return (
    <Section title={title}>
      {orderBy(broods, ['layDate'], ['desc']).map((brood) => (
        <BroodCard key={brood.id} brood={brood} />
      ))}
    </Section>
  );
}

export function PairScreen({ route }: ScreenProps<'Pair'>) {
  const wording = useWording();
  const { t, day } = wording;
  const { commit } = useEdit();
  const navigation = useNavigation();
  const loft = useLoft();
  const pair = loft.get('pair', route.params.id);
  if (!pair) return <GoneScreen />;

  const { id, active } = pair;
  const broods = broodsOfPair(loft, id);
  const young = sortBirds(offspringOfPair(loft, pair));
  const seasons = uniq([pair, ...broods].map(({ season }) => season)).sort();

  return (
    <ScrollScreen
      title={boxName(loft.get('nestBox', pair.nestBoxId), wording) ?? t('pairs.one')}
      subtitle={dotted(
        t(active ? 'pairs.active' : 'pairs.ended'),
        t('pairs.since', { date: day(pair.startedOn, 'short') }),
      )}
      actions={<HeaderEdit form={<PairForm pair={pair} onDeleted={navigation.goBack} />} />}
    >
      {MATES.map(({ field, sex }) => {
        const bird = loft.get('bird', pair[field]);
        return bird ? (
          <BirdLink key={field} bird={bird} />
        ) : (
          <Card key={field}>
            <Text variant="muted">{`${t(`sex.${sex}`)}: ${t('birds.deletedBird')}`}</Text>
          </Card>
        );
      })}
      <StatTiles>
        <StatTile label={t('tabs.broods')} value={broods.length} />
        {seasons.map((season) => (
          <StatTile
            key={season}
            testID={`offspring-${season}`}
            label={t('pairs.offspringIn', { season })}
            value={offspringOfPair(loft, pair, season).length}
          />
        ))}
      </StatTiles>
      <ButtonRow>
        <AddButton label={t('broods.add')} form={<BroodForm brood={{ pairId: id }} />} />
        <Button
          variant="secondary"
          label={t(active ? 'pairs.end' : 'pairs.resume')}
          onPress={() =>
            commit(setPairActive(id, !active), {
              done: t(active ? 'pairs.done.ended' : 'pairs.done.resumed'),
            })
          }
        />
      </ButtonRow>
      <PairFigures pair={pair} />
      {!broods.length && (
        <EmptyState icon={Egg} title={t('broods.empty.title')} text={t('broods.empty.text')} />
      )}
      <Broods title={t('tabs.broods')} broods={broods} />
      <Broods title={t('pairs.fostering')} broods={broodsFosteredBy(loft, id)} />
      {young.length > 0 && (
        <Section title={t('birds.tabs.offspring')}>
          {young.map((bird) => (
            <BirdLink key={bird.id} bird={bird} />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
