import { type PropsWithChildren, useEffect } from 'react';

import { usePlatform } from '@/hooks/core';
import { StorageActionsContext, StorageFaultContext, useStorageLifecycle } from '@/hooks/storage';

import { DeletionProgressScreen } from './DeletionProgressScreen';
import { RecoveryNavigator } from './RecoveryNavigator';
import { ServicesProvider } from './ServicesProvider';

/** Renders `children` while the database is open, and the recovery screens while it cannot be used. */
export function StorageGate({ children }: PropsWithChildren) {
  const { systemUi } = usePlatform();
  const { state, actions } = useStorageLifecycle();
  const hasContent = state.status !== 'closed';

  useEffect(() => {
    if (hasContent) systemUi.hideSplashScreen();
  }, [systemUi, hasContent]);

  return (
    <StorageActionsContext value={actions}>
      {state.status === 'open' && (
        // The key resets the query cache and the navigation state even if React skips the state in between.
        <ServicesProvider key={state.sessionId} context={state.context}>
          {children}
        </ServicesProvider>
      )}
      {state.status === 'failed' && (
        <StorageFaultContext value={state.fault}>
          <RecoveryNavigator key={state.fault} fault={state.fault} />
        </StorageFaultContext>
      )}
      {state.status === 'deleting' && <DeletionProgressScreen />}
    </StorageActionsContext>
  );
}
