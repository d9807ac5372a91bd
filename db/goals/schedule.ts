import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import type { Day } from '@/domain/dates';
import { type AwayPeriod, goalSettingsSchema } from '@/domain/goals';

export const goalSettings = createSettingStore('settings', 'goals', goalSettingsSchema);

/** Returns the periods that end on or after `startDate`, earliest first. */
export const selectAwayPeriods = prepareQuery<{ startDate: Day }>()((builder, bind) =>
  builder
    .selectFrom('awayPeriods')
    .selectAll()
    .where('endDate', '>=', bind('startDate'))
    .orderBy('startDate'),
);

export async function insertAwayPeriod(database: Database, awayPeriod: AwayPeriod): Promise<void> {
  await database.insertInto('awayPeriods').values(awayPeriod).execute();
}

export async function deleteAwayPeriodRow(database: Database, awayPeriodId: string): Promise<void> {
  await database.deleteFrom('awayPeriods').where('id', '=', awayPeriodId).execute();
}
