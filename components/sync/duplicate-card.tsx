import { View } from 'react-native';

import { BirdLink } from '@/components/birds/bird-card';
import { useEdit } from '@/components/editing/use-edit';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { ringWithYear } from '@/lib/birds/ring';
import { childrenOf, pairsOfBird } from '@/lib/loft/relations';
import type { Bird } from '@/lib/records';
import {
  listConflictingGroups,
  listEntries,
  mergeDuplicates,
  type DuplicatePair,
} from '@/lib/sync/duplicates';

import { ComparisonSheet } from './comparison-sheet';

export function DuplicateCard({ pair }: { pair: DuplicatePair }) {
  const { t, moment } = useWording();
  const { commit, openForm } = useEdit();
  const loft = useLoft();
  const ring = ringWithYear(pair.original);

  function openComparison() {
    const groups = listConflictingGroups(loft, pair);
    const describeVersion = (record: Bird) => ({
      record,
      label: t('sync.duplicate.entered', { time: moment(record.createdAt) }),
    });
    const done = t('sync.duplicate.done', { count: 1 });
    openForm(
      <ComparisonSheet
        title={ring}
        intro={t(groups.length > 0 ? 'sync.duplicate.introWithChoices' : 'sync.duplicate.intro')}
        groups={groups}
        preselected={describeVersion(pair.original)}
        alternative={describeVersion(pair.duplicate)}
        submitLabel={t('sync.duplicate.merge')}
        onSubmit={async (fields, onRefusal) =>
          Boolean(await commit(mergeDuplicates([pair], fields), { done, onRefusal, isRepair: true }))
        }
      />,
    );
  }

  return (
    <Card>
      <CardHead title={ring}>
        <Badge tint="danger" label={t('sync.duplicate.badge')} />
      </CardHead>
      <Text className="text-sm">{t('sync.duplicate.text')}</Text>
      {[pair.original, pair.duplicate].map((bird) => (
        <View key={bird.id} className="gap-1">
          <BirdLink bird={bird} />
          <Text variant="muted" className="px-3">
            {t('sync.duplicate.links', {
              young: childrenOf(loft, bird.id).length,
              pairs: pairsOfBird(loft, bird.id).length,
              entries: listEntries(loft, bird.id).length,
            })}
          </Text>
        </View>
      ))}
      <Button variant="soft" label={t('sync.duplicate.merge')} onPress={openComparison} />
    </Card>
  );
}
