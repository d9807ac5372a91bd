import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BadgeSection } from '@/components/badges/BadgeSection';
import { ChartSection } from '@/components/goals/ChartSection';
import { EndedGoals } from '@/components/goals/EndedGoals';
import { GoalPresetList } from '@/components/goals/GoalPresetList';
import { OpenGoals } from '@/components/goals/OpenGoals';
import { ParticipationHero } from '@/components/goals/ParticipationHero';
import { WeekSection } from '@/components/goals/WeekSection';
import { ParticipationButton } from '@/components/reports/ParticipationButton';
import { IconButton, ListCard, ListRow, QueryView, Screen, SectionTitle, Sheet } from '@/components/ui';
import { t } from '@/constants/text';
import { findHomeGoal, type GoalOverview, listAvailablePresets, listOpenGoals } from '@/domain/goals';
import { useGoalOverview, useYearStartMonth } from '@/hooks/goals';

function GoalsContent({ overview }: { overview: GoalOverview }) {
  const navigation = useNavigation();
  const yearStartMonth = useYearStartMonth();
  const homeGoal = findHomeGoal(overview);
  const isPlanningHours = listOpenGoals(overview).some(({ metric }) => metric === 'hours');
  return (
    <>
      {homeGoal ? (
        <OpenGoals overview={overview} homeGoal={homeGoal} />
      ) : (
        <>
          <ParticipationHero overview={overview} />
          {!overview.currentTotals.participated && (
            <ParticipationButton month={overview.currentTotals.month} />
          )}
          <SectionTitle title={t('goals.presets.title')} />
          <GoalPresetList overview={overview} onCustomPress={() => navigation.navigate('NewGoal')} />
        </>
      )}
      {/* Streaks and badges lead for someone who does not count hours. */}
      {isPlanningHours ? <WeekSection overview={overview} /> : <BadgeSection />}
      <SectionTitle title={t('goals.charts.title')} />
      <ChartSection overview={overview} />
      {isPlanningHours && <BadgeSection />}
      <SectionTitle title={t('goals.year.title')} />
      <ListCard>
        <ListRow
          icon="sparkles"
          tone="warning"
          title={t('goals.year.review')}
          subtitle={t('goals.year.reviewHint')}
          onPress={() => navigation.navigate('YearReview')}
        />
        <ListRow
          icon="create"
          title={t('goals.earlierMonths.title')}
          subtitle={t('goals.earlierMonths.hint')}
          onPress={() => navigation.navigate('EarlierMonths', { startMonth: yearStartMonth })}
        />
      </ListCard>
      <EndedGoals overview={overview} />
    </>
  );
}

export function GoalsScreen() {
  const navigation = useNavigation();
  const overviewQuery = useGoalOverview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openEditor() {
    closeSheet();
    navigation.navigate('NewGoal');
  }

  function startNewGoal() {
    if (overviewQuery.data && listAvailablePresets(overviewQuery.data).length > 0) setIsSheetOpen(true);
    else openEditor();
  }

  return (
    <Screen
      kind="tab"
      title={t('settings.modules.goals.title')}
      headerActions={<IconButton variant="header" icon="add" label={t('goals.add')} onPress={startNewGoal} />}
    >
      <QueryView query={overviewQuery}>{(overview) => <GoalsContent overview={overview} />}</QueryView>
      {isSheetOpen && overviewQuery.data && (
        <Sheet title={t('goals.add')} onClose={closeSheet}>
          <GoalPresetList overview={overviewQuery.data} onAdded={closeSheet} onCustomPress={openEditor} />
        </Sheet>
      )}
    </Screen>
  );
}
