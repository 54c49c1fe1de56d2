import { isEqual, limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { planReminders, reminderSetting, type Reminder, type Reminders } from '@/lib/breeding/reminders';
import type { LoftStore } from '@/lib/loft/store';
import type { DeviceStore } from '@/lib/storage/device-store';
import type { Wording } from '@/lib/text/wording';
import type { Clock } from '@/lib/time/day';

type ReminderProblem = 'permissionDenied' | 'schedulingFailed';

interface SchedulerDependencies {
  device: DeviceStore;
  store: LoftStore;
  reminders: Reminders;
  clock: Clock;
  getWording(): Wording;
}

/** Keeps the phone's pending notifications equal to the planned reminders. */
export function createReminderScheduler({
  device,
  store,
  reminders,
  clock,
  getWording,
}: SchedulerDependencies) {
  const state = createStore<{ problem: ReminderProblem | undefined; nextReminder: Reminder | undefined }>(
    () => ({
      problem: undefined,
      nextReminder: undefined,
    }),
  );
  const getChannelName = () => getWording().t('reminders.title');
  /** `undefined` while the pending notifications are unknown: at start and after a failure. */
  let scheduled: Reminder[] | undefined;

  async function scheduleReminders() {
    const { isEnabled, hour } = device.get(reminderSetting);
    const needsPermission = isEnabled || state.getState().problem === 'permissionDenied';
    const isDenied = needsPermission && !(await reminders.isPermitted());
    const planned =
      isEnabled && !isDenied ? await planReminders(await store.whenOpen(), clock(), hour, getWording()) : [];
    if (!isEqual(planned, scheduled)) {
      scheduled = undefined;
      await reminders.replaceAll(planned, getChannelName());
      scheduled = planned;
    }
    state.setState({ problem: isDenied ? 'permissionDenied' : undefined, nextReminder: planned[0] });
  }

  /** Calls run one at a time and never reject: a failure is reported in `state`. */
  const refreshReminders = limitAsync(
    () =>
      scheduleReminders().catch(() =>
        state.setState({ problem: 'schedulingFailed', nextReminder: undefined }),
      ),
    1,
  );

  async function saveSetting(changes: Partial<typeof reminderSetting.initial>) {
    await device.set(reminderSetting, { ...device.get(reminderSetting), ...changes });
    await refreshReminders();
  }

  return {
    state,
    refreshReminders,
    setHour: (hour: number) => saveSetting({ hour }),
    /** Enabling requests the permission. If it is refused, the reminder stays off and `state` says why. */
    async setEnabled(isEnabled: boolean) {
      const isDenied = isEnabled && !(await reminders.requestPermission(getChannelName()));
      state.setState({ problem: isDenied ? 'permissionDenied' : undefined });
      if (!isDenied) await saveSetting({ isEnabled });
    },
  };
}
