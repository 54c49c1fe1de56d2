import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder, Reminders } from '@/lib/breeding/reminders';

const CHANNEL_ID = 'daily-reminder';

// Without a handler, a reminder that is due while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On Android the user can block the channel while the app's permission stays granted. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

const scheduleReminder = ({ id, triggerAt, title, body }: Reminder) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });

export const reminders: Reminders = {
  async requestPermission(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    await saveChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted && !(await isChannelBlocked());
  },

  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted && !(await isChannelBlocked()),
  openSystemSettings: () => Linking.openSettings(),

  async replaceAll(planned, channelName) {
    // Only obsolete ids are cancelled, so an interruption never leaves the user without reminders.
    // They go first, to stay within iOS's limit on pending notifications.
    const plannedIds = new Set(planned.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!plannedIds.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (planned.length > 0) await saveChannel(channelName);
    await Promise.all(planned.map(scheduleReminder));
  },

  subscribeToTaps(listener) {
    function handleTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
