// The text and series that the screen and the PDF share.
import { t } from '@/constants/text';
import { formatDuration, formatMonth, formatNumber } from '@/domain/dates';

import { COUNT_METRICS, type ReviewMetric, type ReviewTotals, type YearReview } from './yearReview';

export function formatReviewHeadline(review: YearReview) {
  const range = { start: formatMonth(review.startMonth), end: formatMonth(review.endMonth) };
  const participation = t('yearReview.participatedMonths', { count: review.participatedMonthCount });
  const hasHours = review.totals.fieldMinutes > 0;
  return {
    range: t(review.isRunning ? 'yearReview.runningRange' : 'yearReview.range', range),
    title: hasHours ? formatDuration(review.totals.fieldMinutes) : participation,
    subtitle: hasHours ? participation : null,
  };
}

export function formatBestMonth({ metric, bestMonth, bestValue }: NonNullable<YearReview['highlight']>) {
  return {
    title: t('yearReview.bestMonth', { month: formatMonth(bestMonth, 'monthName') }),
    subtitle:
      metric === 'hours' ? formatDuration(bestValue) : t(`yearReview.values.${metric}`, { count: bestValue }),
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
