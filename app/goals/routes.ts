import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { Month } from '@/domain/dates';

import { AwayPeriodScreen } from './AwayPeriodScreen';
import { EarlierMonthsScreen } from './EarlierMonthsScreen';
import { EditGoalScreen, NewGoalScreen, WeeklyPlanScreen } from './EditorScreens';
import { GoalDetailScreen } from './GoalDetailScreen';

export interface GoalsRoutes {
  NewGoal: undefined;
  EditGoal: { goalId: string };
  GoalDetail: { goalId: string };
  WeeklyPlan: undefined;
  NewAwayPeriod: undefined;
  EarlierMonths: { startMonth: Month };
}

export const goalsScreens: ScreenGetters<GoalsRoutes> = {
  NewGoal: () => NewGoalScreen,
  EditGoal: () => EditGoalScreen,
  GoalDetail: () => GoalDetailScreen,
  WeeklyPlan: () => WeeklyPlanScreen,
  NewAwayPeriod: () => AwayPeriodScreen,
  EarlierMonths: () => EarlierMonthsScreen,
};
