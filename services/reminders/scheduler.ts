import { hasNewAppointment } from '@/domain/reminders';
import type { ServiceContext } from '@/services/context';
import { getDeviceTimeZone } from '@/utils/timeZone';

import { offerNotificationPermission } from './permission';
import { REMINDER_TOPICS } from './plan';
import { isDatabaseOpen, reconcileReminders, type Reconciliation } from './reconcileReminders';

/** React Native has no event for a change of time zone. */
const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

/**
 * Reconciles now, after each write, on return to the foreground and when the time zone changes.
 * Requests that arrive during a run are merged into one further run. Returns the function that stops it.
 */
export function startReminderScheduler(
  context: ServiceContext,
  onError: (error: unknown) => void,
): () => void {
  let queueTail = Promise.resolve();
  let isQueued = false;
  let lastResult: Reconciliation | undefined;
  // Android lists its stored requests, not its alarms. A force stop drops the alarms, and granting the
  // exact-alarm permission does not upgrade them, so each launch and each return sets them all again.
  let areAlarmsUnverified = true;

  async function runReconciliation() {
    const shouldRescheduleAll = areAlarmsUnverified;
    areAlarmsUnverified = false;
    isQueued = false;
    const previousResult = lastResult;
    lastResult = await reconcileReminders(context, { shouldRescheduleAll });
    if (!previousResult) return;
    const { plan, permission, timeZoneName } = lastResult;
    if (permission !== previousResult.permission || timeZoneName !== previousResult.timeZoneName)
      context.changes.emit(['reminders']);
    if (permission !== 'granted' && hasNewAppointment(previousResult.plan, plan))
      await offerNotificationPermission(context);
  }

  function requestReconciliation() {
    if (isQueued) return;
    isQueued = true;
    queueTail = queueTail.then(runReconciliation).catch(async (error) => {
      if (await isDatabaseOpen(context)) onError(error);
    });
  }

  const unsubscribeFromChanges = context.changes.subscribe((topics) => {
    if (topics.some((topic) => REMINDER_TOPICS.includes(topic))) requestReconciliation();
  });
  const unsubscribeFromAppState = context.platform.appState.subscribe((state) => {
    if (state !== 'active') return;
    areAlarmsUnverified = true;
    requestReconciliation();
  });
  const intervalId = setInterval(() => {
    if (lastResult && getDeviceTimeZone().name !== lastResult.timeZoneName) requestReconciliation();
  }, TIME_ZONE_POLL_INTERVAL_MS);
  requestReconciliation();

  return () => {
    unsubscribeFromChanges();
    unsubscribeFromAppState();
    clearInterval(intervalId);
  };
}
