import { orderBy } from 'es-toolkit';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import { RingStockForm } from '@/components/broods/ring-stock-form';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { freeRings, runLength } from '@/lib/breeding/ring-stock';
import { breedName } from '@/lib/catalogue';

export function RingStockScreen() {
  const { t, language } = useWording();
  const { openForm } = useEdit();
  const loft = useLoft();
  return (
    <Screen title={t('rings.title')} actions={<HeaderAdd label={t('rings.add')} form={<RingStockForm />} />}>
      <List
        items={orderBy(loft.all('ringStock'), ['year', 'firstRing'], ['desc', 'asc'])}
        keyOf={({ id }) => id}
        renderItem={(stock) => {
          const free = freeRings(loft, stock);
          return (
            <Card className="gap-1" onPress={() => openForm(<RingStockForm stock={stock} />)}>
              <CardHead
                title={`${stock.firstRing} – ${stock.lastNumber}`}
                detail={dotted(String(stock.year), breedName(loft, stock.breedId, language))}
              >
                <Badge
                  label={t('rings.free', { free: free.length, total: runLength(stock) })}
                  tint={free.length ? 'good' : 'neutral'}
                />
              </CardHead>
              {free[0] && (
                <Text tabular className="text-sm">
                  {t('rings.next', { ring: free[0] })}
                </Text>
              )}
            </Card>
          );
        }}
        empty={
          <EmptyState icon={CircleDot} title={t('rings.empty.title')} text={t('rings.empty.text')}>
            <AddButton label={t('rings.add')} form={<RingStockForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
