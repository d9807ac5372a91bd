import type { ReactNode } from 'react';

import { EmptyState, ListCard, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import type { Day } from '@/domain/dates';
import { useEntries } from '@/hooks/activity';
import { useToday } from '@/hooks/core';

import { EntryRow } from './EntryRow';

export function EntryList({
  startDate,
  endDate,
  header,
  emptyTitle,
}: {
  startDate: Day;
  endDate: Day;
  header?: ReactNode;
  emptyTitle: string;
}) {
  const today = useToday();
  return (
    <VirtualList
      query={useEntries({ startDate, endDate })}
      header={header}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <ListCard>
          <EntryRow entry={item} today={today} />
        </ListCard>
      )}
      emptyState={<EmptyState icon="time" title={emptyTitle} message={t('activity.entries.emptyMessage')} />}
    />
  );
}
