import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, QueryView, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { getFirstDay, getLastDay, type Month } from '@/domain/dates';
import { useEntries } from '@/hooks/activity';
import { useToday } from '@/hooks/core';

import { EntryRow } from './EntryRow';

export function RecentEntries({ month }: { month: Month }) {
  const navigation = useNavigation();
  const today = useToday();
  const entriesQuery = useEntries({ startDate: getFirstDay(month), endDate: getLastDay(month), limit: 3 });
  return (
    <>
      <SectionTitle
        title={t('activity.entries.recent')}
        action={{ label: t('activity.entries.all'), onPress: () => navigation.navigate('Entries') }}
      />
      <QueryView query={entriesQuery}>
        {(entries) => (
          <ListCard>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} today={today} />
            ))}
            {entries.length === 0 && (
              <ListRow
                icon="time"
                title={t('activity.entries.firstTitle')}
                subtitle={t('activity.entries.firstMessage')}
                onPress={() => navigation.navigate('NewEntry')}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
