import { useWatch } from 'react-hook-form';

import { FormScreen, MonthField, SwitchField, TextField, useEditorForm } from '@/components/form';
import { AppText, Choices, Field, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf, type Month } from '@/domain/dates';
import {
  formatGoalTitle,
  formatPeriod,
  getCountedRange,
  getPeriodStartMonth,
  getPeriodTarget,
  type Goal,
  type GoalInput,
  goalSchema,
  hasPastPeriods,
  type PeriodUnit,
} from '@/domain/goals';
import { useToday } from '@/hooks/core';
import { useSaveGoal, useYearStartMonth } from '@/hooks/goals';

import { PERIOD_OPTIONS } from './metricOptions';
import { MetricSelector } from './MetricSelector';

function getDefaultValues(goal: Goal | undefined, currentMonth: Month): GoalInput {
  if (!goal)
    return { metric: 'hours', period: 'month', target: '', startMonth: currentMonth, isRepeating: true };
  const { metric, period, startMonth } = goal;
  const target = String(getPeriodTarget(goal, getPeriodStartMonth(goal, currentMonth)));
  return { metric, period, startMonth, target, isRepeating: goal.endMonth === null };
}

export function GoalForm({ goal }: { goal?: Goal }) {
  const currentMonth = getMonthOf(useToday());
  const yearStartMonth = useYearStartMonth();
  const saveGoal = useSaveGoal();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: goalSchema,
    defaultValues: getDefaultValues(goal, currentMonth),
    async save(input) {
      await saveGoal(input, goal?.id);
      showToast({ message: t('goals.editor.saved') });
    },
  });
  const { control, setValue } = editor;
  const [metric, period] = useWatch({ control, name: ['metric', 'period'] });
  const periodStartMonth = goal ? getPeriodStartMonth(goal, currentMonth) : currentMonth;
  const hasHistory = goal !== undefined && hasPastPeriods(goal, currentMonth);
  const isDefinitionFixed =
    goal !== undefined && (hasHistory || getCountedRange(goal, periodStartMonth).isPartial);

  function changePeriod(nextPeriod: PeriodUnit) {
    if (nextPeriod === period) return;
    setValue('period', nextPeriod, { shouldDirty: true });
    setValue('startMonth', nextPeriod === 'year' ? yearStartMonth : currentMonth, { shouldDirty: true });
  }

  return (
    <FormScreen title={t(goal ? 'goals.editor.editTitle' : 'goals.editor.newTitle')} editor={editor}>
      {isDefinitionFixed ? (
        <AppText variant="heading">{formatGoalTitle(goal, periodStartMonth)}</AppText>
      ) : (
        <>
          <Field label={t('goals.editor.metric')}>
            <MetricSelector
              label={t('goals.editor.metric')}
              value={metric}
              onChange={(nextMetric) => setValue('metric', nextMetric, { shouldDirty: true })}
            />
          </Field>
          <Field label={t('goals.editor.period')}>
            <Choices
              label={t('goals.editor.period')}
              options={PERIOD_OPTIONS}
              value={period}
              onChange={changePeriod}
            />
          </Field>
        </>
      )}
      <TextField
        control={control}
        name="target"
        label={t(`goals.editor.targets.${period}`)}
        hint={
          hasHistory
            ? t('goals.editor.targetHint', { period: formatPeriod(period, periodStartMonth) })
            : undefined
        }
        placeholder={t(`goals.metrics.${metric}`)}
        inputMode="numeric"
        selectTextOnFocus
      />
      {!isDefinitionFixed && (
        <MonthField control={control} name="startMonth" label={t('goals.editor.startMonth')} />
      )}
      <SwitchField
        control={control}
        name="isRepeating"
        label={t(`goals.editor.repeat.${period}`)}
        hint={t('goals.editor.repeatHint')}
      />
    </FormScreen>
  );
}
