import { type Action, Banner, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { addMonths, getMonthOf } from '@/domain/dates';
import { usePlatform, useToday } from '@/hooks/core';
import {
  usePermissionState,
  useRequestNotificationPermission,
  useSetPermissionBannerDismissed,
  useUpcomingReminders,
} from '@/hooks/reminders';
import { useMonthTotals } from '@/hooks/reports';

interface BannerOptions {
  /** For screens about reminders, where the banner cannot be dismissed. */
  isPersistent?: boolean;
}

function useHasRecentActivity(): boolean {
  const month = getMonthOf(useToday());
  const queries = [useMonthTotals(month), useMonthTotals(addMonths(month, -1))];
  return queries.some(({ data }) => data?.participated);
}

function MissingPermissionBanner({
  permission,
  isPersistent,
}: BannerOptions & { permission: 'denied' | 'undetermined' }) {
  const { systemSettings } = usePlatform();
  const reminders = useUpcomingReminders().data ?? [];
  const hasRecentActivity = useHasRecentActivity();
  const requestPermission = useRequestNotificationPermission();
  const setDismissed = useSetPermissionBannerDismissed();
  const runAction = useActionRunner();

  // The report reminder is planned from the first launch, but matters only once there is something to report.
  if (!reminders.some(({ kind }) => kind !== 'report' || hasRecentActivity || isPersistent)) return null;

  const isDenied = permission === 'denied';
  const actions: Action[] = [
    {
      label: t(`reminders.permission.${permission}.action`),
      onPress: () => runAction(isDenied ? systemSettings.openAppSettings : requestPermission),
    },
  ];
  if (!isPersistent)
    actions.push({
      label: t('reminders.permission.dismiss'),
      onPress: () => runAction(() => setDismissed(true)),
    });
  return (
    <Banner
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'notifications-off' : 'notifications'}
      title={t(`reminders.permission.${permission}.title`)}
      message={t(`reminders.permission.${permission}.message`)}
      actions={actions}
    />
  );
}

/** Shows while the missing permission blocks a reminder. Once dismissed, it returns only with a new appointment. */
export function NotificationPermissionBanner({ isPersistent }: BannerOptions) {
  const state = usePermissionState().data;
  if (!state || state.permission === 'granted' || (state.isBannerDismissed && !isPersistent)) return null;
  return <MissingPermissionBanner permission={state.permission} isPersistent={isPersistent} />;
}
