import { Button, Row, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { hasChangedSinceSubmission, type MonthReport } from '@/domain/reports';
import { usePlatform } from '@/hooks/core';
import { useShareReport, useSubmitReport } from '@/hooks/reports';

export function ReportActions({ report }: { report: MonthReport }) {
  const { haptics } = usePlatform();
  const shareReport = useShareReport();
  const submitReport = useSubmitReport();
  const runAction = useActionRunner();
  const hasChanged = hasChangedSinceSubmission(report);

  async function markSubmitted() {
    await submitReport(report.month);
    haptics.playFeedback('success');
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        icon="share-outline"
        label={t('common.share')}
        onPress={() => runAction(() => shareReport(report.month, 'message'))}
        isFlexible
      />
      {(!report.submission || hasChanged) && (
        <Button
          variant="secondary"
          label={t(hasChanged ? 'reports.changed.update' : 'reports.markSubmitted')}
          onPress={() => runAction(markSubmitted)}
          isFlexible
        />
      )}
    </Row>
  );
}
