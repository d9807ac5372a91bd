import { useSyncExternalStore } from 'react';

import { usePlatform } from '@/hooks/core';
import { getLockController, type LockController, type LockState } from '@/services/lock';

export function useLockController(): LockController {
  return getLockController(usePlatform());
}

export function useLockState(): LockState {
  const { subscribe, getState } = useLockController();
  return useSyncExternalStore(subscribe, getState);
}

/** True while the lock hides the app's content. */
export function useIsLocked(): boolean {
  const { subscribe, getState } = useLockController();
  return useSyncExternalStore(subscribe, () => getState().status === 'locked');
}
