import { uniq } from 'es-toolkit';

import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { findBirdsByPriceEntry } from '@/lib/finances/actions';
import { formatCategory } from '@/lib/finances/categories';
import type { FinanceEntry } from '@/lib/records';

export function FinanceCard({ entry, onPress }: { entry: FinanceEntry; onPress(): void }) {
  const wording = useWording();
  const loft = useLoft();
  const isIncome = entry.type === 'income';
  const [bird] = findBirdsByPriceEntry(loft, entry.id);
  const contact = loft.get('contact', isIncome ? bird?.buyerId : bird?.sellerId);
  const details = uniq([bird && ringWithYear(bird), entry.note, contact?.name]);
  return (
    <Card className="gap-0" onPress={onPress}>
      <CardHead title={formatCategory(entry.category, wording)}>
        <Text variant="strong" tabular className={isIncome ? 'text-primary' : 'text-foreground'}>
          {`${isIncome ? '+' : '−'}${wording.money(entry.amountCents, entry.currency)}`}
        </Text>
      </CardHead>
      <Text variant="muted">{dotted(wording.day(entry.date, 'dayMonth'), ...details)}</Text>
    </Card>
  );
}
