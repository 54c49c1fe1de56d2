import { useEdit } from '@/components/editing/use-edit';
import { Button } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { ringWithYear } from '@/lib/birds/ring';
import { repairDanglingReferences, type DanglingReferences } from '@/lib/sync/duplicates';

export function DanglingCard({ references }: { references: DanglingReferences }) {
  const { t } = useWording();
  const { commit } = useEdit();
  const ring = ringWithYear(references.target);
  return (
    <Card>
      <CardHead title={ring} />
      <Text className="text-sm">{t('sync.dangling.text', { count: references.records.length })}</Text>
      <Button
        variant="soft"
        label={t('sync.dangling.repair')}
        onPress={() =>
          commit(repairDanglingReferences(references), { done: t('sync.dangling.done', { ring }) })
        }
      />
    </Card>
  );
}
