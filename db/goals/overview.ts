import { prepareBatchQuery } from '@/db/batchQuery';
import { buildTotalsQueries, toMonthCounts } from '@/db/reports';
import type { Database } from '@/db/schema';
import {
  addMonths,
  type Day,
  getFirstDay,
  getLastDay,
  getMonthOf,
  listMonths,
  type Month,
} from '@/domain/dates';
import {
  buildDayTotals,
  getWeekStartDate,
  type GoalOverview,
  goalSettingsSchema,
  sumDayMinutes,
} from '@/domain/goals';
import { buildMonthTotals } from '@/domain/reports';

import { buildDayQueries, type DayRange, toDayCounts } from './dayTotals';
import { buildGoalQueries, toGoals } from './goals';
import { GOAL_SETTINGS_KEY } from './schedule';

const selectOverviewRows = prepareBatchQuery<DayRange & { startMonth: Month; endMonth: Month }>()(
  (builder, bind) => ({
    ...buildGoalQueries(builder),
    ...buildDayQueries(builder, bind),
    ...buildTotalsQueries(builder, bind('startMonth'), bind('endMonth')),
    settingRows: builder.selectFrom('settings').select('value').where('key', '=', GOAL_SETTINGS_KEY),
    awayPeriods: builder
      .selectFrom('awayPeriods')
      .select(['id', 'startDate', 'endDate'])
      .where('endDate', '>=', bind('startDate'))
      .orderBy('startDate'),
  }),
);

export async function selectGoalOverview(database: Database, currentDate: Day): Promise<GoalOverview> {
  const month = getMonthOf(currentDate);
  const [startDate] = [getFirstDay(month), getWeekStartDate(currentDate)].sort();
  const range = { startDate, endDate: getLastDay(month), startMonth: addMonths(month, -23), endMonth: month };
  const result = await selectOverviewRows(database, range);
  const monthlyTotals = buildMonthTotals(
    listMonths(range.startMonth, month),
    result.rows.map(toMonthCounts),
    result.roleChanges,
  );
  const dayCounts = toDayCounts(result);
  const { homeGoalId, plannedMinutes } = goalSettingsSchema.parse(
    JSON.parse(result.settingRows.at(0)?.value ?? '{}'),
  );
  const todayCounts = dayCounts.find(({ date }) => date === currentDate);
  return {
    currentDate,
    goals: toGoals(result),
    homeGoalId,
    roleChanges: result.roleChanges,
    monthlyTotals,
    currentTotals: monthlyTotals.at(-1)!,
    days: buildDayTotals(month, dayCounts, result.studyVisits),
    recentDayCounts: dayCounts,
    todayMinutes: sumDayMinutes(todayCounts),
    schedule: { plannedMinutes, awayPeriods: result.awayPeriods },
  };
}
