import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Month } from '@/domain/dates';

const selectClosedMonthRows = prepareQuery<{ startMonth: Month }>()((builder, bind) =>
  builder.selectFrom('closedMonths').select('month').where('month', '>=', bind('startMonth')),
);

export async function selectClosedMonths(database: Database, startMonth: Month): Promise<Set<Month>> {
  return new Set((await selectClosedMonthRows(database, { startMonth })).map(({ month }) => month));
}

export async function markMonthCorrected(database: Database, month: Month): Promise<void> {
  await database.updateTable('closedMonths').set({ hasCorrections: 1 }).where('month', '=', month).execute();
}
