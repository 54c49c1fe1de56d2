import Syringe from 'lucide-react-native/icons/syringe';

import { AddButton } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listBirdHealth } from '@/lib/health/groups';
import type { Bird } from '@/lib/records';

import { HealthCard } from './health-card';
import { HealthForm } from './health-form';

export function BirdHealth({ bird }: { bird: Bird }) {
  const { t } = useWording();
  const { openForm } = useEdit();
  const entries = listBirdHealth(useLoft(), bird.id);
  const addButton = (
    <AddButton variant="soft" label={t('health.add')} form={<HealthForm birdId={bird.id} />} />
  );
  if (entries.length === 0) {
    return (
      <EmptyState icon={Syringe} title={t('health.empty.title')} text={t('health.empty.birdText')}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      {addButton}
      {entries.map((entry) => (
        <HealthCard
          key={entry.id}
          details={entry}
          onPress={() => openForm(<HealthForm entries={[entry]} birdId={bird.id} />)}
        />
      ))}
    </>
  );
}
