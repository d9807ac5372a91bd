import { useNavigation } from '@react-navigation/native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Banner, Icon, IconButton, ListCard, ListRow, Pill, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import type { Tone } from '@/constants/theme';
import {
  areEarlierMonthsEmpty,
  formatGoalTitle,
  formatPaceStatus,
  formatPercentage,
  formatProgress,
  getCountedRange,
  type Goal,
  type GoalOverview,
  type GoalSummary,
  listOpenGoals,
  type Pace,
  summarizeGoal,
} from '@/domain/goals';
import { joinDetails } from '@/utils/text';

import { GoalHero } from './GoalHero';
import { METRIC_ICONS, PACE_ICONS } from './metricOptions';

const PACE_TONES: Record<Pace['status'], Tone> = {
  upcoming: 'accent',
  met: 'success',
  ahead: 'success',
  onPace: 'success',
  behind: 'warning',
};

function GoalRow({ summary, onPress }: { summary: GoalSummary; onPress(): void }) {
  const { goal, progress, pace } = summary;
  return (
    <ListRow
      leading={
        <ProgressRing size={52} ratio={progress.progressRatio} trackColor="divider">
          <Icon name={METRIC_ICONS[goal.metric]} size={20} />
        </ProgressRing>
      }
      title={formatGoalTitle(goal, progress.periodStartMonth)}
      subtitle={joinDetails([formatProgress(goal.metric, progress), formatPercentage(progress)])}
      onPress={onPress}
    >
      <Pill label={formatPaceStatus(summary)} icon={PACE_ICONS[pace.status]} tone={PACE_TONES[pace.status]} />
    </ListRow>
  );
}

/** The goal on Home as the hero card, and the others as rows. */
export function OpenGoals({ overview, homeGoal }: { overview: GoalOverview; homeGoal: Goal }) {
  const navigation = useNavigation();
  const otherGoals = listOpenGoals(overview).filter((goal) => goal !== homeGoal);
  const summaries = [homeGoal, ...otherGoals].map((goal) => summarizeGoal(goal, overview));
  const [homeSummary, ...otherSummaries] = summaries;
  const openGoal = ({ id }: Goal) => navigation.navigate('GoalDetail', { goalId: id });
  const incompleteYearStartMonth = summaries
    .map(({ goal, progress }) => getCountedRange(goal, progress.periodStartMonth).startMonth)
    .find((startMonth) => areEarlierMonthsEmpty(overview, startMonth));
  return (
    <>
      {incompleteYearStartMonth ? (
        <Banner
          icon="calendar"
          title={t('goals.earlierMonths.promptTitle')}
          message={t('goals.earlierMonths.promptMessage')}
          actions={[
            {
              label: t('goals.earlierMonths.promptAction'),
              onPress: () => navigation.navigate('EarlierMonths', { startMonth: incompleteYearStartMonth }),
            },
          ]}
        />
      ) : null}
      <GoalHero
        summary={homeSummary}
        action={
          <IconButton
            variant="header"
            icon="chevron-forward"
            label={t('goals.details')}
            onPress={() => openGoal(homeGoal)}
          />
        }
      />
      {otherSummaries.length > 0 && (
        <>
          <SectionTitle title={t('goals.others')} />
          <ListCard>
            {otherSummaries.map((summary) => (
              <GoalRow key={summary.goal.id} summary={summary} onPress={() => openGoal(summary.goal)} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
