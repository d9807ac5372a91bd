export function NotificationPermissionBanner() {
  return null;
}
