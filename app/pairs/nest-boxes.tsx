import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { BoxForm } from '@/components/pairs/box-form';
import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { boxesInOrder, occupantsOf } from '@/lib/breeding/boxes';
import { matesOf } from '@/lib/breeding/labels';

export function NestBoxesScreen() {
  const wording = useWording();
  const { t } = wording;
  const { openForm } = useEdit();
  const loft = useLoft();
  const boxes = boxesInOrder(loft).map((box) => ({ box, pair: occupantsOf(loft, box.id) }));
  return (
    <Screen
      title={t('boxes.title')}
      subtitle={
        boxes.length > 0 &&
        t('boxes.count', { free: boxes.filter(({ pair }) => !pair).length, total: boxes.length })
      }
      actions={<HeaderAdd label={t('boxes.add')} form={<BoxForm />} />}
    >
      <List
        items={boxes}
        keyOf={({ box }) => box.id}
        renderItem={({ box, pair }) => (
          <Card className="gap-1" onPress={() => openForm(<BoxForm box={box} />)}>
            <CardHead
              title={t('boxes.named', { code: box.code })}
              detail={pair && matesOf(loft, pair, wording)}
            >
              <Badge label={t(pair ? 'boxes.taken' : 'boxes.free')} tint={pair ? 'neutral' : 'good'} />
            </CardHead>
            {box.note ? <Text className="text-sm">{box.note}</Text> : null}
          </Card>
        )}
        empty={
          <EmptyState icon={LayoutGrid} title={t('boxes.empty.title')} text={t('boxes.empty.text')}>
            <AddButton label={t('boxes.add')} form={<BoxForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
