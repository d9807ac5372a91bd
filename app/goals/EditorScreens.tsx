import type { RouteProps } from '@/app/navigation/screenTypes';
import { GoalForm } from '@/components/goals/GoalForm';
import { WeeklyPlanForm } from '@/components/goals/WeeklyPlanForm';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { useGoalHistory, useGoalOverview } from '@/hooks/goals';

export function NewGoalScreen() {
  return <GoalForm />;
}

export function EditGoalScreen({ route }: RouteProps<'EditGoal'>) {
  return (
    <RecordScreen title={t('goals.editor.editTitle')} query={useGoalHistory(route.params.goalId)}>
      {({ goal }) => <GoalForm goal={goal} />}
    </RecordScreen>
  );
}

export function WeeklyPlanScreen() {
  return (
    <RecordScreen title={t('goals.plan.title')} query={useGoalOverview()}>
      {(overview) => <WeeklyPlanForm overview={overview} />}
    </RecordScreen>
  );
}
