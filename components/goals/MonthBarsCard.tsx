import { MonthBarChart } from '@/components/charts/MonthBarChart';
import { PeriodStepper } from '@/components/ui';
import { t } from '@/constants/text';
import { addMonths } from '@/domain/dates';
import { buildMonthBars, type Goal, type GoalMetric, type GoalOverview } from '@/domain/goals';
import { usePeriodActivity, useYearStartMonth } from '@/hooks/goals';

import { ChartCard } from './ChartCard';
import { getValueFormat } from './metricOptions';
import { usePeriodSelection } from './usePeriodSelection';

/** Returns undefined for a series with nothing to draw, which keeps it out of the legend. */
function createOptionalSeries(label: string, values: (number | null)[]) {
  return values.some(Boolean) ? { label, values } : undefined;
}

interface MonthBarsCardProps {
  metric: GoalMetric;
  overview: GoalOverview;
  /** The goals that can supply the target line. */
  goals: Goal[];
}

export function MonthBarsCard({ metric, overview, goals }: MonthBarsCardProps) {
  const selection = usePeriodSelection('year', useYearStartMonth());
  const query = usePeriodActivity(overview, addMonths(selection.value, -12), 24);
  const metricName = t(`goals.metrics.${metric}`);
  const title = t('goals.charts.bars', { metric: metricName });
  const currentMonth = overview.currentTotals.month;
  return (
    <ChartCard title={title} controls={<PeriodStepper period="year" {...selection} />} query={query}>
      {({ monthlyTotals }) => {
        const bars = buildMonthBars({ metric, monthlyTotals, goals, currentMonth });
        const main = {
          label: metric === 'hours' ? t('activity.kinds.field') : metricName,
          values: bars.values,
        };
        const credit = createOptionalSeries(t('activity.kinds.credit'), bars.creditValues);
        return (
          <MonthBarChart
            {...getValueFormat(metric)}
            label={title}
            months={bars.months}
            series={credit ? [main, credit] : [main]}
            comparison={createOptionalSeries(t('goals.charts.yearBefore'), bars.previousValues)}
            target={createOptionalSeries(t('goals.charts.target'), bars.targetValues)}
            defaultMonth={currentMonth}
          />
        );
      }}
    </ChartCard>
  );
}
