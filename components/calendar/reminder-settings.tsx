import { range } from 'es-toolkit';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { pickOption } from '@/components/ui/option-sheet';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { useApp } from '@/context/app-context';
import { useReminderScheduler } from '@/hooks/use-reminder-scheduling';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { reminderSetting } from '@/lib/breeding/reminders';
import { dayOf } from '@/lib/time/day';

const HOURS = range(4, 23);

export function ReminderSettings() {
  const { t, day } = useWording();
  const { reminders } = useApp();
  const scheduler = useReminderScheduler();
  const { problem, nextReminder } = useStore(scheduler.state);
  const { isEnabled, hour } = useSetting(reminderSetting);

  const formatHour = (value: number) => t('reminders.hour', { hour: value });

  function formatStatus() {
    if (!isEnabled || problem) return t('reminders.hint');
    if (!nextReminder) return t('reminders.nothingDue');
    return t('reminders.next', { date: day(dayOf(nextReminder.triggerAt), 'weekday') });
  }

  async function pickHour() {
    const options = HOURS.map((value) => ({ value, label: formatHour(value) }));
    const picked = await pickOption({ title: t('reminders.time'), options, value: hour });
    if (picked) await scheduler.setHour(picked.value);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('reminders.title')}
          detail={formatStatus()}
          on={isEnabled}
          onChange={scheduler.setEnabled}
        />
        {isEnabled && <Row label={t('reminders.time')} detail={formatHour(hour)} onPress={pickHour} />}
      </RowGroup>
      {problem && (
        <Banner tint={isEnabled ? 'danger' : 'info'} text={t(`reminders.problems.${problem}`)}>
          {problem === 'permissionDenied' ? (
            <Button
              variant="banner"
              label={t('common.openSystemSettings')}
              onPress={() => reminders.openSystemSettings()}
            />
          ) : (
            <Button variant="banner" label={t('common.retry')} onPress={scheduler.refreshReminders} />
          )}
        </Banner>
      )}
    </>
  );
}
