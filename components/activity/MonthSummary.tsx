import { useNavigation } from '@react-navigation/native';

import { HomeGoalProgress } from '@/components/goals/HomeGoalProgress';
import { ParticipationButton } from '@/components/reports/ParticipationButton';
import { AppText, Button, Column, HeroCard, Icon, Row, Tile } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDuration, formatMonth, formatNumber } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';
import { useIsModuleEnabled } from '@/hooks/settings';

export function MonthSummary({ totals }: { totals: MonthTotals }) {
  const navigation = useNavigation();
  const hasGoals = useIsModuleEnabled('goals');
  const duration = formatDuration(totals.fieldMinutes);
  const openReturnVisits = () => navigation.navigate('ReturnVisits');
  return (
    <>
      <HeroCard>
        <Column gap="none">
          <Row gap="xs">
            <AppText variant="label" color="onHeaderSecondary" isFlexible>
              {formatMonth(totals.month)}
            </AppText>
            {totals.participated && (
              <>
                <Icon name="checkmark-circle" size={16} color="gold" />
                <AppText variant="small" color="gold">
                  {t('reports.participatedThisMonth')}
                </AppText>
              </>
            )}
          </Row>
          <Column gap="none" accessible role="group" aria-label={`${t('reports.lines.hours')}: ${duration}`}>
            <AppText variant="display" color="onHeader">
              {duration}
            </AppText>
          </Column>
          {totals.creditMinutes > 0 && (
            <AppText variant="caption" color="onHeaderSecondary">
              {t('activity.credit', { duration: formatDuration(totals.creditMinutes) })}
            </AppText>
          )}
        </Column>
        {hasGoals && <HomeGoalProgress />}
        <Row gap="sm">
          <Button
            variant="gold"
            icon="add"
            label={t('activity.log')}
            accessibilityLabel={t('activity.logLabel')}
            onPress={() => navigation.navigate('NewEntry')}
            isFlexible
          />
          <Button
            variant="header"
            icon="paper-plane"
            label={t('activity.report')}
            onPress={() => navigation.navigate('MonthReport')}
            isFlexible
          />
        </Row>
      </HeroCard>
      {!totals.participated && <ParticipationButton month={totals.month} />}
      <Row gap="sm" align="stretch">
        <Tile
          icon="book"
          label={t('reports.lines.studies')}
          value={formatNumber(totals.studies)}
          onPress={openReturnVisits}
        />
        <Tile
          icon="people"
          label={t('reports.lines.returnVisits')}
          value={formatNumber(totals.returnVisits)}
          onPress={openReturnVisits}
        />
        <Tile
          icon="newspaper"
          label={t('reports.lines.placements')}
          value={formatNumber(totals.placements)}
          onPress={() => navigation.navigate('Entries')}
        />
      </Row>
    </>
  );
}
