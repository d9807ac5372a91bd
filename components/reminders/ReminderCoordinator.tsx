import { useEffect } from 'react';

import { useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useServiceContext } from '@/hooks/core';
import { useIsLocked } from '@/hooks/lock';
import { startReminderScheduler } from '@/services/reminders';

import { useOpenReminder } from './useOpenReminder';

/** While mounted, keeps the system's notifications up to date and opens those that are tapped. */
export function ReminderCoordinator() {
  const context = useServiceContext();
  const showToast = useShowToast();
  const isLocked = useIsLocked();
  const openReminder = useOpenReminder();

  useEffect(
    () => startReminderScheduler(context, () => showToast({ message: t('reminders.scheduleFailed') })),
    [context, showToast],
  );
  // The platform keeps the last tap for the next subscriber, so a tap under the lock opens after it.
  useEffect(() => {
    if (!isLocked) return context.platform.notifications.subscribeToTaps(openReminder);
  }, [context, isLocked, openReminder]);

  return null;
}
