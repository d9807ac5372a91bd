import { t } from '@/constants/text';
import { type Day, formatAppointment, formatMonth, formatTime, getTimeOf } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import type { Reminder } from './models';

/**
 * Returns the text of `reminder` as it reads on `currentDate`. Unless `areNamesShown`, it contains nothing
 * that the user typed, because an assignment's title can name a person too.
 */
export function formatReminder(
  reminder: Reminder,
  { areNamesShown, currentDate }: { areNamesShown: boolean; currentDate: Day },
): { title: string; body: string } {
  const title = t(`reminders.notifications.${reminder.kind}.title`);
  switch (reminder.kind) {
    case 'visit': {
      const body = t('reminders.notifications.visit.body', {
        time: formatTime(getTimeOf(reminder.remindAt)),
      });
      if (!areNamesShown) return { title, body };
      return {
        title: t('reminders.notifications.namedVisit', { name: reminder.label }),
        body: reminder.addressText || body,
      };
    }
    case 'assignment': {
      const dateTime = formatAppointment(reminder.dueAt, currentDate);
      const body = t('reminders.notifications.assignment.body', { dateTime });
      if (!areNamesShown) return { title, body };
      return { title: reminder.title, body: joinDetails([reminder.memberName, body], '\n') };
    }
    case 'overflow':
      return { title, body: t('reminders.notifications.overflow.body') };
    default: {
      const month = formatMonth(reminder.month, 'monthName');
      return { title, body: t(`reminders.notifications.${reminder.kind}.body`, { month }) };
    }
  }
}
