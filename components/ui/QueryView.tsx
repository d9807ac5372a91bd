import { type ReactNode, useEffect, useState } from 'react';

import { t } from '@/constants/text';
import type { QueryState } from '@/hooks/core';

import { Screen } from './Screen';
import { EmptyState, ErrorState, LoadingState } from './States';

const CLOSE_DURATION_MS = 400;

/** Renders the loading or error state of `query`, or `children` with its data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

/** For a screen about one record: `children` renders the whole screen once the record has loaded. */
export function RecordScreen<Data>({
  title,
  query,
  children,
}: {
  title: string;
  query: QueryState<Data | null>;
  children(data: Data): ReactNode;
}) {
  // A deleted record stays rendered only for as long as its own screen takes to close.
  const [record, setRecord] = useState(query.data);
  if (query.data && query.data !== record) setRecord(query.data);
  const isMissing = query.data === null;
  useEffect(() => {
    if (!isMissing) return;
    const timeoutId = setTimeout(() => setRecord(null), CLOSE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isMissing]);
  if (record) return children(record);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash"
            title={t('common.errors.missingTitle')}
            message={t('common.errors.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
