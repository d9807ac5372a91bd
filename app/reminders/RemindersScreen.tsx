import { useNavigation } from '@react-navigation/native';

import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Column, EmptyState, IconButton, ListCard, Screen, SectionTitle, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { formatRelativeDay, getDayOf } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useUpcomingReminders } from '@/hooks/reminders';

export function RemindersScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const remindersQuery = useUpcomingReminders();
  return (
    <Screen
      title={t('reminders.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          variant="header"
          icon="options-outline"
          label={t('reminders.settings.title')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      }
    >
      <VirtualList
        query={remindersQuery}
        keyExtractor={(reminder) => reminder.identifier}
        renderItem={({ item, index }) => {
          const day = getDayOf(item.remindAt);
          return (
            <Column gap="sm">
              {index === 0 && <NotificationPermissionBanner isPersistent />}
              {!remindersQuery.data?.[index - 1]?.remindAt.startsWith(day) && (
                <SectionTitle title={formatRelativeDay(day, today)} />
              )}
              <ListCard>
                <ReminderRow reminder={item} today={today} />
              </ListCard>
            </Column>
          );
        }}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
          />
        }
      />
    </Screen>
  );
}
