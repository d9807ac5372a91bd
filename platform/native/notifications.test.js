// The responses are those that expo-notifications' Kotlin and Swift sources construct.
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  ['before the first prompt', { status: 'denied', canAskAgain: true }, null, 'undetermined'],
  ['after a final refusal', { status: 'denied', canAskAgain: false }, null, 'denied'],
  ['once allowed', { status: 'granted', canAskAgain: true }, { importance: 6 }, 'granted'],
  ['with the channel turned off', { status: 'granted', canAskAgain: true }, { importance: 2 }, 'denied'],
])('getPermission maps the response of Android 13 %s', async (_name, response, channel, expected) => {
  Platform.OS = 'android';
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await createNotifications().getPermission()).toBe(expected);
});

test.each([
  ['android', { type: 'date', date: 1_800_432_300_000, channelId: 'reminders' }],
  ['ios', { type: 'calendar', year: 2027, month: 1, day: 20, hour: 9, minute: 5 }],
])('schedule on %s uses the trigger %j', async (systemName, trigger) => {
  Platform.OS = systemName;
  const notification = {
    identifier: 'visit:1',
    title: 'Title',
    body: 'Body',
    triggerTimeMs: 1_800_432_300_000,
  };
  await createNotifications().schedule(notification, '2027-01-20T09:05');
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ identifier: 'visit:1', trigger }),
  );
});
