import { AppText, Card, Column, ProgressBar } from '@/components/ui';
import { t } from '@/constants/text';
import type { PioneerProgress } from '@/domain/congregation';
import { joinDetails } from '@/utils/text';

function describePace({ countedHours, targetHours, expectedHours, remainingMonthCount }: PioneerProgress) {
  if (countedHours >= targetHours) return t('congregation.pioneer.reached');
  if (remainingMonthCount === 0) return null;
  const isOnPace = expectedHours > 0 && countedHours >= expectedHours;
  return t(`congregation.pioneer.${isOnPace ? 'onPace' : 'catchUp'}`, {
    hours: Math.ceil((targetHours - countedHours) / remainingMonthCount),
  });
}

export function PioneerProgressCard({
  progress,
  hasCredit,
}: {
  progress: PioneerProgress;
  hasCredit: boolean;
}) {
  const title = t('congregation.pioneer.title');
  const progressText = t('congregation.pioneer.progress', { ...progress });
  const note = joinDetails(
    [describePace(progress), hasCredit && t('congregation.pioneer.includesCredit')],
    ' ',
  );
  return (
    <Card>
      <Column gap="none" accessible role="group" aria-label={`${title}: ${progressText}`}>
        <AppText variant="label" color="secondaryText">
          {title}
        </AppText>
        <AppText variant="title">{progressText}</AppText>
      </Column>
      <ProgressBar label={title} ratio={progress.countedHours / progress.targetHours} />
      {note ? (
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
