import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import { type ActivityEntry, timerSchema } from '@/domain/activity';
import type { Day } from '@/domain/dates';

export const timerStore = createSettingStore('deviceSettings', 'timer', timerSchema);

export const upsertEntry = prepareQuery<Omit<ActivityEntry, 'createdAt'>>()((builder, bind) => {
  const fields = {
    date: bind('date'),
    kind: bind('kind'),
    minutes: bind('minutes'),
    placements: bind('placements'),
    videos: bind('videos'),
    note: bind('note'),
    updatedAt: bind('updatedAt'),
  };
  return builder
    .insertInto('activityEntries')
    .values({ ...fields, id: bind('id'), createdAt: bind('updatedAt') })
    .onConflict((conflict) => conflict.doUpdateSet(fields));
});

export const selectOtherMinutes = prepareQuery<{ date: Day; excludedId: string }>()((builder, bind) =>
  builder
    .selectFrom('activityEntries')
    .select(sql<number>`coalesce(sum(minutes), 0)`.as('otherMinutes'))
    .where('date', '=', bind('date'))
    .where('id', '<>', bind('excludedId')),
);

export function selectEntry(database: Database, entryId: string): Promise<ActivityEntry | undefined> {
  return database.selectFrom('activityEntries').selectAll().where('id', '=', entryId).executeTakeFirst();
}

export interface EntryRange {
  startDate: Day;
  endDate: Day;
  limit?: number;
}

/** Returns the newest first. */
export function selectEntries(
  database: Database,
  { startDate, endDate, limit = -1 }: EntryRange,
): Promise<ActivityEntry[]> {
  return database
    .selectFrom('activityEntries')
    .selectAll()
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export async function deleteEntryRow(database: Database, entryId: string): Promise<void> {
  await database.deleteFrom('activityEntries').where('id', '=', entryId).execute();
}
