import { View } from 'react-native';

import { AddButton } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { Row } from '@/components/ui/rows';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { formatSale } from '@/lib/movements/labels';
import type { Bird } from '@/lib/records';

import { DepartureForm } from './departure-form';

/** The reason, buyer and price of a greyed bird. */
export function DepartureSummary({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t } = wording;
  const { openForm } = useEdit();
  const loft = useLoft();
  const form = <DepartureForm bird={bird} />;
  if (!bird.departureReason)
    return <AddButton variant="soft" label={t('movements.addDeparture')} form={form} />;
  return (
    <View className="-mb-2 border-t border-border pt-1">
      <Row
        label={t(`movements.reasons.${bird.departureReason}`)}
        detail={formatSale(loft, bird, wording)}
        onPress={() => openForm(form)}
      />
    </View>
  );
}
