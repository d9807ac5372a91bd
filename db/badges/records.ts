import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { ActivityHistory } from '@/domain/badges';
import type { Day } from '@/domain/dates';

// Long lists are concatenated in SQL, because returning a row costs more than reading it.

const selectDateLists = prepareQuery<{ startDate: Day; endDate: Day }>()((builder, bind) =>
  builder
    .selectFrom('derivedDayTotals')
    .select([
      sql<string | null>`group_concat(date)`.as('activeDates'),
      sql<string | null>`group_concat(date) FILTER (WHERE entryCount > 0)`.as('entryDates'),
    ])
    .where('date', '>=', bind('startDate'))
    .where('date', '<=', bind('endDate')),
);

export async function selectActivityDates(
  database: Database,
  startDate: Day,
  endDate: Day,
): Promise<Pick<ActivityHistory, 'activeDates' | 'entryDates'>> {
  const [{ activeDates, entryDates }] = await selectDateLists(database, { startDate, endDate });
  return { activeDates: activeDates?.split(',') ?? [], entryDates: entryDates?.split(',') ?? [] };
}

const selectSnapshotList = prepareQuery()((builder) =>
  builder
    .selectFrom('derivedMonthTotals')
    .select(
      sql<
        string | null
      >`group_concat(concat_ws(' ', month, fieldMinutes, creditMinutes, studies, returnVisits, placements))`.as(
        'snapshots',
      ),
    ),
);

/** Returns one string per month: the month, then each total that a goal can measure. */
export async function selectMonthSnapshots(database: Database): Promise<string[]> {
  const [{ snapshots }] = await selectSnapshotList(database);
  return snapshots?.split(',') ?? [];
}

export const selectFirstMonth = prepareQuery()((builder) =>
  builder.selectFrom('derivedMonthTotals').select('month').orderBy('month').limit(1),
);

/** The subquery bounds the index scan, which is empty for a user who has no study. */
export const selectFirstStudyVisit = prepareQuery()((builder) =>
  builder
    .selectFrom('visits')
    .select('date')
    .where('date', '>=', sql<Day>`(SELECT min(month) FROM derivedMonthTotals WHERE studies > 0)`)
    .where('isStudy', '=', 1)
    .where('outcome', '=', 'visited')
    .orderBy('date')
    .limit(1),
);

export const selectSubmissionDates = prepareQuery()((builder) =>
  builder.selectFrom('submittedReports').select(['month', 'submittedDate']),
);
