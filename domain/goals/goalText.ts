import { t } from '@/constants/text';
import { formatDay, formatDuration, formatMonth, formatNumber, formatYear, type Month } from '@/domain/dates';

import {
  getCountedRange,
  getPeriodTarget,
  type GoalDefinition,
  type GoalMetric,
  type PeriodUnit,
} from './goal';
import type { GoalSummary } from './overview';
import { calculatePercentage, type GoalProgress } from './progress';

type Values = Pick<GoalProgress, 'actualValue' | 'targetValue'>;

export function formatMetricValue(metric: GoalMetric, value: number): string {
  return metric === 'hours' ? formatDuration(Math.round(value)) : formatNumber(value);
}

export function formatPeriod(period: PeriodUnit, startMonth: Month): string {
  return period === 'month' ? formatMonth(startMonth) : formatYear(startMonth);
}

function formatTarget(goal: GoalDefinition, periodStartMonth: Month): string {
  return t(`goals.amounts.${goal.metric}`, { count: getPeriodTarget(goal, periodStartMonth) });
}

/** Returns "50 hours a month", "300 hours by August" or "15 hours in March" for the period that starts in `periodStartMonth`. */
export function formatGoalTitle(goal: GoalDefinition, periodStartMonth: Month): string {
  const amount = formatTarget(goal, periodStartMonth);
  const { endMonth, isPartial } = getCountedRange(goal, periodStartMonth);
  if (isPartial) return t('goals.titles.partial', { amount, month: formatMonth(endMonth, 'monthName') });
  if (periodStartMonth !== goal.startMonth || endMonth !== goal.endMonth)
    return t(`goals.titles.${goal.period}`, { amount });
  const period = goal.period === 'month' ? formatMonth(endMonth, 'monthName') : formatYear(periodStartMonth);
  return t('goals.titles.single', { amount, period });
}

export function formatProgress(metric: GoalMetric, { actualValue, targetValue }: Values): string {
  return t('goals.progress', {
    value: formatMetricValue(metric, actualValue),
    target: formatMetricValue(metric, targetValue),
  });
}

export function formatPercentage(values: Values): string {
  return t('goals.percentage', { n: calculatePercentage(values) });
}

export function formatPaceStatus({ goal, pace }: GoalSummary): string {
  return t(`goals.pace.statuses.${pace.status}`, {
    amount: formatMetricValue(goal.metric, pace.difference),
    month: formatMonth(goal.startMonth, 'monthShort'),
  });
}

/** Says in one sentence what would meet the goal. */
export function formatPaceAdvice({ goal, progress, pace }: GoalSummary): string {
  const target = formatTarget(goal, progress.periodStartMonth);
  if (pace.status === 'met') return t('goals.pace.advice.met', { target });
  if (!pace.isReachable) return t('goals.pace.advice.unreachable');
  const formatAdvice = (key: 'week' | 'month' | 'total', value: number) =>
    t(`goals.pace.advice.${key}`, { target, amount: formatMetricValue(goal.metric, value) });
  const { requiredPerWeek, requiredPerMonth, remainingValue } = pace;
  if (requiredPerWeek && requiredPerWeek < remainingValue) return formatAdvice('week', requiredPerWeek);
  if (requiredPerMonth && requiredPerMonth < remainingValue) return formatAdvice('month', requiredPerMonth);
  return formatAdvice('total', remainingValue);
}

export function formatForecast({ goal, pace, forecast }: GoalSummary): string | null {
  if (!forecast) return null;
  const formatValue = (value: number) => formatMetricValue(goal.metric, value);
  const total = t(`goals.forecast.totals.${forecast.basis}`, { amount: formatValue(forecast.totalValue) });
  if (pace.status === 'met' || !pace.isReachable) return t('goals.forecast.totalOnly', { total });
  if (forecast.metDate)
    return t('goals.forecast.metOn', { total, date: formatDay(forecast.metDate, 'dayWithoutYear') });
  return goal.metric === 'hours' && forecast.shortfallPerWeek !== null
    ? t('goals.forecast.shortPerWeek', { total, amount: formatValue(forecast.shortfallPerWeek) })
    : t('goals.forecast.short', { total, amount: formatValue(forecast.shortfall) });
}
