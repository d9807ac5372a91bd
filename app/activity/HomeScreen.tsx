import { MonthSummary } from '@/components/activity/MonthSummary';
import { RecentEntries } from '@/components/activity/RecentEntries';
import { TimerCard } from '@/components/activity/TimerCard';
import { BackupReminderCard } from '@/components/backup/BackupReminderCard';
import { LatestBadgeCard } from '@/components/badges/LatestBadgeCard';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderBell } from '@/components/reminders/ReminderBell';
import { ReportDueCard } from '@/components/reports/ReportDueCard';
import { QueryView, Screen } from '@/components/ui';
import { DueVisits } from '@/components/visits/DueVisits';
import { t } from '@/constants/text';
import { getMonthOf } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useMonthTotals } from '@/hooks/reports';
import { useIsModuleEnabled } from '@/hooks/settings';

export function HomeScreen() {
  const month = getMonthOf(useToday());
  const totalsQuery = useMonthTotals(month);
  const hasGoals = useIsModuleEnabled('goals');
  return (
    <Screen kind="tab" title={t('common.appName')} headerActions={<ReminderBell />}>
      <QueryView query={totalsQuery}>
        {(totals) => (
          <>
            <MonthSummary totals={totals} />
            <ReportDueCard currentMonth={month} />
            <TimerCard />
            {hasGoals && <LatestBadgeCard />}
            <NotificationPermissionBanner />
            <DueVisits />
            <RecentEntries month={month} />
            <BackupReminderCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
