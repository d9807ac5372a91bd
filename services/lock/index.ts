import type { Platform } from '@/platform';

import { getLockController } from './lockController';
import { readIsLockEnabled } from './lockSetting';

export * from './lockController';
export * from './screenProtection';

/** Shows the system prompt if the lock is on. Resolves to true if the caller may proceed. */
export async function confirmIdentity(platform: Platform, promptMessage: string): Promise<boolean> {
  if (!(await readIsLockEnabled(platform))) return true;
  return (await getLockController(platform).authenticate(promptMessage)) === 'succeeded';
}

/** Resolves once the app is active and not locked. In the background, the lock may already be due. */
export function waitUntilUnlocked(platform: Platform): Promise<void> {
  const { getState, subscribe } = getLockController(platform);
  return new Promise((resolve) => {
    const unsubscribe = subscribe(resolveIfUnlocked);
    function resolveIfUnlocked() {
      const { status, appState } = getState();
      if (status === 'locked' || appState !== 'active') return;
      unsubscribe();
      resolve();
    }
    resolveIfUnlocked();
  });
}

/** Turns the lock off without a prompt. */
export function clearLockSetting(platform: Platform): Promise<void> {
  return getLockController(platform).saveSetting(false);
}
