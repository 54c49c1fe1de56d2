import { recordCandling } from '@/lib/breeding/broods';
import { reminderSetting } from '@/lib/breeding/reminders';
import { openDeviceStore } from '@/lib/storage/device-store';
import { wordingIn } from '@/lib/text/wording';
import { openBreedingLoft } from '@/test/support/breeding-loft';

import { createReminderScheduler } from './reminder-scheduler';

async function openScheduler() {
  const { store, storage, run, brood } = await openBreedingLoft();
  const system = { isGranted: true, pending: [] };
  const reminders = {
    requestPermission: jest.fn(async () => system.isGranted),
    isPermitted: async () => system.isGranted,
    replaceAll: jest.fn(async (planned) => {
      system.pending = planned;
    }),
  };
  const device = await openDeviceStore(storage);
  const scheduler = createReminderScheduler({
    device,
    store,
    reminders,
    clock: () => new Date('2026-05-02T12:00'),
    getWording: () => wordingIn('en'),
  });
  return { scheduler, system, reminders, device, run, brood };
}

test('by default nothing is scheduled and no permission is requested', async () => {
  const { scheduler, system, reminders } = await openScheduler();
  await scheduler.refreshReminders();
  expect(system.pending).toEqual([]);
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('enabling schedules the reminders at the chosen hour', async () => {
  const { scheduler, system } = await openScheduler();
  await scheduler.setEnabled(true);
  await scheduler.setHour(17);
  expect(system.pending[0].triggerAt).toEqual(new Date('2026-05-08T17:00'));
});

test('disabling cancels all reminders', async () => {
  const { scheduler, system } = await openScheduler();
  await scheduler.setEnabled(true);
  await scheduler.setEnabled(false);
  expect(system.pending).toEqual([]);
});

test('recording a task removes its reminders', async () => {
  const { scheduler, system, run, brood } = await openScheduler();
  await scheduler.setEnabled(true);
  await run(recordCandling(brood.id, 0));
  await scheduler.refreshReminders();
  expect(system.pending[0].id).toBe('tasks-2026-05-19');
});

test('an unchanged plan is not scheduled again', async () => {
  const { scheduler, reminders } = await openScheduler();
  await scheduler.setEnabled(true);
  await scheduler.refreshReminders();
  expect(reminders.replaceAll).toHaveBeenCalledTimes(1);
});

test('a refused permission leaves the reminder off and stays reported after a refresh', async () => {
  const { scheduler, system, device } = await openScheduler();
  system.isGranted = false;
  await scheduler.setEnabled(true);
  await scheduler.refreshReminders();
  expect(device.get(reminderSetting).isEnabled).toBe(false);
  expect(scheduler.state.getState().problem).toBe('permissionDenied');
});

test('a permission revoked after enabling is reported', async () => {
  const { scheduler, system } = await openScheduler();
  await scheduler.setEnabled(true);
  system.isGranted = false;
  await scheduler.refreshReminders();
  expect(scheduler.state.getState()).toEqual({ problem: 'permissionDenied', nextReminder: undefined });
});

test('a scheduling failure is reported and retried by the next refresh', async () => {
  const { scheduler, system, reminders } = await openScheduler();
  reminders.replaceAll.mockRejectedValueOnce(new Error('Failed to schedule the notification'));
  await scheduler.setEnabled(true);
  expect(scheduler.state.getState().problem).toBe('schedulingFailed');
  await scheduler.refreshReminders();
  expect(system.pending[0].id).toBe('tasks-2026-05-08');
});
