import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { type Day, getFirstDay, getLastDay, type Month } from '@/domain/dates';
import { buildDayTotals, type DayTotals } from '@/domain/goals';

interface DayRange {
  startDate: Day;
  endDate: Day;
}

/** Returns the days in the range that have an entry or a visit. */
export const selectDayCounts = prepareQuery<DayRange>()((builder, bind) =>
  builder
    .selectFrom('derivedDayTotals')
    .select(['date', 'fieldMinutes', 'creditMinutes', 'placements', 'returnVisits'])
    .where('date', '>=', bind('startDate'))
    .where('date', '<=', bind('endDate')),
);

const selectStudyVisits = prepareQuery<DayRange>()((builder, bind) =>
  builder
    .selectFrom('visits')
    .select(['date', 'returnVisitId'])
    .distinct()
    .where('date', '>=', bind('startDate'))
    .where('date', '<=', bind('endDate'))
    .where('isStudy', '=', 1)
    .where('outcome', '=', 'visited')
    .orderBy('date'),
);

export async function selectDayTotals(database: Database, month: Month): Promise<DayTotals[]> {
  const range = { startDate: getFirstDay(month), endDate: getLastDay(month) };
  return buildDayTotals(
    month,
    await selectDayCounts(database, range),
    await selectStudyVisits(database, range),
  );
}
