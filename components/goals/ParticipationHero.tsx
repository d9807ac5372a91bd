import { StyleSheet } from 'react-native';

import { SegmentRing } from '@/components/charts/ProgressRing';
import { AppText, BrandMark, Column, HeroCard } from '@/components/ui';
import { t } from '@/constants/text';
import { formatNumber, formatYear } from '@/domain/dates';
import type { GoalOverview } from '@/domain/goals';
import { useYearStartMonth } from '@/hooks/goals';

import { FigureText } from './FigureText';

/** Leads the Goals tab when there is no goal. It needs no hours: one tap a month fills its ring. */
export function ParticipationHero({ overview }: { overview: GoalOverview }) {
  const yearStartMonth = useYearStartMonth();
  const yearTotals = overview.monthlyTotals.filter(({ month }) => month >= yearStartMonth);
  const segments = Array.from({ length: 12 }, (_, index) => yearTotals.at(index)?.participated ?? false);
  const count = segments.filter(Boolean).length;
  return (
    <HeroCard>
      <Column style={styles.content}>
        <SegmentRing size={148} segments={segments}>
          {count === 0 ? (
            <BrandMark size={88} />
          ) : (
            <Column gap="none" aria-hidden style={styles.content}>
              <FigureText text={formatNumber(count)} variant="display" color="onHeader" />
              <AppText variant="caption" color="onHeaderSecondary">
                {t('goals.participation.unit', { count })}
              </AppText>
            </Column>
          )}
        </SegmentRing>
        <Column gap="xs">
          <AppText variant="heading" color="onHeader" align="center" role="heading" aria-level={2}>
            {t('goals.participation.title')}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t('goals.participation.message', { count, year: formatYear(yearStartMonth) })}
          </AppText>
        </Column>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
