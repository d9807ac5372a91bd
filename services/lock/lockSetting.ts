import type { Platform } from '@/platform';

// On iOS the entry survives a reinstall, as the other secrets do. It stays in force, and onboarding shows it.
const LOCK_SETTING_KEY = 'sheaf.lockEnabled';

/** Fails closed: resolves to true if the secure store is unreadable. Unlocking does not depend on the store. */
export function readIsLockEnabled({ secrets }: Platform): Promise<boolean> {
  return secrets.getItem(LOCK_SETTING_KEY).then(
    (value) => value !== null,
    () => true,
  );
}

export function writeIsLockEnabled({ secrets }: Platform, isEnabled: boolean): Promise<void> {
  return isEnabled ? secrets.setItem(LOCK_SETTING_KEY, 'true') : secrets.removeItem(LOCK_SETTING_KEY);
}
