import { addMonths, getMonthOf, getYearStartMonth, type Month } from '@/domain/dates';
import { findPeriodActivity, type GoalOverview, type PeriodActivity } from '@/domain/goals';
import { type QueryState, useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import { useSettings } from '@/hooks/settings';
import { type DataTopic, TOTALS_TOPICS } from '@/services/context';
import {
  addAwayPeriod,
  addPresetGoal,
  deleteAwayPeriod,
  deleteGoal,
  endGoal,
  getGoalHistory,
  getGoalOverview,
  getPeriodActivity,
  listEarlierMonths,
  saveGoal,
  saveWeeklyPlan,
  setHomeGoal,
} from '@/services/goals';

const PROGRESS_TOPICS: readonly DataTopic[] = [...TOTALS_TOPICS, 'goals'];

export function useGoalOverview() {
  return useServiceQuery({
    queryKey: ['goalOverview', useToday()],
    topics: PROGRESS_TOPICS,
    read: getGoalOverview,
  });
}

export function useGoalHistory(goalId: string) {
  return useServiceQuery({
    queryKey: ['goalHistory', goalId, useToday()],
    topics: PROGRESS_TOPICS,
    read: (context) => getGoalHistory(context, goalId),
  });
}

/** Reads only a period that `overview` does not contain, so the charts of the current period render with it. */
export function usePeriodActivity(
  overview: GoalOverview,
  startMonth: Month,
  monthCount: number,
): QueryState<PeriodActivity> {
  const overviewActivity = findPeriodActivity(overview, startMonth, monthCount);
  const { data, isError, refetch } = useServiceQuery({
    queryKey: ['periodActivity', overviewActivity ? null : { startMonth, monthCount }],
    topics: TOTALS_TOPICS,
    read: async (context) => (overviewActivity ? null : getPeriodActivity(context, startMonth, monthCount)),
  });
  // While the first earlier period loads, the one after it stays on screen.
  const nextStartMonth = addMonths(startMonth, Math.min(12, monthCount));
  return {
    data: overviewActivity ?? data ?? findPeriodActivity(overview, nextStartMonth, monthCount),
    isError,
    refetch,
  };
}

export function useEarlierMonths(startMonth: Month) {
  return useServiceQuery({
    queryKey: ['earlierMonths', startMonth, getMonthOf(useToday())],
    topics: TOTALS_TOPICS,
    read: (context) => listEarlierMonths(context, startMonth),
  });
}

/** Returns the first month of the current year, which starts in the month chosen in Settings. */
export function useYearStartMonth(): Month {
  return getYearStartMonth(getMonthOf(useToday()), useSettings().data?.yearStartMonthNumber);
}

export const useAddAwayPeriod = () => useServiceMutation(addAwayPeriod);
export const useAddPresetGoal = () => useServiceMutation(addPresetGoal);
export const useDeleteAwayPeriod = () => useServiceMutation(deleteAwayPeriod);
export const useDeleteGoal = () => useServiceMutation(deleteGoal);
export const useEndGoal = () => useServiceMutation(endGoal);
export const useSaveGoal = () => useServiceMutation(saveGoal);
export const useSaveWeeklyPlan = () => useServiceMutation(saveWeeklyPlan);
export const useSetHomeGoal = () => useServiceMutation(setHomeGoal);
