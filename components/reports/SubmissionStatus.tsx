import { Banner, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay } from '@/domain/dates';
import { formatReportValue, type MonthReport, REPORT_LINES } from '@/domain/reports';
import { useUnsubmitReport } from '@/hooks/reports';

export function SubmissionStatus({ report: { month, figures, submission } }: { report: MonthReport }) {
  const unsubmitReport = useUnsubmitReport();
  const runAction = useActionRunner();
  if (!submission) return null;

  const differences = REPORT_LINES.flatMap((line) => {
    const [sent, current] = [submission.figures, figures].map(
      (values) => formatReportValue(values, line) || t('reports.changed.none'),
    );
    return sent === current
      ? []
      : t('reports.changed.line', { label: t(`reports.lines.${line}`), sent, current });
  });
  return (
    <>
      <Banner
        tone="success"
        message={t('reports.submitted', { date: formatDay(submission.submittedDate) })}
        actions={[{ label: t('reports.unsubmit'), onPress: () => runAction(() => unsubmitReport(month)) }]}
      />
      {differences.length > 0 && (
        <Banner tone="warning" title={t('reports.changed.title')} message={differences.join('\n')} />
      )}
    </>
  );
}
