import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { DeleteButton } from '@/components/form';
import { CumulativeCard } from '@/components/goals/CumulativeCard';
import { GoalActions } from '@/components/goals/GoalActions';
import { GoalHero } from '@/components/goals/GoalHero';
import { GoalPeriodRow } from '@/components/goals/GoalPeriodRow';
import {
  AppText,
  Banner,
  IconButton,
  QueryView,
  RecordScreen,
  Screen,
  SectionTitle,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf } from '@/domain/dates';
import {
  findHomeGoal,
  formatGoalTitle,
  getGoalStatus,
  type Goal,
  type GoalOverview,
  type GoalPeriod,
  summarizeGoal,
} from '@/domain/goals';
import { useToday } from '@/hooks/core';
import { useDeleteGoal, useGoalHistory, useGoalOverview } from '@/hooks/goals';

interface GoalHeaderProps {
  goal: Goal;
  lastPeriod: GoalPeriod | undefined;
  isEnded: boolean;
  overview: GoalOverview;
}

function GoalHeader({ goal, lastPeriod, isEnded, overview }: GoalHeaderProps) {
  const navigation = useNavigation();
  const summary = isEnded ? null : summarizeGoal(goal, overview);
  return (
    <>
      {summary ? (
        <GoalHero
          summary={summary}
          action={
            <IconButton
              variant="header"
              icon="pencil"
              label={t('goals.editor.editTitle')}
              onPress={() => navigation.navigate('EditGoal', { goalId: goal.id })}
            />
          }
        />
      ) : (
        <Banner
          icon="flag"
          title={formatGoalTitle(goal, (lastPeriod ?? goal).startMonth)}
          message={t('goals.detail.endedMessage')}
        />
      )}
      {lastPeriod && (
        <CumulativeCard
          metric={goal.metric}
          period={goal.period}
          latestStartMonth={lastPeriod.startMonth}
          overview={overview}
          goals={[goal]}
        />
      )}
      {summary && <GoalActions summary={summary} isOnHome={findHomeGoal(overview)?.id === goal.id} />}
    </>
  );
}

export function GoalDetailScreen({ route }: RouteProps<'GoalDetail'>) {
  const navigation = useNavigation();
  const currentMonth = getMonthOf(useToday());
  const historyQuery = useGoalHistory(route.params.goalId);
  const overviewQuery = useGoalOverview();
  const deleteGoal = useDeleteGoal();
  const title = t('goals.detail.title');
  return (
    <RecordScreen title={title} query={historyQuery}>
      {({ goal, periods }) => {
        const isEnded = getGoalStatus(goal, currentMonth) === 'ended';
        const pastPeriods = periods.filter(({ isRunning }) => isEnded || !isRunning).reverse();
        const metCount = pastPeriods.filter(({ isMet }) => isMet).length;
        const header = (
          <>
            <QueryView query={overviewQuery}>
              {(overview) => (
                <GoalHeader goal={goal} lastPeriod={periods.at(-1)} isEnded={isEnded} overview={overview} />
              )}
            </QueryView>
            <SectionTitle title={t(`goals.detail.history.${goal.period}`)} />
            {metCount > 0 && (
              <AppText color="secondaryText">
                {t('goals.detail.metCount', { met: metCount, total: pastPeriods.length })}
              </AppText>
            )}
          </>
        );
        return (
          <Screen
            title={title}
            isScrollable={false}
            headerActions={
              <DeleteButton
                label={t('goals.detail.delete')}
                title={t('goals.detail.deleteTitle')}
                message={t('goals.detail.deleteMessage')}
                run={() => deleteGoal(goal.id)}
                onDeleted={navigation.goBack}
              />
            }
          >
            <VirtualList
              query={{ data: pastPeriods, isError: historyQuery.isError, refetch: historyQuery.refetch }}
              header={header}
              keyExtractor={({ startMonth }) => startMonth}
              renderItem={({ item }) => <GoalPeriodRow goal={goal} period={item} />}
              emptyState={<AppText color="secondaryText">{t('goals.detail.noHistory')}</AppText>}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
