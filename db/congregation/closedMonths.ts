import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { SummaryFigures } from '@/domain/congregation';
import type { Month } from '@/domain/dates';

import { buildRosterCondition } from './members';

const selectClosedMonthRows = prepareQuery<{ startMonth: Month }>()((builder, bind) =>
  builder.selectFrom('closedMonths').select('month').where('month', '>=', bind('startMonth')),
);

export async function selectClosedMonths(database: Database, startMonth: Month): Promise<Set<Month>> {
  return new Set((await selectClosedMonthRows(database, { startMonth })).map(({ month }) => month));
}

export async function markMonthCorrected(database: Database, month: Month): Promise<void> {
  await database.updateTable('closedMonths').set({ hasCorrections: 1 }).where('month', '=', month).execute();
}

/** Marks the closed months that have `memberId` on their roster, or that count one of their reports. */
export async function markMemberErased(database: Database, memberId: string): Promise<void> {
  await database
    .updateTable('closedMonths')
    .set({ hasErasedMember: 1 })
    .where(
      sql<boolean>`month IN (SELECT countedMonth FROM memberReports WHERE memberId = ${memberId})
        OR EXISTS (SELECT 1 FROM members WHERE id = ${memberId} AND ${buildRosterCondition(sql.ref('month'))})`,
    )
    .execute();
}

interface ClosedSummary {
  month: Month;
  figures: SummaryFigures;
  closedAt: string;
  hasCorrections: boolean;
  hasErasedMember: boolean;
}

export async function selectClosedSummaries(database: Database, months: Month[]): Promise<ClosedSummary[]> {
  const rows = await database.selectFrom('closedMonths').selectAll().where('month', 'in', months).execute();
  return rows.map(({ summary, hasCorrections, hasErasedMember, ...row }) => ({
    ...row,
    figures: JSON.parse(summary),
    hasCorrections: hasCorrections === 1,
    hasErasedMember: hasErasedMember === 1,
  }));
}

export async function upsertClosedSummary(
  database: Database,
  { month, figures, closedAt }: Pick<ClosedSummary, 'month' | 'figures' | 'closedAt'>,
): Promise<void> {
  const fields = {
    summary: JSON.stringify(figures),
    closedAt,
    hasCorrections: 0,
    hasErasedMember: 0,
  } as const;
  await database
    .insertInto('closedMonths')
    .values({ month, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function deleteClosedSummary(database: Database, month: Month): Promise<void> {
  await database.deleteFrom('closedMonths').where('month', '=', month).execute();
}
