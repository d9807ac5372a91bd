import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormScreen, useEditorForm } from '@/components/form';
import { AppText, Banner, Column, IconButton, ListCard, Row, useShowToast, ValueRow } from '@/components/ui';
import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { formatDuration, formatWeekday } from '@/domain/dates';
import {
  fitWeeklyPlan,
  formatForecast,
  formatGoalTitle,
  formatPaceAdvice,
  getForecastPeriod,
  type Goal,
  type GoalOverview,
  listOpenGoals,
  summarizeGoal,
  sumPlannedMinutes,
  weeklyPlanSchema,
} from '@/domain/goals';
import { useSaveWeeklyPlan } from '@/hooks/goals';

import { AwayPeriodList } from './AwayPeriodList';

const STEP_MINUTES = 30;

function PlannedDayRow({
  weekday,
  minutes,
  onChange,
}: {
  weekday: number;
  minutes: number;
  onChange(minutes: number): void;
}) {
  const label = formatWeekday(weekday);
  return (
    <Row gap="sm">
      <Row gap="sm" isFlexible accessible role="group" aria-label={`${label}: ${formatDuration(minutes)}`}>
        <AppText variant="strong" isFlexible>
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
        <AppText
          variant={minutes > 0 ? 'strong' : 'body'}
          color={minutes > 0 ? 'accent' : 'secondaryText'}
          style={styles.duration}
        >
          {formatDuration(minutes)}
        </AppText>
      </Row>
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={minutes === 0}
        onPress={() => onChange((Math.ceil(minutes / STEP_MINUTES) - 1) * STEP_MINUTES)}
      />
      <IconButton
        variant="secondary"
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={minutes === MAX_DAILY_MINUTES}
        onPress={() => onChange((Math.floor(minutes / STEP_MINUTES) + 1) * STEP_MINUTES)}
      />
    </Row>
  );
}

interface PlanForecastProps {
  goal: Goal;
  overview: GoalOverview;
  onPlanChange(plannedMinutes: number[]): void;
}

function PlanForecast({ goal, overview, onPlanChange }: PlanForecastProps) {
  const summary = summarizeGoal(goal, overview);
  const { progress, forecast } = summary;
  const title = formatGoalTitle(goal, progress.periodStartMonth);
  if (forecast?.basis !== 'plan')
    return <Banner icon="flag" title={title} message={formatPaceAdvice(summary)} />;
  const fittedPlan = forecast.metDate ? null : fitWeeklyPlan(getForecastPeriod(goal, progress), overview);
  return (
    <Banner
      tone={forecast.metDate ? 'success' : 'warning'}
      icon={forecast.metDate ? 'checkmark-circle' : 'flag'}
      title={title}
      message={formatForecast(summary)!}
      actions={fittedPlan ? [{ label: t('goals.plan.fit'), onPress: () => onPlanChange(fittedPlan) }] : []}
    />
  );
}

export function WeeklyPlanForm({ overview }: { overview: GoalOverview }) {
  const saveWeeklyPlan = useSaveWeeklyPlan();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: weeklyPlanSchema,
    defaultValues: { plannedMinutes: overview.schedule.plannedMinutes },
    async save(input) {
      await saveWeeklyPlan(input);
      showToast({ message: t('goals.plan.saved') });
    },
  });
  const {
    field: { value: plannedMinutes, onChange },
  } = useController({ control: editor.control, name: 'plannedMinutes' });
  const schedule = { ...overview.schedule, plannedMinutes };
  const hourGoals = listOpenGoals(overview).filter(({ metric }) => metric === 'hours');
  return (
    <FormScreen title={t('goals.plan.title')} editor={editor}>
      <AppText color="secondaryText">{t('goals.plan.hint')}</AppText>
      <ListCard>
        <Column gap="xs" style={styles.days}>
          {plannedMinutes.map((minutes, index) => (
            <PlannedDayRow
              key={index}
              weekday={index + 1}
              minutes={minutes}
              onChange={(nextMinutes) =>
                onChange(
                  plannedMinutes.map((other, otherIndex) => (otherIndex === index ? nextMinutes : other)),
                )
              }
            />
          ))}
        </Column>
        <ValueRow label={t('goals.plan.total')} value={formatDuration(sumPlannedMinutes(schedule))} />
      </ListCard>
      {hourGoals.map((goal) => (
        <PlanForecast
          key={goal.id}
          goal={goal}
          overview={{ ...overview, schedule }}
          onPlanChange={onChange}
        />
      ))}
      <AwayPeriodList
        awayPeriods={schedule.awayPeriods.filter(({ endDate }) => endDate >= overview.currentDate)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  duration: { marginRight: SPACING.xs },
});
