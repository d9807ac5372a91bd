import { type PropsWithChildren, useEffect, useState } from 'react';

import { EmptyState, ErrorState, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { usePlatform } from '@/hooks/core';
import type { ServiceContext } from '@/services/context';
import { openStorage, SchemaVersionError } from '@/services/storage';

import { ServicesProvider } from './ServicesProvider';

type StorageState =
  { status: 'opening' } | { status: 'open'; context: ServiceContext } | { status: 'failed'; error: unknown };

/** Renders `children` once the database is open. */
export function StorageGate({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const [state, setState] = useState<StorageState>({ status: 'opening' });

  useEffect(() => {
    if (state.status !== 'opening') return platform.systemUi.hideSplashScreen();
    openStorage(platform).then(
      (context) => setState({ status: 'open', context }),
      (error) => setState({ status: 'failed', error }),
    );
  }, [platform, state.status]);

  if (state.status === 'opening') return null;
  if (state.status === 'open') return <ServicesProvider context={state.context}>{children}</ServicesProvider>;
  return (
    <Screen kind="standalone" title={t('common.appName')}>
      {state.error instanceof SchemaVersionError ? (
        <EmptyState
          icon="arrow-up-circle"
          title={t('storage.newerVersion.title')}
          message={t('storage.newerVersion.message')}
        />
      ) : (
        <ErrorState onRetry={() => setState({ status: 'opening' })} />
      )}
    </Screen>
  );
}
