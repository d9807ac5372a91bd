import { StyleSheet } from 'react-native';

import { AppText, BrandMark, Column, HeroCard, Icon, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, listMonths } from '@/domain/dates';
import { formatReviewHeadline, type YearReview } from '@/domain/yearReview';

export function ReviewHero({ review }: { review: YearReview }) {
  const { range, title, subtitle } = formatReviewHeadline(review);
  const participatedMonthNames = review.monthlyTotals
    .filter(({ participated }) => participated)
    .map(({ month }) => formatMonth(month, 'monthName'));
  return (
    <HeroCard>
      <Row gap="xs">
        <Column gap="none" isFlexible>
          <AppText variant="label" color="onHeaderSecondary">
            {range}
          </AppText>
          <AppText variant={subtitle ? 'display' : 'title'} color="onHeader">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="gold">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {subtitle === null && <BrandMark size={56} />}
      </Row>
      <Row
        gap="none"
        accessible
        role="img"
        aria-label={`${t('reports.lines.participated')}: ${participatedMonthNames.join(', ')}`}
      >
        {listMonths(review.startMonth, review.endMonth).map((month, index) => {
          const participated = review.monthlyTotals.at(index)?.participated;
          return (
            <Column key={month} gap="none" isFlexible style={styles.month}>
              <Icon
                name={participated ? 'checkmark-circle' : 'ellipse'}
                color={participated ? 'gold' : 'headerControl'}
              />
              <AppText variant="small" color="onHeaderSecondary">
                {formatMonth(month, 'monthNameNarrow')}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ month: { alignItems: 'center' } });
