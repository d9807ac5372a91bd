import type { Platform } from '@/platform';

import { readLockSetting, writeLockSetting } from './lockSetting';

/** Shows the system prompt if the lock is on. Resolves to true if the caller may proceed. */
export async function confirmIdentity(platform: Platform, promptMessage: string): Promise<boolean> {
  if ((await readLockSetting(platform)) === 'off') return true;
  if ((await platform.authentication.getEnrolledLevel()) === 'none') return true;
  return (await platform.authentication.authenticate(promptMessage)) === 'succeeded';
}

/** Turns the lock off without a prompt. */
export function clearLockSetting(platform: Platform): Promise<void> {
  return writeLockSetting(platform, 'off');
}
