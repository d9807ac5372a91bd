import { t } from '@/constants/text';
import { deleteAwayPeriodRow, goalSettings, insertAwayPeriod } from '@/db/goals';
import { type AwayPeriodInput, awayPeriodSchema, type WeeklyPlanInput } from '@/domain/goals';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, getToday, type ServiceContext } from '@/services/context';

export function saveWeeklyPlan(context: ServiceContext, { plannedMinutes }: WeeklyPlanInput): Promise<void> {
  return commitChange(context, ['goals'], (transaction) =>
    goalSettings.update(transaction, { plannedMinutes }),
  );
}

export async function addAwayPeriod(context: ServiceContext, input: AwayPeriodInput): Promise<void> {
  const dates = parseInput(awayPeriodSchema, input);
  if (dates.endDate < getToday(context)) throw new ValidationError('endDate', t('goals.validation.awayPast'));
  const id = context.platform.cryptography.createUuid();
  await commitChange(context, ['goals'], (transaction) => insertAwayPeriod(transaction, { ...dates, id }));
}

export function deleteAwayPeriod(context: ServiceContext, awayPeriodId: string): Promise<void> {
  return commitChange(context, ['goals'], (transaction) => deleteAwayPeriodRow(transaction, awayPeriodId));
}
