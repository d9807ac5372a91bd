import { ProgressRing } from '@/components/charts/ProgressRing';
import { AppText } from '@/components/ui';
import { formatPercentage, type GoalProgress } from '@/domain/goals';

interface GoalRingProps {
  size: number;
  progress: GoalProgress;
  variant: 'heading' | 'title';
}

/** For a hero card. The dot marks where a steady pace would be. */
export function GoalRing({ size, progress, variant }: GoalRingProps) {
  const { progressRatio, expectedValue, targetValue } = progress;
  return (
    <ProgressRing
      size={size}
      ratio={progressRatio}
      markerRatio={progressRatio < 1 ? expectedValue / targetValue : 0}
    >
      <AppText variant={variant} color="onHeader">
        {formatPercentage(progress)}
      </AppText>
    </ProgressRing>
  );
}
