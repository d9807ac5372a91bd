import type { ReactNode } from 'react';

import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { formatMonthAxisLabel } from '@/components/charts/monthAxis';
import { PeriodStepper } from '@/components/ui';
import { t } from '@/constants/text';
import { type Day, formatDay, formatMonth, formatNumber, getMonthOf, type Month } from '@/domain/dates';
import {
  buildCumulativeSeries,
  type Goal,
  type GoalMetric,
  type GoalOverview,
  PERIOD_MONTH_COUNTS,
  type PeriodUnit,
} from '@/domain/goals';
import { usePeriodActivity } from '@/hooks/goals';

import { ChartCard } from './ChartCard';
import { getValueFormat } from './metricOptions';
import { usePeriodSelection } from './usePeriodSelection';

interface CumulativeCardProps {
  metric: GoalMetric;
  period: PeriodUnit;
  latestStartMonth: Month;
  overview: GoalOverview;
  /** The goals that can supply the pace line. */
  goals: Goal[];
  controls?: ReactNode;
}

function formatColumnTitle(period: PeriodUnit, endDate: Day): string {
  if (period === 'month') return formatDay(endDate, 'dayWithWeekday');
  return t('goals.charts.endOfMonth', { month: formatMonth(getMonthOf(endDate), 'monthShort') });
}

export function CumulativeCard({
  metric,
  period,
  latestStartMonth,
  overview,
  goals,
  controls,
}: CumulativeCardProps) {
  const selection = usePeriodSelection(period, latestStartMonth);
  const query = usePeriodActivity(overview, selection.value, PERIOD_MONTH_COUNTS[period]);
  const title = t('goals.charts.cumulative', { metric: t(`goals.metrics.${metric}`) });
  return (
    <ChartCard
      title={title}
      controls={
        <>
          {controls}
          <PeriodStepper period={period} {...selection} />
        </>
      }
      query={query}
    >
      {(activity) => {
        const series = buildCumulativeSeries({ metric, activity, goals, context: overview });
        const { endDates, lastIndex, pace, forecastValues } = series;

        function getAxisLabel(index: number, columnWidth: number): string | null {
          if (series.period === 'year') return formatMonthAxisLabel(getMonthOf(endDates[index]), columnWidth);
          return index % 7 === 0 ? formatNumber(index + 1) : null;
        }

        return (
          <CumulativeChart
            {...getValueFormat(metric)}
            label={title}
            columnTitles={endDates.map((endDate, index) =>
              series.isRunning && index === lastIndex
                ? t('common.today')
                : formatColumnTitle(series.period, endDate),
            )}
            getAxisLabel={getAxisLabel}
            actual={{ label: t('goals.charts.actual'), values: series.actualValues }}
            lastIndex={lastIndex}
            lastPosition={series.lastPosition}
            pace={pace && { ...pace, label: t('goals.charts.pace') }}
            forecast={forecastValues && { label: t('goals.charts.forecast'), values: forecastValues }}
          />
        );
      }}
    </ChartCard>
  );
}
