import { useCallback } from 'react';

import { Banner, RetryBanner } from '@/components/ui/banner';
import { Row, RowGroup } from '@/components/ui/rows';
import { Busy } from '@/components/ui/states';
import { useApp } from '@/context/app-context';
import { useAsync } from '@/hooks/use-async';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';
import { listSnapshots, type Snapshot } from '@/lib/transfer/snapshot-files';

export function SnapshotList({ onSelect }: { onSelect(snapshot: Snapshot): unknown }) {
  const { t, say, moment, number } = useWording();
  const { files } = useApp();
  const loadSnapshots = useCallback(
    () => listSnapshots(files).catch(rethrowAsRefusal('transfer.snapshots.listFailed')),
    [files],
  );
  const { value: snapshots, failure, retry } = useAsync(loadSnapshots);

  if (failure) {
    return <RetryBanner text={say(failure)} onRetry={retry} />;
  }
  if (!snapshots) return <Busy />;
  if (!snapshots.length) return <Banner tint="neutral" text={t('transfer.snapshots.empty')} />;
  return (
    <RowGroup>
      {snapshots.map((snapshot) => (
        <Row
          key={snapshot.source.name}
          label={moment(snapshot.createdAt.toISOString())}
          detail={dotted(
            t(`transfer.snapshots.kinds.${snapshot.kind}`),
            t('transfer.snapshots.birds', { count: snapshot.birdCount, total: number(snapshot.birdCount) }),
          )}
          onPress={() => onSelect(snapshot)}
        />
      ))}
    </RowGroup>
  );
}
