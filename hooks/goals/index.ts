import { addMonths, getMonthOf, getYearStartMonth, type Month } from '@/domain/dates';
import type { PeriodUnit } from '@/domain/goals';
import { useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import { useSettings } from '@/hooks/settings';
import { type DataTopic, TOTALS_TOPICS } from '@/services/context';
import {
  addAwayPeriod,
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
import { listMonthTotals } from '@/services/reports';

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

export function usePeriodActivity(period: PeriodUnit, startMonth: Month) {
  return useServiceQuery({
    queryKey: ['periodActivity', period, startMonth],
    topics: TOTALS_TOPICS,
    read: (context) => getPeriodActivity(context, period, startMonth),
  });
}

/** Reads the year from `startMonth` and the year before it. */
export function useYearComparison(startMonth: Month) {
  return useServiceQuery({
    queryKey: ['yearComparison', startMonth],
    topics: TOTALS_TOPICS,
    read: (context) => listMonthTotals(context, addMonths(startMonth, -12), addMonths(startMonth, 11)),
  });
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
export const useDeleteAwayPeriod = () => useServiceMutation(deleteAwayPeriod);
export const useDeleteGoal = () => useServiceMutation(deleteGoal);
export const useEndGoal = () => useServiceMutation(endGoal);
export const useSaveGoal = () => useServiceMutation(saveGoal);
export const useSaveWeeklyPlan = () => useServiceMutation(saveWeeklyPlan);
export const useSetHomeGoal = () => useServiceMutation(setHomeGoal);
