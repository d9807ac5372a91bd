import { createContext, useEffect, useMemo, useSyncExternalStore } from 'react';

import { usePlatform, useRequiredContext } from '@/hooks/core';
import { createStorageController, type StorageActions, type StorageFault } from '@/services/storage';

export const StorageActionsContext = createContext<StorageActions | null>(null);

/** The fault whose recovery screens are shown, or null while the database is open. */
export const StorageFaultContext = createContext<StorageFault | null>(null);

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
