import type { ValueFormat } from '@/components/charts/ChartFrame';
import type { IconName } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMetricValue, type GoalMetric, type Pace, PERIOD_UNITS } from '@/domain/goals';

export const METRIC_ICONS: Record<GoalMetric, IconName> = {
  hours: 'time',
  studies: 'book',
  return_visits: 'people',
  placements: 'newspaper',
};

export const PACE_ICONS: Record<Pace['status'], IconName> = {
  upcoming: 'calendar',
  met: 'checkmark-circle',
  ahead: 'trending-up',
  onPace: 'checkmark',
  behind: 'footsteps',
};

export const PERIOD_OPTIONS = PERIOD_UNITS.map((value) => ({ value, label: t(`goals.periods.${value}`) }));

export function getValueFormat(metric: GoalMetric): ValueFormat {
  return { formatValue: (value) => formatMetricValue(metric, value), axisUnit: metric === 'hours' ? 60 : 1 };
}
