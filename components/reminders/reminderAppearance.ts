import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Reminder } from '@/domain/reminders';

export const REMINDER_APPEARANCE: Record<Reminder['kind'], { icon: IconName; tone: Tone }> = {
  visit: { icon: 'walk', tone: 'success' },
  assignment: { icon: 'mic', tone: 'accent' },
  report: { icon: 'paper-plane', tone: 'warning' },
  missingReports: { icon: 'file-tray', tone: 'warning' },
  summary: { icon: 'stats-chart', tone: 'warning' },
  overflow: { icon: 'ellipsis-horizontal', tone: 'accent' },
};
