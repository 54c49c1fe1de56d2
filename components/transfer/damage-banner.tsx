import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { ask, Sheet } from '@/components/ui/sheet';
import { openSheet, useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useLoftState } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';

import { SnapshotList } from './snapshot-list';
import { useImport } from './use-import';

export const useIsDamaged = () => useLoftState(({ damage }) => damage.length > 0);

function RepairSheet() {
  const { t } = useWording();
  const { store } = useApp();
  const { repairFromFile, repairFromSnapshot } = useImport();
  const dismiss = useDismiss();
  const isDamaged = useIsDamaged();
  useEffect(() => {
    if (!isDamaged) dismiss();
  }, [isDamaged, dismiss]);

  async function skipRepair() {
    const isConfirmed = await ask({
      title: t('transfer.damage.skipTitle'),
      body: [t('transfer.damage.skipText')],
      answers: [{ value: true, label: t('transfer.damage.skip'), variant: 'destructive' }],
    });
    if (isConfirmed) await store.acceptDamage();
  }

  return (
    <Sheet title={t('transfer.damage.title')}>
      <Text>{t('transfer.damage.intro')}</Text>
      <Section title={t('transfer.snapshots.label')} note={t('transfer.damage.note')}>
        <SnapshotList onSelect={repairFromSnapshot} />
      </Section>
      <Button
        variant="soft"
        icon={FolderOpen}
        label={t('transfer.damage.fromFile')}
        onPress={repairFromFile}
      />
      <Button variant="secondary" label={t('transfer.damage.skip')} onPress={skipRepair} />
    </Sheet>
  );
}

export function DamageBanner() {
  const { t } = useWording();
  if (!useIsDamaged()) return null;
  return (
    <Banner tint="danger" text={t('transfer.damage.banner')}>
      <Button label={t('transfer.damage.repair')} onPress={() => openSheet(() => <RepairSheet />)} />
    </Banner>
  );
}
