import { useNavigation } from '@react-navigation/native';

import { FigureText } from '@/components/goals/FigureText';
import { HomeGoalProgress } from '@/components/goals/HomeGoalProgress';
import { ParticipationButton } from '@/components/reports/ParticipationButton';
import { AppText, Button, Column, HeroCard, Icon, Row, Tile } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDuration, formatMonth, formatNumber } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';
import { useIsModuleEnabled } from '@/hooks/settings';

function MonthHours({ totals }: { totals: MonthTotals }) {
  const duration = formatDuration(totals.fieldMinutes);
  return (
    <Column gap="none">
      <AppText variant="label" color="onHeaderSecondary">
        {formatMonth(totals.month)}
      </AppText>
      <Column gap="none" accessible role="group" aria-label={`${t('reports.lines.hours')}: ${duration}`}>
        <FigureText text={duration} variant="display" color="onHeader" />
      </Column>
      {totals.creditMinutes > 0 && (
        <AppText variant="caption" color="onHeaderSecondary">
          {t('activity.credit', { duration: formatDuration(totals.creditMinutes) })}
        </AppText>
      )}
      {totals.participated && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size={16} color="gold" />
          <AppText variant="caption" color="onHeaderSecondary" isFlexible>
            {t('reports.participatedThisMonth')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

export function MonthSummary({ totals }: { totals: MonthTotals }) {
  const navigation = useNavigation();
  const hasGoals = useIsModuleEnabled('goals');
  const hours = <MonthHours totals={totals} />;
  const openReturnVisits = () => navigation.navigate('ReturnVisits');
  return (
    <>
      <HeroCard>
        {hasGoals ? <HomeGoalProgress>{hours}</HomeGoalProgress> : hours}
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
