import { useState } from 'react';

import { Choices, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { findHomeGoal, type GoalMetric, type GoalOverview, type PeriodUnit } from '@/domain/goals';
import { useYearStartMonth } from '@/hooks/goals';

import { CalendarCard } from './CalendarCard';
import { CumulativeCard } from './CumulativeCard';
import { PERIOD_OPTIONS } from './metricOptions';
import { MetricSelector } from './MetricSelector';
import { MonthBarsCard } from './MonthBarsCard';

/** Someone who records visits and no time starts on a chart that has data. */
function getDefaultMetric({ monthlyTotals }: GoalOverview): GoalMetric {
  const hasOnlyVisits =
    monthlyTotals.some(({ returnVisits }) => returnVisits > 0) &&
    monthlyTotals.every(({ fieldMinutes }) => fieldMinutes === 0);
  return hasOnlyVisits ? 'return_visits' : 'hours';
}

/** The charts follow the goal on Home until the user chooses otherwise. */
export function ChartSection({ overview }: { overview: GoalOverview }) {
  const yearStartMonth = useYearStartMonth();
  const [selectedMetric, setSelectedMetric] = useState<GoalMetric>();
  const [selectedPeriod, setSelectedPeriod] = useState<PeriodUnit>();
  const homeGoal = findHomeGoal(overview);
  const metric = selectedMetric ?? homeGoal?.metric ?? getDefaultMetric(overview);
  const period = selectedPeriod ?? homeGoal?.period ?? 'month';
  return (
    <>
      <SectionTitle title={t('goals.charts.title')} />
      <MetricSelector label={t('goals.charts.metric')} value={metric} onChange={setSelectedMetric} />
      <MonthBarsCard metric={metric} overview={overview} />
      <CumulativeCard
        metric={metric}
        period={period}
        latestStartMonth={period === 'year' ? yearStartMonth : overview.currentTotals.month}
        overview={overview}
        goals={overview.goals}
        controls={
          <Choices
            label={t('goals.charts.period')}
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setSelectedPeriod}
          />
        }
      />
      <CalendarCard metric={metric} overview={overview} />
    </>
  );
}
