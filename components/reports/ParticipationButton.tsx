import { Button, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, type Month } from '@/domain/dates';
import { usePlatform } from '@/hooks/core';
import { useDefaultReportMonth, useMarkParticipation } from '@/hooks/reports';

export function ParticipationButton({ month }: { month: Month }) {
  const { haptics } = usePlatform();
  const markParticipation = useMarkParticipation();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  // While another month's report is due, a label without a month reads as that report's.
  const isReportMonth = month === (useDefaultReportMonth().data ?? month);
  const monthName = formatMonth(month, 'monthName');

  async function markMonth() {
    await markParticipation(month, true);
    haptics.playFeedback('success');
    showToast({
      message: t('reports.markedParticipated', { month: monthName }),
      undo: () => markParticipation(month, false),
    });
  }

  return (
    <Button
      variant="secondary"
      icon="checkmark-circle-outline"
      label={
        isReportMonth ? t('reports.markParticipated') : t('reports.markParticipatedIn', { month: monthName })
      }
      onPress={() => runAction(markMonth)}
    />
  );
}
