import { ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import { type Day, formatTime, getTimeOf } from '@/domain/dates';
import { formatReminder, type Reminder } from '@/domain/reminders';

import { REMINDER_APPEARANCE } from './reminderAppearance';
import { useOpenReminder } from './useOpenReminder';

/** The row is behind the lock, so it always shows names. */
export function ReminderRow({ reminder, today }: { reminder: Reminder; today: Day }) {
  const openReminder = useOpenReminder();
  const { title, body } = formatReminder(reminder, { areNamesShown: true, currentDate: today });
  const rowProps = { ...REMINDER_APPEARANCE[reminder.kind], title };
  if (reminder.kind === 'overflow') return <ListRow {...rowProps} subtitle={t('reminders.moreFollow')} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={body}
      value={formatTime(getTimeOf(reminder.remindAt))}
      onPress={() => openReminder(reminder.identifier)}
    />
  );
}
