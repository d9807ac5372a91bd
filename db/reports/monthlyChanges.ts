import { toSqlBoolean } from '@/db/columns';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

export const selectRoleChanges = prepareQuery()((builder) =>
  builder.selectFrom('roleChanges').select(['month', 'role as value']).orderBy('month'),
);

export async function upsertRoleChange(database: Database, month: Month, role: Role): Promise<void> {
  await database
    .insertInto('roleChanges')
    .values({ month, role })
    .onConflict((conflict) => conflict.doUpdateSet({ role }))
    .execute();
}

export async function upsertCarryOverChange(
  database: Database,
  month: Month,
  isCarryOverEnabled: boolean,
): Promise<void> {
  const isEnabled = toSqlBoolean(isCarryOverEnabled);
  await database
    .insertInto('carryOverChanges')
    .values({ month, isEnabled })
    .onConflict((conflict) => conflict.doUpdateSet({ isEnabled }))
    .execute();
}

export async function deleteLaterChanges(
  database: Database,
  table: 'roleChanges' | 'carryOverChanges',
  month: Month,
): Promise<void> {
  await database.deleteFrom(table).where('month', '>', month).execute();
}
