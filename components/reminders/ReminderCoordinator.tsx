import { useEffect } from 'react';

import { useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useServiceContext } from '@/hooks/core';
import { startReminderScheduler } from '@/services/reminders';

import { useOpenReminder } from './useOpenReminder';

/** While mounted, keeps the system's notifications up to date and opens those that are tapped. */
export function ReminderCoordinator() {
  const context = useServiceContext();
  const showToast = useShowToast();
  const openReminder = useOpenReminder();

  useEffect(
    () => startReminderScheduler(context, () => showToast({ message: t('reminders.scheduleFailed') })),
    [context, showToast],
  );
  useEffect(() => context.platform.notifications.subscribeToTaps(openReminder), [context, openReminder]);

  return null;
}
