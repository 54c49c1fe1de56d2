import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useSyncState } from '@/hooks/use-cloud-sync';
import { useLoftState } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { getStatus, isDeleting, lastSyncSetting, modeSetting, type Progress } from '@/lib/sync/state';

function SyncProgress({ operation, doneCount, totalCount }: Progress) {
  const { t, number } = useWording();
  const label = t(`sync.progress.${operation}`, { done: number(doneCount), total: number(totalCount) });
  return (
    <View className="gap-1">
      <ProgressBar share={totalCount && doneCount / totalCount} label={label} />
      <Text variant="muted" tabular>
        {label}
      </Text>
    </View>
  );
}

export function SyncStatus() {
  const { t, moment, number } = useWording();
  const { sync } = useApp();
  const mode = useSetting(modeSetting);
  const lastSyncAt = useSetting(lastSyncSetting);
  const isStoreDamaged = useLoftState(({ damage }) => damage.length > 0);
  const state = useSyncState();
  const { progress, failure, unsentCount, rejectedCount, unreadableCount } = state;
  const status = getStatus(mode, state, isStoreDamaged);
  return (
    <View className="gap-3 py-3">
      <View accessible>
        <Text className="font-semibold">{t(`sync.status.${status}`)}</Text>
        <Text variant="muted">
          {lastSyncAt ? t('sync.lastSync', { time: moment(lastSyncAt) }) : t('sync.neverSynced')}
        </Text>
        {unsentCount > 0 && !isDeleting(mode) && (
          <Text variant="muted">
            {t('sync.waiting', { count: unsentCount, number: number(unsentCount) })}
          </Text>
        )}
      </View>
      {progress && <SyncProgress {...progress} />}
      {failure && (
        <Banner
          tint={failure === 'offline' || failure === 'timeout' ? 'neutral' : 'danger'}
          text={`${t(`sync.errors.${failure}`)} ${t('sync.willRetry')}`}
        />
      )}
      {rejectedCount > 0 && <Banner tint="danger" text={t('sync.rejected', { count: rejectedCount })} />}
      {unreadableCount > 0 && <Banner text={t('sync.unreadable', { count: unreadableCount })} />}
      {status === 'paused' ? (
        <Banner tint="danger" text={t('sync.pausedForRepair')} />
      ) : (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t(failure || isDeleting(mode) ? 'common.retry' : 'sync.syncNow')}
          disabled={state.isRunning}
          onPress={sync.syncNow}
        />
      )}
    </View>
  );
}
