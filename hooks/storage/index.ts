import { createContext, useEffect, useMemo, useSyncExternalStore } from 'react';

import { usePlatform, useRequiredContext } from '@/hooks/core';
import { createStorageController, type StorageActions } from '@/services/storage';

export const StorageActionsContext = createContext<StorageActions | null>(null);

export const useStorageActions = () => useRequiredContext(StorageActionsContext, 'StorageGate');

/** Holds the database open while the calling component is mounted. */
export function useStorageLifecycle() {
  const platform = usePlatform();
  const controller = useMemo(() => createStorageController(platform), [platform]);

  useEffect(() => {
    void controller.start();
    return () => void controller.stop();
  }, [controller]);

  return { state: useSyncExternalStore(controller.subscribe, controller.getState), actions: controller };
}
