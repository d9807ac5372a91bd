import { t } from '@/constants/text';
import { deleteGoalRow, goalSettings, selectGoals, upsertGoal } from '@/db/goals';
import { selectMonthTotals } from '@/db/reports';
import type { Database } from '@/db/schema';
import { addMonths, getMonthOf, type Month } from '@/domain/dates';
import {
  calculateGoalProgress,
  createGoal,
  findCoveringGoal,
  getGoalStatus,
  getPeriodEndMonth,
  getPeriodStartMonth,
  getValuesByMonth,
  type Goal,
  type GoalFields,
  type GoalInput,
  goalSchema,
  updateGoal,
} from '@/domain/goals';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, getTimestamp, getToday, type ServiceContext } from '@/services/context';

async function readEditableGoal(database: Database, goalId: string, currentMonth: Month): Promise<Goal> {
  const goal = (await selectGoals(database)).find(({ id }) => id === goalId);
  if (!goal || getGoalStatus(goal, currentMonth) === 'ended')
    throw new ValidationError('target', t('goals.validation.ended'));
  return goal;
}

/** Creates a goal, or changes `goalId`, and returns the id. */
export async function saveGoal(context: ServiceContext, input: GoalInput, goalId?: string): Promise<string> {
  const fields = parseInput(goalSchema, input);
  const currentMonth = getMonthOf(getToday(context));
  return commitChange(context, ['goals'], async (transaction) => {
    const goal = goalId
      ? updateGoal(await readEditableGoal(transaction, goalId, currentMonth), fields, currentMonth)
      : { ...createGoal(fields), id: context.platform.cryptography.createUuid() };
    await upsertGoal(transaction, goal, getTimestamp(context));
    return goal.id;
  });
}

/** Returns the id of the open goal that covers `preset`, and creates it only if there is none. */
export function addPresetGoal(context: ServiceContext, preset: GoalFields): Promise<string> {
  return commitChange(context, ['goals'], async (transaction) => {
    const coveringGoal = findCoveringGoal(
      await selectGoals(transaction),
      preset,
      getMonthOf(getToday(context)),
    );
    if (coveringGoal) return coveringGoal.id;
    const id = context.platform.cryptography.createUuid();
    await upsertGoal(transaction, { ...createGoal(preset), id }, getTimestamp(context));
    return id;
  });
}

/** The running period stays in the history only if it is met, so ending a goal never records a miss. */
export function endGoal(context: ServiceContext, goalId: string): Promise<void> {
  const currentDate = getToday(context);
  return commitChange(context, ['goals'], async (transaction) => {
    const goal = await readEditableGoal(transaction, goalId, getMonthOf(currentDate));
    const periodStartMonth = getPeriodStartMonth(goal, getMonthOf(currentDate));
    const periodEndMonth = getPeriodEndMonth(goal.period, periodStartMonth);
    const monthlyTotals = await selectMonthTotals(transaction, periodStartMonth, periodEndMonth);
    const valuesByMonth = getValuesByMonth(monthlyTotals, goal.metric);
    const isMet = calculateGoalProgress({ goal, valuesByMonth, currentDate }).progressRatio === 1;
    const endMonth = isMet ? periodEndMonth : addMonths(periodStartMonth, -1);
    await upsertGoal(transaction, { ...goal, active: false, endMonth }, getTimestamp(context));
  });
}

export function deleteGoal(context: ServiceContext, goalId: string): Promise<void> {
  return commitChange(context, ['goals'], (transaction) => deleteGoalRow(transaction, goalId));
}

export function setHomeGoal(context: ServiceContext, homeGoalId: string): Promise<void> {
  return commitChange(context, ['goals'], (transaction) => goalSettings.update(transaction, { homeGoalId }));
}
