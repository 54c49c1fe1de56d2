import { AddButton } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { Row, RowGroup } from '@/components/ui/rows';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { hasArrival } from '@/lib/movements/actions';
import { formatPurchase } from '@/lib/movements/labels';
import type { Bird } from '@/lib/records';

import { ArrivalForm } from './arrival-form';

/** The arrival of a bird from another loft. `DepartureSummary` shows its departure in the head card. */
export function BirdMovements({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t, day } = wording;
  const { openForm } = useEdit();
  const loft = useLoft();
  if (bird.ancestorOnly) return null;
  const form = <ArrivalForm bird={bird} />;
  if (!hasArrival(bird)) return <AddButton variant="soft" label={t('movements.addArrival')} form={form} />;
  return (
    <RowGroup>
      <Row
        label={dotted(t('movements.arrival'), bird.arrivedOn && day(bird.arrivedOn))}
        detail={formatPurchase(loft, bird, wording)}
        onPress={() => openForm(form)}
      />
    </RowGroup>
  );
}
