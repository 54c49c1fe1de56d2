import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const tapResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
const reminder = {
  id: 'tasks-2026-05-26',
  triggerAt: new Date('2026-05-26T08:00'),
  title: 'Today in the loft',
  body: 'Ring 2 chicks: Box 1',
};

beforeEach(() => jest.clearAllMocks());

test('a refused permission resolves to false', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await reminders.requestPermission('Daily reminder')).toBe(false);
});

test('only Android has a channel, created before the permission prompt', async () => {
  let channelNamesAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelNamesAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    return { granted: true };
  });
  await reminders.requestPermission('Tägliche Erinnerung');
  expect(channelNamesAtPrompt).toEqual(isAndroid ? ['Tägliche Erinnerung'] : []);
});

test('a blocked channel counts as not permitted on Android only', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await reminders.isPermitted()).toBe(!isAndroid);
});

test('a reminder is scheduled with a date trigger on the channel', async () => {
  await reminders.replaceAll([reminder], 'Daily reminder');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'tasks-2026-05-26',
    content: { title: 'Today in the loft', body: 'Ring 2 chicks: Box 1', sound: true },
    trigger: { type: 'date', date: reminder.triggerAt, channelId: 'daily-reminder' },
  });
});

test('only notifications that are no longer planned are cancelled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'tasks-2026-05-25' },
    { identifier: reminder.id },
  ]);
  await reminders.replaceAll([reminder], 'Daily reminder');
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['tasks-2026-05-25']]);
});

test('a tap that launched the app is delivered on subscription and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs reaches the listener', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(tapResponse);
  expect(listener).toHaveBeenCalledTimes(1);
});
