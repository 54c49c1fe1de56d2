import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Heart from 'lucide-react-native/icons/heart';

import { BroodForm } from '@/components/broods/brood-form';
import { NestContents } from '@/components/broods/nest-contents';
import { YoungForm } from '@/components/broods/young-form';
import { AddButton, HeaderEdit } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { pairOptions } from '@/components/pairs/pair-options';
import { Button, ButtonRow } from '@/components/ui/button';
import { Facts } from '@/components/ui/facts';
import { GoneScreen } from '@/components/ui/gone-screen';
import { pickOption } from '@/components/ui/option-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { useGo, type ScreenProps } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { moveToFosters, recordWeaning } from '@/lib/breeding/broods';
import { broodName, pairName } from '@/lib/breeding/labels';
import { ringingDayOf, stageOf, weaningDayOf } from '@/lib/breeding/nest';
import { youngOfBrood } from '@/lib/loft/relations';

export function BroodScreen({ route }: ScreenProps<'Brood'>) {
  const wording = useWording();
  const { t, day } = wording;
  const { commit, gated } = useEdit();
  const navigation = useNavigation();
  const go = useGo();
  const loft = useLoft();
  const today = useToday();
  const brood = loft.get('brood', route.params.id);
  if (!brood) return <GoneScreen />;

  const { id, pairId, hatched, hatchedOn, weanedOn } = brood;
  const parents = loft.get('pair', pairId);
  const fosters = loft.get('pair', brood.fosterPairId);
  const stage = stageOf(loft, brood, today);
  const hasFuture = stage !== 'noYoung';

  async function chooseFosters() {
    const others = pairOptions(loft, wording, fosters?.id).filter(({ value }) => value !== pairId);
    const options = [{ value: pairId, label: t('broods.ownParents') }, ...others];
    const picked = await pickOption({ title: t('broods.fosterPair'), options, value: fosters?.id ?? pairId });
    if (picked)
      await commit(moveToFosters(id, picked.value), { done: t('broods.moved', { place: picked.label }) });
  }

  return (
    <ScrollScreen
      title={broodName(loft, brood, wording)}
      subtitle={t('broods.summary', { hatched, ringed: youngOfBrood(loft, id).length })}
      actions={<HeaderEdit form={<BroodForm brood={brood} onDeleted={navigation.goBack} />} />}
    >
      <NestContents brood={brood} />
      <ButtonRow>
        <AddButton label={t('broods.addYoung')} form={<YoungForm brood={brood} />} />
        {stage === 'inNest' && (
          <Button
            variant="secondary"
            label={t('tasks.wean.action')}
            onPress={() => commit(recordWeaning(id), { done: t('broods.stages.weaned') })}
          />
        )}
      </ButtonRow>
      <RowGroup>
        <Row
          icon={Heart}
          label={t('broods.parents')}
          detail={pairName(loft, parents, wording)}
          onPress={parents && (() => go('Pair', { id: pairId }))}
        />
        <Row
          icon={ArrowRightLeft}
          label={t(fosters ? 'broods.fosterPair' : 'broods.moveToFosters')}
          detail={fosters && pairName(loft, fosters, wording)}
          onPress={() => gated(chooseFosters)}
        />
      </RowGroup>
      <Facts
        facts={[
          [t('broods.layDate'), day(brood.layDate)],
          [t('broods.eggs'), String(brood.eggs)],
          [t('broods.expectedHatch'), day(brood.expectedHatch)],
          [t('broods.hatchedOn'), hatchedOn && day(hatchedOn)],
          [t('broods.ringingDay'), hasFuture ? day(ringingDayOf(loft, brood)) : undefined],
          [
            t(weanedOn ? 'broods.weanedOn' : 'broods.weaningDay'),
            hasFuture ? day(weaningDayOf(brood)) : undefined,
          ],
          [t('common.notes'), brood.notes],
        ]}
      />
    </ScrollScreen>
  );
}
