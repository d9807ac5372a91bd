import { useNavigation } from '@react-navigation/native';

import { CalendarChart } from '@/components/charts/CalendarChart';
import { AppText, MonthPicker, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { formatNumber, getMonthOf } from '@/domain/dates';
import {
  calculateUndatedValue,
  type DayTotals,
  formatMetricValue,
  getUncappedValue,
  type GoalMetric,
  type GoalOverview,
} from '@/domain/goals';
import { usePeriodActivity } from '@/hooks/goals';
import { joinDetails } from '@/utils/text';

import { ChartCard } from './ChartCard';
import { usePeriodSelection } from './usePeriodSelection';

function toCalendarDay(day: DayTotals, metric: GoalMetric) {
  const value = getUncappedValue(day, metric);
  const isMarked = value === 0 && day.hasActivity;
  return {
    date: day.date,
    value,
    isMarked,
    shortText:
      metric === 'hours'
        ? `${Math.floor(value / 60)}:${String(value % 60).padStart(2, '0')}`
        : formatNumber(value),
    description: isMarked ? t('goals.charts.otherActivity') : formatMetricValue(metric, value),
  };
}

export function CalendarCard({ metric, overview }: { metric: GoalMetric; overview: GoalOverview }) {
  const { currentDate } = overview;
  const navigation = useNavigation();
  const selection = usePeriodSelection('month', getMonthOf(currentDate));
  const query = usePeriodActivity(overview, selection.value, 1);
  const title = t('goals.charts.calendar', { metric: t(`goals.metrics.${metric}`) });
  return (
    <ChartCard title={title} controls={<MonthPicker {...selection} />} query={query}>
      {(activity) => {
        const days = activity.days.map((day) => toCalendarDay(day, metric));
        const undatedValue = calculateUndatedValue(activity, metric);
        const notes = [
          undatedValue > 0 && t('goals.charts.undated', { amount: formatMetricValue(metric, undatedValue) }),
          days.some(({ isMarked }) => isMarked) && t('goals.charts.dotHint'),
          t('goals.charts.calendarHint'),
        ];
        return (
          <>
            <Row gap="sm" accessible>
              <AppText variant="label" color="secondaryText" isFlexible>
                {t('goals.charts.activeDays', { count: days.filter(({ value }) => value > 0).length })}
              </AppText>
              <AppText variant="heading">
                {formatMetricValue(metric, getUncappedValue(activity.monthlyTotals[0], metric))}
              </AppText>
            </Row>
            <CalendarChart
              label={title}
              days={days}
              currentDate={currentDate}
              onDayPress={(date) => navigation.navigate('DayActivity', { date })}
            />
            <AppText variant="caption" color="secondaryText">
              {joinDetails(notes, ' ')}
            </AppText>
          </>
        );
      }}
    </ChartCard>
  );
}
