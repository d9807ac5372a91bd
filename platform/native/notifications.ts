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

function toPermission(response: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return response.granted ? 'granted' : response.status;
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
    async schedule({ identifier, title, body, triggerTimeMs }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        // iOS lists a date trigger as a relative interval, so the instant is also stored in `data`.
        content: { title, body, sound: true, data: { triggerTimeMs } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTimeMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (identifier) => ExpoNotifications.cancelScheduledNotificationAsync(identifier),
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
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
