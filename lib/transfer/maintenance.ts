import { z } from 'zod';

import { removeUnusedPhotoFiles } from '@/lib/photos/cleanup';
import { defineSetting, type DeviceStore } from '@/lib/storage/device-store';
import { dayOf, type Day } from '@/lib/time/day';

import type { TransferDependencies } from './dependencies';
import { createDailySnapshot } from './snapshots';

/** Keeps maintenance clear of the app's start and of the edit that triggered it. */
export const MAINTENANCE_DELAY_MS = 3000;

/** Whether the last attempt at a daily snapshot failed. Settings reports it. */
export const snapshotFailedSetting = defineSetting('snapshotFailed', z.boolean(), false);

/**
 * Creates the daily snapshot after the start, and after a change if today has none yet. Removes unused
 * photo files once.
 */
export function startStorageMaintenance(dependencies: TransferDependencies & { device: DeviceStore }) {
  const { store, device, clock } = dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedDay: Day | undefined;

  async function updateDailySnapshot() {
    const today = dayOf(clock());
    // A retry after every edit would keep filling a disk that is nearly full.
    if (failedDay === today) return;
    await createDailySnapshot(dependencies).catch(() => (failedDay = today));
    const hasFailed = failedDay === today;
    if (device.get(snapshotFailedSetting) !== hasFailed) await device.set(snapshotFailedSetting, hasFailed);
  }

  /** Does nothing while another task is scheduled or running. */
  function scheduleTask(task: () => Promise<void>) {
    timer ??= setTimeout(() => {
      task()
        .catch((error: unknown) => console.warn('Storage maintenance failed', error))
        .finally(() => (timer = undefined));
    }, MAINTENANCE_DELAY_MS);
  }

  scheduleTask(() => updateDailySnapshot().finally(() => removeUnusedPhotoFiles(dependencies)));
  const scheduleSnapshot = () => scheduleTask(updateDailySnapshot);
  const unsubscribe = store.state.subscribe(scheduleSnapshot);
  return {
    scheduleSnapshot,
    stopMaintenance() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
