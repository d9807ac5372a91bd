import { useNavigation } from '@react-navigation/native';

import { Banner, useActionRunner, useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay, formatMonth, toDay } from '@/domain/dates';
import { useCloseMonth } from '@/hooks/congregation';
import type { CongregationSummary } from '@/services/congregation';
import { joinDetails } from '@/utils/text';

import { useErasureWarning } from './useErasureWarning';

export function SummaryStatus({ summary }: { summary: CongregationSummary }) {
  const navigation = useNavigation();
  const closeMonth = useCloseMonth();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const getErasureWarning = useErasureWarning(summary);
  const { month, figures, closedAt, correctedTotals, reportsWithoutHours } = summary;

  async function updateTotals() {
    const message = await getErasureWarning();
    const isConfirmed =
      message === null ||
      (await confirm({
        title: t('congregation.summary.corrected.updateTitle', { month: formatMonth(month) }),
        message,
        confirmLabel: t('congregation.summary.corrected.updateAnyway'),
      }));
    if (isConfirmed) await closeMonth(month);
  }

  if (correctedTotals)
    return (
      <Banner
        tone="warning"
        title={t('congregation.summary.corrected.title')}
        message={t('congregation.summary.corrected.message', { ...correctedTotals.totals })}
        actions={[
          {
            label: t('congregation.summary.corrected.update'),
            onPress: () => runAction(updateTotals),
          },
        ]}
      />
    );
  if (closedAt)
    return (
      <Banner
        tone="success"
        icon="lock-closed"
        message={t('congregation.summary.closedOn', { day: formatDay(toDay(new Date(closedAt))) })}
      />
    );
  if (reportsWithoutHours.length === 0) return null;
  const reportLines = reportsWithoutHours.map((report) =>
    joinDetails([report.displayName, report.month !== month && formatMonth(report.month, 'monthName')]),
  );
  return (
    <Banner
      tone="warning"
      title={t('congregation.summary.missingHours', { count: figures.missingHoursCount })}
      message={joinDetails([...reportLines, figures.missingHoursCount > reportLines.length && '…'], '\n')}
      actions={[
        {
          label: t('congregation.summary.checkReports'),
          onPress: () =>
            navigation.navigate('ReportCollection', {
              month: reportsWithoutHours[0].month,
              status: 'received',
            }),
        },
      ]}
    />
  );
}
