import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/constants/text';
import type { NotificationPermission, Notifications } from '@/platform/notifications';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.title'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** On Android the user can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

/** Android 13 and later report the status `denied` before the first prompt, so `canAskAgain` decides. */
async function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A date trigger is a fixed instant on both systems. Only iOS has a trigger for one local date and time. */
function createTrigger(
  triggerTimeMs: number,
  localDateTime: string,
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: triggerTimeMs, channelId: CHANNEL_ID };
  const [year, month, day, hour, minute] = localDateTime.split(/\D/).map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        triggerTimeMs: Number(content.data?.triggerTimeMs),
      }));
    },
    async schedule({ identifier, title, body, triggerTimeMs }, localDateTime) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        // iOS lists no instant for a trigger, so the instant is also stored in `data`.
        content: { title, body, sound: true, data: { triggerTimeMs } },
        trigger: createTrigger(triggerTimeMs, localDateTime),
      });
    },
    cancel: (identifier) => ExpoNotifications.cancelScheduledNotificationAsync(identifier),
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
      ExpoNotifications.clearLastNotificationResponse();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse) {
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
