import { permissionHistoryStore } from '@/db/reminders';
import type { NotificationPermission } from '@/platform/notifications';
import { commitChange, type ServiceContext } from '@/services/context';

interface PermissionState {
  permission: NotificationPermission;
  isBannerDismissed: boolean;
}

export async function getPermissionState({ database, platform }: ServiceContext): Promise<PermissionState> {
  const permission = await platform.notifications.getPermission();
  const { hasRequestedPermission, isBannerDismissed } = await permissionHistoryStore.read(database);
  // Android allows a second prompt after a refusal. Sheaf prompts once, then links to the system settings.
  const isRefused = permission === 'undetermined' && hasRequestedPermission;
  return { permission: isRefused ? 'denied' : permission, isBannerDismissed };
}

export async function requestNotificationPermission(context: ServiceContext): Promise<void> {
  await context.platform.notifications.requestPermission();
  await commitChange(context, ['reminders'], (transaction) =>
    permissionHistoryStore.update(transaction, { hasRequestedPermission: true, isBannerDismissed: false }),
  );
}

export function setPermissionBannerDismissed(
  context: ServiceContext,
  isBannerDismissed: boolean,
): Promise<void> {
  return commitChange(context, ['reminders'], (transaction) =>
    permissionHistoryStore.update(transaction, { isBannerDismissed }),
  );
}

/** For a reminder that the user has just set: shows the system's prompt, or the banner if that was refused. */
export async function offerNotificationPermission(context: ServiceContext): Promise<void> {
  const { permission, isBannerDismissed } = await getPermissionState(context);
  if (permission === 'undetermined') await requestNotificationPermission(context);
  else if (isBannerDismissed) await setPermissionBannerDismissed(context, false);
}
