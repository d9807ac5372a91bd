import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { StreakCard } from '@/components/badges/StreakCard';
import { MonthBarChart } from '@/components/charts/MonthBarChart';
import { AppText, Card, EmptyState, ListCard, ListRow, SectionTitle, ValueRow } from '@/components/ui';
import { t } from '@/constants/text';
import { listMonths } from '@/domain/dates';
import { buildReviewChart, formatBestMonth, listReviewFigures, type YearReview } from '@/domain/yearReview';

import { ReviewHero } from './ReviewHero';

function ReviewHighlight({ review }: { review: YearReview }) {
  const { highlight, startMonth, endMonth } = review;
  if (!highlight) return null;
  const chartProps = buildReviewChart(review, highlight.metric);
  return (
    <>
      <ListCard>
        <ListRow icon="star" tone="warning" {...formatBestMonth(review, highlight)} />
      </ListCard>
      <SectionTitle title={chartProps.label} />
      <Card>
        <MonthBarChart
          {...chartProps}
          months={listMonths(startMonth, endMonth)}
          defaultMonth={highlight.bestMonth}
        />
      </Card>
    </>
  );
}

function ReviewTotals({ review }: { review: YearReview }) {
  const figures = listReviewFigures(review);
  if (figures.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('yearReview.totals')} />
      <ListCard>
        {figures.map((figure) => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </ListCard>
      {review.totals.studies > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('yearReview.studiesNote')}
        </AppText>
      )}
    </>
  );
}

export function ReviewContent({ review }: { review: YearReview }) {
  if (review.isEmpty) {
    return (
      <EmptyState
        icon="sparkles"
        title={t('yearReview.empty.title')}
        message={t('yearReview.empty.message')}
      />
    );
  }
  return (
    <>
      <ReviewHero review={review} />
      <ReviewHighlight review={review} />
      <ReviewTotals review={review} />
      <SectionTitle title={t('yearReview.streaks')} />
      <StreakCard getLength={(unit) => review.streaks[unit].bestLength} />
      {review.badges.length > 0 && (
        <>
          <SectionTitle title={t('yearReview.badges')} />
          <BadgeGrid statuses={review.badges} />
        </>
      )}
    </>
  );
}
