import Eye from 'lucide-react-native/icons/eye';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { IconTile } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import type { HealthDetails } from '@/lib/health/groups';

const ICONS = { vaccination: Syringe, treatment: Pill, observation: Eye };

interface HealthCardProps {
  details: HealthDetails;
  /** A ring number or a count of birds. */
  birdsLabel?: string;
  onPress?(): void;
}

export function HealthCard({ details, birdsLabel, onPress }: HealthCardProps) {
  const { t, day } = useWording();
  const { date, kind, product, dose, batch, notes } = details;
  const kindLabel = t(`health.kinds.${kind}`);
  const dosage = dotted(dose, batch && t('health.batchNumber', { batch }));
  return (
    <Card className="flex-row items-start" onPress={onPress}>
      <IconTile icon={ICONS[kind]} />
      <View className="flex-1 gap-0.5">
        <CardHead title={product || kindLabel}>{birdsLabel ? <Badge label={birdsLabel} /> : null}</CardHead>
        <Text variant="muted">{dotted(day(date, 'short'), product && kindLabel)}</Text>
        {dosage ? <Text className="text-sm">{dosage}</Text> : null}
        {notes ? <Text className="text-sm">{notes}</Text> : null}
      </View>
    </Card>
  );
}
