import { prepareBatchQuery } from '@/db/batchQuery';
import { selectMonthTotals } from '@/db/reports';
import type { Database } from '@/db/schema';
import { addMonths, type Day, getFirstDay, getLastDay, getMonthOf } from '@/domain/dates';
import {
  buildDayTotals,
  getWeekStartDate,
  type GoalOverview,
  goalSettingsSchema,
  sumDayMinutes,
} from '@/domain/goals';

import { buildDayQueries, type DayRange } from './dayTotals';
import { buildGoalQueries, toGoals } from './goals';
import { GOAL_SETTINGS_KEY } from './schedule';

const selectOverviewRows = prepareBatchQuery<DayRange>()((builder, bind) => ({
  ...buildGoalQueries(builder),
  ...buildDayQueries(builder, bind),
  settingRows: builder.selectFrom('settings').select('value').where('key', '=', GOAL_SETTINGS_KEY),
  awayPeriods: builder
    .selectFrom('awayPeriods')
    .select(['id', 'startDate', 'endDate'])
    .where('endDate', '>=', bind('startDate'))
    .orderBy('startDate'),
}));

export async function selectGoalOverview(database: Database, currentDate: Day): Promise<GoalOverview> {
  const month = getMonthOf(currentDate);
  const [startDate] = [getFirstDay(month), getWeekStartDate(currentDate)].sort();
  const rows = await selectOverviewRows(database, { startDate, endDate: getLastDay(month) });
  const monthlyTotals = await selectMonthTotals(database, addMonths(month, -23), month);
  const { homeGoalId, plannedMinutes } = goalSettingsSchema.parse(
    JSON.parse(rows.settingRows.at(0)?.value ?? '{}'),
  );
  const todayCounts = rows.dayCounts.find(({ date }) => date === currentDate);
  return {
    currentDate,
    goals: toGoals(rows),
    homeGoalId,
    monthlyTotals,
    currentTotals: monthlyTotals.at(-1)!,
    days: buildDayTotals(month, rows.dayCounts, rows.studyVisits),
    recentDayCounts: rows.dayCounts,
    todayMinutes: sumDayMinutes(todayCounts),
    schedule: { plannedMinutes, awayPeriods: rows.awayPeriods },
  };
}
