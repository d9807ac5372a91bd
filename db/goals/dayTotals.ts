import type { RawBuilder } from 'kysely';

import { prepareBatchQuery } from '@/db/batchQuery';
import { sql } from '@/db/kysely';
import type { Database } from '@/db/schema';
import { type Day, getFirstDay, getLastDay, type Month } from '@/domain/dates';
import { buildDayTotals, type DayCounts, type DayTotals } from '@/domain/goals';

export interface DayRange {
  startDate: Day;
  endDate: Day;
}

export function buildDayQueries(builder: Database, bind: (name: keyof DayRange) => RawBuilder<Day>) {
  return {
    dayRows: sql<[Day, ...number[]][]>`(
      SELECT json_group_array(json_array(date, fieldMinutes, creditMinutes, placements, returnVisits))
      FROM derivedDayTotals WHERE date BETWEEN ${bind('startDate')} AND ${bind('endDate')})`,
    studyVisits: builder
      .selectFrom('visits')
      .select(['date', 'returnVisitId'])
      .where('date', '>=', bind('startDate'))
      .where('date', '<=', bind('endDate'))
      .where('isStudy', '=', 1)
      .where('outcome', '=', 'visited')
      .orderBy('date'),
  };
}

const selectDayRows = prepareBatchQuery<DayRange>()(buildDayQueries);

export function toDayCounts({ dayRows }: Awaited<ReturnType<typeof selectDayRows>>): DayCounts[] {
  return dayRows.map(([date, fieldMinutes, creditMinutes, placements, returnVisits]) => ({
    date,
    fieldMinutes,
    creditMinutes,
    placements,
    returnVisits,
  }));
}

export async function selectDayTotals(database: Database, month: Month): Promise<DayTotals[]> {
  const rows = await selectDayRows(database, { startDate: getFirstDay(month), endDate: getLastDay(month) });
  return buildDayTotals(month, toDayCounts(rows), rows.studyVisits);
}
