import type { Platform } from '@/platform';

const LOCK_SETTING_KEY = 'sheaf.lockEnabled';

export type LockSetting = 'on' | 'off' | 'unreadable';

export function readLockSetting({ secrets }: Platform): Promise<LockSetting> {
  return secrets.getItem(LOCK_SETTING_KEY).then(
    (value) => (value === null ? 'off' : 'on'),
    () => 'unreadable',
  );
}

export function writeLockSetting({ secrets }: Platform, setting: 'on' | 'off'): Promise<void> {
  return setting === 'on' ? secrets.setItem(LOCK_SETTING_KEY, 'true') : secrets.removeItem(LOCK_SETTING_KEY);
}
