import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, type Month } from '@/domain/dates';
import { useDefaultReportMonth } from '@/hooks/reports';

export function ReportDueCard({ currentMonth }: { currentMonth: Month }) {
  const navigation = useNavigation();
  const month = useDefaultReportMonth().data;
  if (!month || month === currentMonth) return null;
  return (
    <ListCard>
      <ListRow
        icon="paper-plane"
        tone="warning"
        title={t('activity.reportDue.title', { month: formatMonth(month, 'monthName') })}
        subtitle={t('activity.reportDue.message')}
        onPress={() => navigation.navigate('MonthReport', { month })}
      />
    </ListCard>
  );
}
