import Palette from 'lucide-react-native/icons/palette';

import { BirdForm } from '@/components/birds/bird-form';
import { VarietyForm } from '@/components/birds/variety-form';
import { AddButton } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { birdsOfVariety } from '@/lib/birds/flock';

export function VarietiesScreen() {
  const { t, language } = useWording();
  const { openForm } = useEdit();
  const loft = useLoft();
  const varieties = (['breed', 'colourVariety'] as const).flatMap((type) =>
    [...loft.all(type)].sort((a, b) => a.name.localeCompare(b.name, language)),
  );
  return (
    <Screen title={t('varieties.title')}>
      <List
        items={varieties}
        keyOf={({ id }) => id}
        renderItem={(variety) => (
          <Card onPress={() => openForm(<VarietyForm variety={variety} />)}>
            <CardHead
              title={variety.name}
              detail={t('birds.count.birds', {
                count: birdsOfVariety[variety.recordType](loft, variety.id).length,
              })}
            >
              <Badge label={t(`birds.fields.${variety.recordType}`)} />
            </CardHead>
          </Card>
        )}
        empty={
          <EmptyState icon={Palette} title={t('varieties.empty.title')} text={t('varieties.empty.text')}>
            <AddButton label={t('birds.add')} form={<BirdForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
