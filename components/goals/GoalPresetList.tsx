import { Button, ListCard, ListRow, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import {
  formatGoalTitle,
  type GoalOverview,
  type GoalPreset,
  listGoalPresets,
  listOpenGoals,
} from '@/domain/goals';
import type { Role } from '@/domain/roles';
import { usePlatform } from '@/hooks/core';
import { useDeleteGoal, useSaveGoal } from '@/hooks/goals';

import { METRIC_ICONS } from './metricOptions';

function describePreset(preset: GoalPreset, role: Role): { title: string; subtitle: string } {
  if (preset.firstPeriodTarget) {
    return {
      title: t('goals.presets.partYear', { n: preset.firstPeriodTarget }),
      subtitle: t('goals.presets.partYearHint', { n: preset.target }),
    };
  }
  if (preset.period === 'year')
    return {
      title: t('goals.presets.serviceYear', { n: preset.target }),
      subtitle: t('goals.presets.serviceYearHint'),
    };
  return {
    title: formatGoalTitle(preset, preset.startMonth),
    subtitle:
      preset.metric === 'hours' ? t(`common.roles.${role}`) : t(`goals.presets.hints.${preset.metric}`),
  };
}

interface GoalPresetListProps {
  overview: GoalOverview;
  onAdded?(): void;
  onCustomPress(): void;
}

/** The role's presets that no open goal covers yet, and the way to a goal of the user's own. */
export function GoalPresetList({ overview, onAdded, onCustomPress }: GoalPresetListProps) {
  const { haptics } = usePlatform();
  const saveGoal = useSaveGoal();
  const deleteGoal = useDeleteGoal();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const openGoals = listOpenGoals(overview);
  const presets = listGoalPresets(overview.monthlyTotals).filter(
    (preset) => !openGoals.some(({ metric, period }) => metric === preset.metric && period === preset.period),
  );

  async function addPreset(preset: GoalPreset) {
    const goalId = await saveGoal(preset);
    haptics.playFeedback('success');
    showToast({ message: t('goals.presets.added'), undo: () => deleteGoal(goalId) });
    onAdded?.();
  }

  return (
    <ListCard>
      {presets.map((preset) => {
        const { title, subtitle } = describePreset(preset, overview.currentTotals.role);
        return (
          <ListRow
            key={title}
            icon={METRIC_ICONS[preset.metric]}
            title={title}
            subtitle={subtitle}
            trailing={
              <Button
                variant="secondary"
                label={t('common.add')}
                accessibilityLabel={t('goals.presets.add', { title })}
                onPress={() => runAction(() => addPreset(preset))}
              />
            }
          />
        );
      })}
      <ListRow
        icon="create"
        title={t('goals.presets.custom')}
        subtitle={t('goals.presets.customHint')}
        onPress={onCustomPress}
      />
    </ListCard>
  );
}
