import type { RawBuilder } from 'kysely';

import { prepareBatchQuery } from '@/db/batchQuery';
import type { Database } from '@/db/schema';
import { type Day, getFirstDay, getLastDay, type Month } from '@/domain/dates';
import { buildDayTotals, type DayTotals } from '@/domain/goals';

export interface DayRange {
  startDate: Day;
  endDate: Day;
}

export function buildDayQueries(builder: Database, bind: (name: keyof DayRange) => RawBuilder<Day>) {
  return {
    dayCounts: builder
      .selectFrom('derivedDayTotals')
      .select(['date', 'fieldMinutes', 'creditMinutes', 'placements', 'returnVisits'])
      .where('date', '>=', bind('startDate'))
      .where('date', '<=', bind('endDate')),
    studyVisits: builder
      .selectFrom('visits')
      .select(['date', 'returnVisitId'])
      .distinct()
      .where('date', '>=', bind('startDate'))
      .where('date', '<=', bind('endDate'))
      .where('isStudy', '=', 1)
      .where('outcome', '=', 'visited')
      .orderBy('date'),
  };
}

const selectDayRows = prepareBatchQuery<DayRange>()(buildDayQueries);

export async function selectDayTotals(database: Database, month: Month): Promise<DayTotals[]> {
  const rows = await selectDayRows(database, { startDate: getFirstDay(month), endDate: getLastDay(month) });
  return buildDayTotals(month, rows.dayCounts, rows.studyVisits);
}
