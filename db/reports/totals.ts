import { prepareBatchQuery } from '@/db/batchQuery';
import type { Database } from '@/db/schema';
import { listMonths, type Month } from '@/domain/dates';
import { buildMonthTotals, type MonthTotals } from '@/domain/reports';

const selectMonthRows = prepareBatchQuery<{ startMonth: Month; endMonth: Month }>()((builder, bind) => ({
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
    .where('month', '>=', bind('startMonth'))
    .where('month', '<=', bind('endMonth')),
  roleChanges: builder.selectFrom('roleChanges').select(['month', 'role as value']).orderBy('month'),
}));

/** Returns every month from `startMonth` through `endMonth`. Home, reports, goals and charts all read these. */
export async function selectMonthTotals(
  database: Database,
  startMonth: Month,
  endMonth: Month,
): Promise<MonthTotals[]> {
  const { rows, roleChanges } = await selectMonthRows(database, { startMonth, endMonth });
  const counts = rows.map(
    ({
      month,
      fieldMinutes,
      creditMinutes,
      placements,
      videos,
      studies,
      returnVisits,
      participationCount,
    }) => ({
      month,
      fieldMinutes,
      creditMinutes,
      placements,
      videos,
      studies,
      returnVisits,
      participated: participationCount + fieldMinutes + studies + returnVisits > 0,
    }),
  );
  return buildMonthTotals(listMonths(startMonth, endMonth), counts, roleChanges);
}
