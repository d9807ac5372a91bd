import { addDays, addMonths, getMonthOf, getYearStartMonth } from '@/domain/dates';
import { addAwayPeriod, saveGoal, saveWeeklyPlan } from '@/services/goals';

import type { SampleOptions } from './sampleSizes';

export async function insertGoalSamples({ context, size, today }: SampleOptions): Promise<void> {
  const startMonth = addMonths(getMonthOf(addDays(today, -size.dayCount)), 1);
  const yearStartMonth = getYearStartMonth(addMonths(startMonth, 11));
  await saveGoal(context, { metric: 'hours', period: 'month', target: 50, startMonth });
  await saveGoal(context, { metric: 'hours', period: 'year', target: 600, startMonth: yearStartMonth });
  await saveGoal(context, { metric: 'return_visits', period: 'month', target: 10, startMonth });
  await saveWeeklyPlan(context, { plannedMinutes: [0, 150, 120, 0, 150, 240, 90] });
  await addAwayPeriod(context, { startDate: addDays(today, 50), endDate: addDays(today, 63) });
}
