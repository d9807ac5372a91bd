import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, ValueRow } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReportValue, type MonthReport, REPORT_LINES } from '@/domain/reports';

export function ReportFiguresCard({ report: { month, figures } }: { report: MonthReport }) {
  const navigation = useNavigation();
  const lines = REPORT_LINES.filter(
    (line) => line !== 'comment' && (line !== 'credit' || figures.creditMinutes > 0),
  );
  return (
    <ListCard>
      {lines.map((line) => (
        <ValueRow key={line} label={t(`reports.lines.${line}`)} value={formatReportValue(figures, line)} />
      ))}
      <ListRow
        title={t(figures.comment ? 'reports.lines.comment' : 'reports.addComment')}
        subtitle={figures.comment}
        onPress={() => navigation.navigate('ReportComment', { month })}
      />
    </ListCard>
  );
}
