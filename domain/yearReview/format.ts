// The text and series that the screen and the PDF share.
import { t } from '@/constants/text';
import { formatDuration, formatMonth, formatNumber } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { COUNT_METRICS, type ReviewMetric, type ReviewTotals, type YearReview } from './yearReview';

/** Credit is named separately, as on a report. */
function formatCredit(creditMinutes: number): string | false {
  return creditMinutes > 0 && t('yearReview.credit', { duration: formatDuration(creditMinutes) });
}

export function formatReviewHeadline(review: YearReview) {
  const range = { start: formatMonth(review.startMonth), end: formatMonth(review.endMonth) };
  const participation = t('yearReview.participatedMonths', { count: review.participatedMonthCount });
  const { fieldMinutes, creditMinutes } = review.totals;
  const hasHours = fieldMinutes > 0;
  return {
    range: t(review.isRunning ? 'yearReview.runningRange' : 'yearReview.range', range),
    title: hasHours ? formatDuration(fieldMinutes) : participation,
    subtitle: hasHours ? joinDetails([formatCredit(creditMinutes), participation]) : null,
  };
}

export function formatBestMonth(
  review: YearReview,
  { metric, bestMonth }: NonNullable<YearReview['highlight']>,
) {
  const totals = review.monthlyTotals.find(({ month }) => month === bestMonth)!;
  return {
    title: t('yearReview.bestMonth', { month: formatMonth(bestMonth, 'monthName') }),
    subtitle:
      metric === 'hours'
        ? joinDetails([formatDuration(totals.fieldMinutes), formatCredit(totals.creditMinutes)], ' ')
        : t(`yearReview.values.${metric}`, { count: totals[metric] }),
  };
}

/** Returns the totals that are not zero for the year. */
export function listReviewFields({ totals }: YearReview) {
  const fields: {
    name: keyof ReviewTotals;
    metric: ReviewMetric;
    label: string;
    formatValue(value: number): string;
  }[] = [
    { name: 'fieldMinutes', metric: 'hours', label: t('reports.lines.hours'), formatValue: formatDuration },
    { name: 'creditMinutes', metric: 'hours', label: t('reports.lines.credit'), formatValue: formatDuration },
    ...COUNT_METRICS.map((name) => ({
      name,
      metric: name,
      label: t(`reports.lines.${name}`),
      formatValue: formatNumber,
    })),
  ];
  return fields.filter(({ name }) => totals[name] > 0);
}

export function listReviewFigures(review: YearReview): { label: string; value: string }[] {
  const figures = listReviewFields(review).map(({ name, label, formatValue }) => ({
    label,
    value: formatValue(review.totals[name]),
  }));
  if (review.activeDayCount > 0)
    figures.push({ label: t('yearReview.activeDays'), value: formatNumber(review.activeDayCount) });
  return figures;
}

/** Each series has twelve values, null for a month that has not started. They stack from the first. */
export function buildReviewChart(review: YearReview, metric: ReviewMetric) {
  const fields = listReviewFields(review).filter((field) => field.metric === metric);
  return {
    label: t('yearReview.chartTitle', { metric: t(`reports.lines.${metric}`) }),
    series: fields.map(({ name, label }) => ({
      label,
      values: Array.from({ length: 12 }, (_, index) => review.monthlyTotals.at(index)?.[name] ?? null),
    })),
    formatValue: fields[0].formatValue,
    axisUnit: metric === 'hours' ? 60 : 1,
  };
}
