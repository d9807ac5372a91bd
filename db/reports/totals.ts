import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { listMonths, type Month } from '@/domain/dates';
import { buildMonthTotals, type MonthTotals } from '@/domain/reports';

import { selectRoleChanges } from './monthlyChanges';

const selectMonthCounts = prepareQuery<{ startMonth: Month; endMonth: Month }>()((builder, bind) =>
  builder
    .selectFrom('derivedMonthTotals')
    .selectAll()
    .where('month', '>=', bind('startMonth'))
    .where('month', '<=', bind('endMonth')),
);

/** Returns every month from `startMonth` through `endMonth`. Home, reports, goals and charts all read these. */
export async function selectMonthTotals(
  database: Database,
  startMonth: Month,
  endMonth: Month,
): Promise<MonthTotals[]> {
  const rows = await selectMonthCounts(database, { startMonth, endMonth });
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
  return buildMonthTotals(listMonths(startMonth, endMonth), counts, await selectRoleChanges(database));
}
