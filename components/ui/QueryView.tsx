import { type ReactNode, useState } from 'react';

import { t } from '@/constants/text';
import type { QueryState } from '@/hooks/core';

import { Screen } from './Screen';
import { EmptyState, ErrorState, LoadingState } from './States';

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
  // The last record stays rendered while the screen closes after a deletion.
  const [record, setRecord] = useState(query.data);
  if (query.data && query.data !== record) setRecord(query.data);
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
