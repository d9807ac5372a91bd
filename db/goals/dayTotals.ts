import { prepareQuery } from '@/db/queries';
import type { Day } from '@/domain/dates';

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

/** Returns one row per study and day, in order of date. */
export const selectStudyVisits = prepareQuery<DayRange>()((builder, bind) =>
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
