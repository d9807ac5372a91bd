import { CheckRow, Column, ListCard, Sheet, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import {
  findHomeGoal,
  formatGoalTitle,
  formatProgress,
  type GoalOverview,
  listOpenGoals,
  summarizeGoal,
} from '@/domain/goals';
import { useSetHomeGoal } from '@/hooks/goals';

import { METRIC_ICONS } from './metricOptions';

export function HomeGoalSheet({ overview, onClose }: { overview: GoalOverview; onClose(): void }) {
  const setHomeGoal = useSetHomeGoal();
  const runAction = useActionRunner();
  const homeGoal = findHomeGoal(overview);
  const title = t('goals.home.sheetTitle');
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        <ListCard>
          {listOpenGoals(overview).map((goal) => {
            const { progress } = summarizeGoal(goal, overview);
            return (
              <CheckRow
                key={goal.id}
                role="radio"
                icon={METRIC_ICONS[goal.metric]}
                title={formatGoalTitle(goal, progress.periodStartMonth)}
                subtitle={formatProgress(goal.metric, progress)}
                value={goal === homeGoal}
                onChange={() => runAction(() => setHomeGoal(goal.id).then(onClose))}
              />
            );
          })}
        </ListCard>
      </Column>
    </Sheet>
  );
}
