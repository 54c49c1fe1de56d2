import { BirdListSheet } from '@/components/birds/bird-list-sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listEntryBirds, listGroupEntries, type HealthDetails } from '@/lib/health/groups';

import { HealthCard } from './health-card';
import { HealthForm } from './health-form';

interface HealthGroupSheetProps {
  details: HealthDetails;
  onSaved(details: HealthDetails): void;
}

export function HealthGroupSheet({ details, onSaved }: HealthGroupSheetProps) {
  const { t } = useWording();
  const loft = useLoft();
  const dismiss = useDismiss();
  const entries = listGroupEntries(loft, details);

  function handleSaved(savedDetails: HealthDetails) {
    dismiss();
    onSaved(savedDetails);
  }

  return (
    <BirdListSheet
      title={t(`health.kinds.${details.kind}`)}
      header={<HealthCard details={details} birdsLabel={t('birds.count.birds', { count: entries.length })} />}
      birds={listEntryBirds(loft, entries)}
      editForm={<HealthForm entries={entries} onSaved={handleSaved} onDeleted={dismiss} />}
    />
  );
}
