import { Button, ListCard, ListRow, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import {
  createGoal,
  formatGoalTitle,
  type GoalFields,
  type GoalOverview,
  listAvailablePresets,
} from '@/domain/goals';
import type { Role } from '@/domain/roles';
import { usePlatform } from '@/hooks/core';
import { useAddPresetGoal, useDeleteGoal } from '@/hooks/goals';

import { METRIC_ICONS } from './metricOptions';

function describePreset(preset: GoalFields, role: Role): { title: string; subtitle: string } {
  const title = formatGoalTitle(createGoal(preset), preset.startMonth);
  if (preset.firstCountedMonth) {
    const month = formatMonth(preset.firstCountedMonth, 'monthName');
    return { title, subtitle: t('goals.presets.partYearHint', { month, n: preset.target }) };
  }
  if (preset.period === 'year')
    return {
      title: t('goals.presets.serviceYear', { n: preset.target }),
      subtitle: t('goals.presets.serviceYearHint'),
    };
  return {
    title,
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
  const addPresetGoal = useAddPresetGoal();
  const deleteGoal = useDeleteGoal();
  const runAction = useActionRunner();
  const showToast = useShowToast();

  async function addPreset(preset: GoalFields) {
    const goalId = await addPresetGoal(preset);
    haptics.playFeedback('success');
    showToast({ message: t('goals.presets.added'), undo: () => deleteGoal(goalId) });
    onAdded?.();
  }

  return (
    <ListCard>
      {listAvailablePresets(overview).map((preset) => {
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
