import { useState } from 'react';

import { Choices, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import {
  findChartMetric,
  findHomeGoal,
  type GoalMetric,
  type GoalOverview,
  listChartGoals,
  type PeriodUnit,
} from '@/domain/goals';
import { useYearStartMonth } from '@/hooks/goals';

import { CalendarCard } from './CalendarCard';
import { CumulativeCard } from './CumulativeCard';
import { PERIOD_OPTIONS } from './metricOptions';
import { MetricSelector } from './MetricSelector';
import { MonthBarsCard } from './MonthBarsCard';

/** The charts follow the goal on Home until the user chooses otherwise. With no goal and no data they start collapsed. */
export function ChartSection({ overview }: { overview: GoalOverview }) {
  const yearStartMonth = useYearStartMonth();
  const [selectedMetric, setSelectedMetric] = useState<GoalMetric>();
  const [selectedPeriod, setSelectedPeriod] = useState<PeriodUnit>();
  const metric = selectedMetric ?? findChartMetric(overview);
  const period = selectedPeriod ?? findHomeGoal(overview)?.period ?? 'month';
  const goals = listChartGoals(overview);
  if (!metric) {
    return (
      <ListCard>
        <ListRow
          icon="bar-chart"
          title={t('goals.charts.show')}
          subtitle={t('goals.charts.showHint')}
          onPress={() => setSelectedMetric('hours')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <MetricSelector label={t('goals.charts.metric')} value={metric} onChange={setSelectedMetric} />
      <MonthBarsCard metric={metric} overview={overview} goals={goals} />
      <CumulativeCard
        metric={metric}
        period={period}
        latestStartMonth={period === 'year' ? yearStartMonth : overview.currentTotals.month}
        overview={overview}
        goals={goals}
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
