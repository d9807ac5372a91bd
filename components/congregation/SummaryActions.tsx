import { Button, Row, useActionRunner, useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { useCloseMonth, useReopenMonth, useShareSummaryText } from '@/hooks/congregation';
import { usePlatform } from '@/hooks/core';
import type { CongregationSummary } from '@/services/congregation';

import { useErasureWarning } from './useErasureWarning';

export function SummaryActions({ summary }: { summary: CongregationSummary }) {
  const { month, figures, closedAt } = summary;
  const { haptics } = usePlatform();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const closeMonth = useCloseMonth();
  const reopenMonth = useReopenMonth();
  const shareSummaryText = useShareSummaryText();
  const getErasureWarning = useErasureWarning(summary);

  async function confirmClosing() {
    const isConfirmed =
      figures.missingReportCount === 0 ||
      (await confirm({
        title: t('congregation.summary.closeTitle', { month: formatMonth(month) }),
        message: t('congregation.summary.closeMessage', { count: figures.missingReportCount }),
        confirmLabel: t('congregation.summary.closeAnyway'),
      }));
    if (!isConfirmed) return;
    await closeMonth(month);
    haptics.playFeedback('success');
  }

  async function confirmReopening() {
    const isConfirmed = await confirm({
      title: t('congregation.summary.reopenTitle', { month: formatMonth(month) }),
      message: (await getErasureWarning()) ?? t('congregation.summary.reopenMessage'),
      confirmLabel: t('congregation.summary.reopenConfirm'),
    });
    if (isConfirmed) await reopenMonth(month);
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        icon="share-outline"
        label={t('common.share')}
        onPress={() => runAction(() => shareSummaryText(month))}
        isFlexible
      />
      <Button
        variant="secondary"
        label={t(`congregation.summary.${closedAt ? 'reopen' : 'close'}`)}
        onPress={() => runAction(closedAt ? confirmReopening : confirmClosing)}
        isFlexible
      />
    </Row>
  );
}
