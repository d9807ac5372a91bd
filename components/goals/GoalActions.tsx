import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, useActionRunner, useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { getCountedRange, type GoalSummary } from '@/domain/goals';
import { useEndGoal, useSetHomeGoal } from '@/hooks/goals';

export function GoalActions({
  summary: { goal, progress, pace },
  isOnHome,
}: {
  summary: GoalSummary;
  isOnHome: boolean;
}) {
  const navigation = useNavigation();
  const setHomeGoal = useSetHomeGoal();
  const endGoal = useEndGoal();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const { startMonth } = getCountedRange(goal, progress.periodStartMonth);

  async function confirmEnd() {
    const isConfirmed = await confirm({
      title: t('goals.detail.endTitle'),
      message: t('goals.detail.endMessage'),
      confirmLabel: t('goals.detail.end'),
      isDestructive: true,
    });
    if (isConfirmed) await endGoal(goal.id);
  }

  return (
    <ListCard>
      {isOnHome ? (
        <ListRow icon="home" tone="success" title={t('goals.detail.shownOnHome')} />
      ) : (
        <ListRow
          icon="home"
          title={t('goals.detail.showOnHome')}
          onPress={() => runAction(() => setHomeGoal(goal.id))}
        />
      )}
      {goal.metric === 'hours' && (
        <ListRow
          icon="calendar"
          title={t('goals.plan.title')}
          onPress={() => navigation.navigate('WeeklyPlan')}
        />
      )}
      {goal.period === 'year' && pace.status !== 'upcoming' && (
        <ListRow
          icon="create"
          title={t('goals.earlierMonths.title')}
          onPress={() => navigation.navigate('EarlierMonths', { startMonth })}
        />
      )}
      <ListRow
        icon="stop-circle"
        tone="danger"
        title={t('goals.detail.end')}
        onPress={() => runAction(confirmEnd)}
      />
    </ListCard>
  );
}
