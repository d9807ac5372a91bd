export { selectDayTotals } from './dayTotals';
export { deleteGoalRow, selectGoals, upsertGoal } from './goals';
export { selectGoalOverview } from './overview';
export { deleteAwayPeriodRow, goalSettings, insertAwayPeriod } from './schedule';
