import type { Row } from '@/db/columns';
import type { Month } from '@/domain/dates';
import type { AwayPeriod, Goal } from '@/domain/goals';

export interface GoalTables {
  goals: Row<Omit<Goal, 'previousTargets'>> & { createdAt: string };
  previousGoalTargets: { goalId: string; endMonth: Month; target: number };
  awayPeriods: AwayPeriod;
}
