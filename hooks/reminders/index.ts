import { useMemo } from 'react';

import type { Reminder } from '@/domain/reminders';
import {
  type QueryState,
  useCurrentDateTime,
  useServiceMutation,
  useServiceQuery,
  useToday,
} from '@/hooks/core';
import {
  getPermissionState,
  getReminderPlan,
  getReminderSettings,
  REMINDER_TOPICS,
  requestNotificationPermission,
  setPermissionBannerDismissed,
  updateReminderSettings,
} from '@/services/reminders';

export function useUpcomingReminders(): QueryState<Reminder[]> {
  const currentDateTime = useCurrentDateTime();
  const { data, isError, refetch } = useServiceQuery({
    queryKey: ['reminderPlan', useToday()],
    topics: REMINDER_TOPICS,
    read: getReminderPlan,
  });
  const reminders = useMemo(
    () => data?.filter(({ remindAt }) => remindAt > currentDateTime),
    [data, currentDateTime],
  );
  return { data: reminders, isError, refetch };
}

export function useReminderSettings() {
  return useServiceQuery({
    queryKey: ['reminderSettings'],
    topics: ['reminders'],
    read: getReminderSettings,
  });
}

export function usePermissionState() {
  return useServiceQuery({
    queryKey: ['notificationPermission'],
    topics: ['reminders'],
    read: getPermissionState,
  });
}

export const useUpdateReminderSettings = () => useServiceMutation(updateReminderSettings);
export const useRequestNotificationPermission = () => useServiceMutation(requestNotificationPermission);
export const useSetPermissionBannerDismissed = () => useServiceMutation(setPermissionBannerDismissed);
