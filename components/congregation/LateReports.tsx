import { useNavigation } from '@react-navigation/native';

import { Avatar, ListCard, ListRow, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import type { LateReport } from '@/db/congregation';
import { formatMonth } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { ExpandableList } from './ExpandableList';

const INITIAL_REPORT_COUNT = 5;

function describeLateReport({ month, countedMonth, participated }: LateReport): string {
  return joinDetails([
    t('congregation.summary.lateReport', {
      month: formatMonth(month, 'monthName'),
      countedMonth: formatMonth(countedMonth, 'monthName'),
    }),
    !participated && t('congregation.report.states.notShared'),
  ]);
}

export function LateReports({ reports }: { reports: LateReport[] }) {
  const navigation = useNavigation();
  if (reports.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('congregation.summary.lateReports')} />
      <ExpandableList items={reports} initialCount={INITIAL_REPORT_COUNT}>
        {(visibleReports) => (
          <ListCard>
            {visibleReports.map((report) => (
              <ListRow
                key={`${report.month} ${report.memberId}`}
                leading={<Avatar name={report.displayName} />}
                title={report.displayName}
                subtitle={describeLateReport(report)}
                onPress={() => navigation.navigate('MemberDetail', { memberId: report.memberId })}
              />
            ))}
          </ListCard>
        )}
      </ExpandableList>
    </>
  );
}
