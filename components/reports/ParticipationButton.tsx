import { Button, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, type Month } from '@/domain/dates';
import { usePlatform } from '@/hooks/core';
import { useMarkParticipation } from '@/hooks/reports';

export function ParticipationButton({ month }: { month: Month }) {
  const { haptics } = usePlatform();
  const markParticipation = useMarkParticipation();
  const runAction = useActionRunner();
  const showToast = useShowToast();

  async function markMonth() {
    await markParticipation(month, true);
    haptics.playFeedback('success');
    showToast({
      message: t('reports.markedParticipated', { month: formatMonth(month, 'monthName') }),
      undo: () => markParticipation(month, false),
    });
  }

  return (
    <Button
      variant="secondary"
      icon="checkmark-circle-outline"
      label={t('reports.markParticipated')}
      onPress={() => runAction(markMonth)}
    />
  );
}
