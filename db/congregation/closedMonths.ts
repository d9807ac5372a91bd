import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { SummaryFigures } from '@/domain/congregation';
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

interface ClosedSummary {
  month: Month;
  figures: SummaryFigures;
  closedAt: string;
  hasCorrections: boolean;
}

export async function selectClosedSummaries(database: Database, months: Month[]): Promise<ClosedSummary[]> {
  const rows = await database.selectFrom('closedMonths').selectAll().where('month', 'in', months).execute();
  return rows.map(({ summary, hasCorrections, ...row }) => ({
    ...row,
    figures: JSON.parse(summary),
    hasCorrections: hasCorrections === 1,
  }));
}

export async function upsertClosedSummary(
  database: Database,
  { month, figures, closedAt }: Omit<ClosedSummary, 'hasCorrections'>,
): Promise<void> {
  const fields = { summary: JSON.stringify(figures), closedAt, hasCorrections: 0 } as const;
  await database
    .insertInto('closedMonths')
    .values({ month, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function deleteClosedSummary(database: Database, month: Month): Promise<void> {
  await database.deleteFrom('closedMonths').where('month', '=', month).execute();
}
