import type { Expression } from 'kysely';

import { prepareBatchQuery } from '@/db/batchQuery';
import { sql } from '@/db/kysely';
import type { Database } from '@/db/schema';
import { listMonths, type Month } from '@/domain/dates';
import { buildMonthTotals, type MonthCounts, type MonthTotals } from '@/domain/reports';

type MonthRow = [Month, ...number[]];

/** Returns the selects of a batch query whose results `buildMonthTotals` combines. */
export function buildTotalsQueries(
  builder: Database,
  startMonth: Expression<Month>,
  endMonth: Expression<Month>,
) {
  return {
    rows: sql<MonthRow[]>`(
      SELECT json_group_array(json_array(
        month, fieldMinutes, creditMinutes, placements, videos, studies, returnVisits, participationCount))
      FROM derivedMonthTotals WHERE month BETWEEN ${startMonth} AND ${endMonth})`,
    roleChanges: builder.selectFrom('roleChanges').select(['month', 'role as value']).orderBy('month'),
  };
}

export function toMonthCounts(row: MonthRow): MonthCounts {
  const [month, fieldMinutes, creditMinutes, placements, videos, studies, returnVisits, participationCount] =
    row;
  const participated = participationCount + fieldMinutes + studies + returnVisits > 0;
  return { month, fieldMinutes, creditMinutes, placements, videos, studies, returnVisits, participated };
}

const selectMonthRows = prepareBatchQuery<{ startMonth: Month; endMonth: Month }>()((builder, bind) =>
  buildTotalsQueries(builder, bind('startMonth'), bind('endMonth')),
);

/** Returns every month from `startMonth` through `endMonth`. Home, reports, goals and charts all read these. */
export async function selectMonthTotals(
  database: Database,
  startMonth: Month,
  endMonth: Month,
): Promise<MonthTotals[]> {
  const { rows, roleChanges } = await selectMonthRows(database, { startMonth, endMonth });
  return buildMonthTotals(listMonths(startMonth, endMonth), rows.map(toMonthCounts), roleChanges);
}
