import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { AppText, Column, Icon, IconButton, Row, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import {
  findHomeGoal,
  formatGoalTitle,
  formatPaceAdvice,
  formatPaceStatus,
  formatPercentage,
  type GoalSummary,
  listOpenGoals,
  summarizeGoal,
} from '@/domain/goals';
import { useGoalOverview } from '@/hooks/goals';

import { GoalRing } from './GoalRing';
import { HomeGoalSheet } from './HomeGoalSheet';

const RING_SIZE = 92;

function HomeRing({ summary }: { summary: GoalSummary | undefined }) {
  const navigation = useNavigation();
  if (!summary) {
    return (
      <Touchable
        aria-label={t('goals.home.setGoal')}
        onPress={() => navigation.navigate('Tabs', { screen: 'goals' })}
      >
        <ProgressRing size={RING_SIZE} ratio={0}>
          <Icon name="flag" size={16} color="gold" />
          <AppText variant="small" color="onHeader" align="center" style={styles.invitation}>
            {t('goals.home.setGoal')}
          </AppText>
        </ProgressRing>
      </Touchable>
    );
  }
  const { goal, progress } = summary;
  return (
    <Touchable
      aria-label={`${formatGoalTitle(goal, progress.periodStartMonth)}: ${formatPercentage(progress)}`}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    >
      <GoalRing size={RING_SIZE} progress={progress} variant="heading" />
    </Touchable>
  );
}

/** Lays the ring out beside `children`, the month's figures, with the pace line below. */
export function HomeGoalProgress({ children }: PropsWithChildren) {
  const overview = useGoalOverview().data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goal = overview && findHomeGoal(overview);
  const summary = overview && goal && summarizeGoal(goal, overview);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column gap="none" isFlexible>
          {children}
        </Column>
        {overview ? <HomeRing summary={summary} /> : <ProgressRing size={RING_SIZE} ratio={0} />}
      </Row>
      <Row gap="sm" style={styles.paceLine}>
        {overview && (
          <Column gap="none" isFlexible>
            <AppText variant="label" color="gold">
              {summary ? formatPaceStatus(summary) : t('goals.home.invitation')}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {summary ? formatPaceAdvice(summary) : t('goals.home.invitationHint')}
            </AppText>
          </Column>
        )}
        {overview && listOpenGoals(overview).length > 1 && (
          <IconButton
            variant="header"
            icon="swap-horizontal"
            label={t('goals.home.choose')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {overview && isSheetOpen && <HomeGoalSheet overview={overview} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  invitation: { maxWidth: 62 },
  paceLine: { minHeight: MIN_TOUCH_SIZE },
});
