import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { filterGoals, formatGoalTitle, getPeriodStartMonth, type GoalOverview } from '@/domain/goals';

import { METRIC_ICONS } from './metricOptions';

export function EndedGoals({ overview }: { overview: GoalOverview }) {
  const navigation = useNavigation();
  const goals = filterGoals(overview, 'ended').reverse();
  if (goals.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('goals.ended')} />
      <ListCard>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            icon={METRIC_ICONS[goal.metric]}
            title={formatGoalTitle(goal, getPeriodStartMonth(goal, goal.endMonth!))}
            subtitle={t('goals.startedIn', { month: formatMonth(goal.startMonth) })}
            onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
