import type { Expression, Selectable } from 'kysely';

import { prepareBatchQuery } from '@/db/batchQuery';
import type { Database } from '@/db/schema';
import { listMonths, type Month } from '@/domain/dates';
import { buildMonthTotals, type MonthCounts, type MonthTotals } from '@/domain/reports';

import type { ReportTables } from './tables';

/** Returns the selects of a batch query whose results `buildMonthTotals` combines. */
export function buildTotalsQueries(
  builder: Database,
  startMonth: Expression<Month>,
  endMonth: Expression<Month>,
) {
  return {
    rows: builder
      .selectFrom('derivedMonthTotals')
      .select([
        'month',
        'fieldMinutes',
        'creditMinutes',
        'placements',
        'videos',
        'studies',
        'returnVisits',
        'participationCount',
      ])
      .where('month', '>=', startMonth)
      .where('month', '<=', endMonth),
    roleChanges: builder.selectFrom('roleChanges').select(['month', 'role as value']).orderBy('month'),
  };
}

export function toMonthCounts(row: Selectable<ReportTables['derivedMonthTotals']>): MonthCounts {
  const { month, fieldMinutes, creditMinutes, placements, videos, studies, returnVisits } = row;
  const participated = row.participationCount + fieldMinutes + studies + returnVisits > 0;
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
