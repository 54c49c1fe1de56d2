import BirdIcon from 'lucide-react-native/icons/bird';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';

import { BirdFilters, type Narrowing } from '@/components/birds/bird-filters';
import { BirdForm } from '@/components/birds/bird-form';
import { BirdRow } from '@/components/birds/bird-row';
import { useBirdCommands } from '@/components/birds/use-bird-commands';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { GestureTutorial } from '@/components/guide/gesture-tutorial';
import { DamageBanner, useIsDamaged } from '@/components/transfer/damage-banner';
import { RestoreBackupButton } from '@/components/transfer/restore-backup-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useBirdList } from '@/hooks/use-bird-list';
import { useGo } from '@/hooks/use-go';
import { useLoftValue } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { flockCount } from '@/lib/birds/flock';
import { dotted } from '@/lib/birds/labels';
import { gesturesTaughtSetting, showGreyedSetting } from '@/lib/settings';

const NO_FILTER: Narrowing = { search: '' };

function FlockCount() {
  const { t } = useWording();
  const today = useToday();
  const { total, adults, young } = useLoftValue((loft) => flockCount(loft, today));
  const text = dotted(
    t('birds.count.flock', { count: total }),
    total > 0 && t('birds.count.adults', { count: adults }),
    total > 0 && t('birds.count.young', { count: young }),
  );
  // Keeps the last count on one line with its noun.
  return text.replace(/ (?=\S+$)/, '\u00a0');
}

function NoRows({ hasBirds, onShowAll }: { hasBirds: boolean; onShowAll(): void }) {
  const { t } = useWording();
  const { gated } = useEdit();
  const go = useGo();

  return hasBirds ? (
    <EmptyState icon={SearchX} title={t('birds.noMatch.title')} text={t('birds.noMatch.text')}>
      <Button variant="secondary" label={t('birds.noMatch.showAll')} onPress={onShowAll} />
    </EmptyState>
  ) : (
    <EmptyState icon={BirdIcon} title={t('birds.empty.title')} text={t('birds.empty.text')}>
      <AddButton label={t('birds.empty.add')} form={<BirdForm />} />
      <Button
        variant="secondary"
        label={t('birds.empty.import')}
        onPress={() => gated(() => go('ImportSheet'))}
      />
      <RestoreBackupButton />
    </EmptyState>
  );
}

export function BirdsScreen() {
  const { t } = useWording();
  const { setSetting } = useEdit();
  const run = useBirdCommands();
  const showGreyed = useSetting(showGreyedSetting);
  const isTutorialDone = useSetting(gesturesTaughtSetting);
  const [narrowing, setNarrowing] = useState(NO_FILTER);
  const filter = useMemo(() => ({ ...narrowing, showGreyed }), [narrowing, showGreyed]);
  const ids = useBirdList(filter);
  const hasBirds = useLoftValue(
    (loft) => ids.length > 0 || loft.all('bird').some((bird) => !bird.ancestorOnly),
  );
  const isDamaged = useIsDamaged();
  const tutorial = ids.length > 0 && !isTutorialDone ? <GestureTutorial /> : undefined;

  function showAll() {
    setNarrowing(NO_FILTER);
    void setSetting(showGreyedSetting, true);
  }

  return (
    <Screen
      title={t('tabs.birds')}
      subtitle={<FlockCount />}
      actions={<HeaderAdd label={t('birds.add')} form={<BirdForm />} />}
      toolbar={
        hasBirds && (
          <BirdFilters filter={narrowing} onChange={setNarrowing}>
            <Chip
              role="checkbox"
              label={t('birds.showGreyed')}
              on={showGreyed}
              onPress={() => setSetting(showGreyedSetting, !showGreyed)}
            />
          </BirdFilters>
        )
      }
    >
      <List
        header={isDamaged ? <DamageBanner /> : tutorial}
        items={ids}
        restartOn={filter}
        keyOf={(id) => id}
        renderItem={(id) => <BirdRow id={id} run={run} />}
        empty={isDamaged && !hasBirds ? undefined : <NoRows hasBirds={hasBirds} onShowAll={showAll} />}
      />
    </Screen>
  );
}
