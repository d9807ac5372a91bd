import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon, ListCard, ListRow, Pill } from '@/components/ui';
import { t } from '@/constants/text';
import { formatPeriod, formatProgress, type Goal, type GoalPeriod } from '@/domain/goals';

export function GoalPeriodRow({ goal, period }: { goal: Goal; period: GoalPeriod }) {
  const { startMonth, actualValue, targetValue, isMet } = period;
  return (
    <ListCard>
      <ListRow
        leading={
          <ProgressRing size={40} ratio={actualValue / targetValue} trackColor="divider">
            {isMet && <Icon name="checkmark" size={20} color="success" />}
          </ProgressRing>
        }
        title={formatPeriod(goal.period, startMonth)}
        subtitle={formatProgress(goal.metric, period)}
        trailing={
          <Pill
            label={t(isMet ? 'goals.detail.met' : 'goals.detail.notMet')}
            tone={isMet ? 'success' : 'accent'}
          />
        }
      />
    </ListCard>
  );
}
