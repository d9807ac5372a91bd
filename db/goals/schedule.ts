import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import { type AwayPeriod, goalSettingsSchema } from '@/domain/goals';

export const GOAL_SETTINGS_KEY = 'goals';
export const goalSettings = createSettingStore('settings', GOAL_SETTINGS_KEY, goalSettingsSchema);

export async function insertAwayPeriod(database: Database, awayPeriod: AwayPeriod): Promise<void> {
  await database.insertInto('awayPeriods').values(awayPeriod).execute();
}

export async function deleteAwayPeriodRow(database: Database, awayPeriodId: string): Promise<void> {
  await database.deleteFrom('awayPeriods').where('id', '=', awayPeriodId).execute();
}
