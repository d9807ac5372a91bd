import { prepareBatchQuery } from '@/db/batchQuery';
import { toSqlBoolean } from '@/db/columns';
import { insertRows } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Goal } from '@/domain/goals';

export function buildGoalQueries(builder: Database) {
  return {
    goalRows: builder
      .selectFrom('goals')
      .select(['id', 'metric', 'period', 'target', 'startMonth', 'firstCountedMonth', 'active', 'endMonth'])
      .orderBy('createdAt')
      .orderBy('metric')
      .orderBy('period'),
    targetRows: builder
      .selectFrom('previousGoalTargets')
      .select(['goalId', 'endMonth', 'target'])
      .orderBy('goalId')
      .orderBy('endMonth'),
  };
}

const selectGoalRows = prepareBatchQuery()(buildGoalQueries);

export function toGoals({ goalRows, targetRows }: Awaited<ReturnType<typeof selectGoalRows>>): Goal[] {
  return goalRows.map((row) => ({
    ...row,
    active: row.active === 1,
    previousTargets: targetRows
      .filter(({ goalId }) => goalId === row.id)
      .map(({ endMonth, target }) => ({ endMonth, target })),
  }));
}

/** Returns every goal, ended ones included, in order of creation. */
export async function selectGoals(database: Database): Promise<Goal[]> {
  return toGoals(await selectGoalRows(database));
}

/** An existing goal keeps its `createdAt`. */
export async function upsertGoal(
  database: Database,
  { previousTargets, ...goal }: Goal,
  createdAt: string,
): Promise<void> {
  const fields = { ...goal, active: toSqlBoolean(goal.active) };
  await database
    .insertInto('goals')
    .values({ ...fields, createdAt })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
  await database.deleteFrom('previousGoalTargets').where('goalId', '=', goal.id).execute();
  await insertRows(
    database,
    'previousGoalTargets',
    previousTargets.map((previous) => ({ ...previous, goalId: goal.id })),
  );
}

export async function deleteGoalRow(database: Database, goalId: string): Promise<void> {
  await database.deleteFrom('goals').where('id', '=', goalId).execute();
}
