import { CommonActions, useNavigation } from '@react-navigation/native';
import { memoize } from 'es-toolkit';
import { useEffect } from 'react';

import { useApp, type App } from '@/context/app-context';
import { createReminderScheduler } from '@/lib/calendar/reminder-scheduler';

import { getWording, useScheduleRefresh } from './use-schedule-refresh';

const getReminderScheduler = memoize((app: App) => createReminderScheduler({ ...app, getWording }));

/** The app's single scheduler of daily reminders. */
export const useReminderScheduler = () => getReminderScheduler(useApp());

/** Keeps the reminders scheduled, and opens "Today in the loft" when one is tapped. */
export function useReminderScheduling() {
  const { reminders } = useApp();
  const navigation = useNavigation();
  useScheduleRefresh(useReminderScheduler().refreshReminders);
  useEffect(
    () =>
      reminders.subscribeToTaps(() =>
        navigation.dispatch(CommonActions.navigate('broods', { screen: 'Broods', pop: true })),
      ),
    [reminders, navigation],
  );
}
