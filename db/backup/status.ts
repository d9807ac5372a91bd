import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import { backupStatusSchema } from '@/domain/backup';
import type { Day } from '@/domain/dates';

export const backupStatusStore = createSettingStore('deviceSettings', 'backup', backupStatusSchema);

export async function selectFirstActivityDate(database: Database): Promise<Day | null> {
  const [row] = await database
    .selectFrom('derivedDayTotals')
    .select('date')
    .orderBy('date')
    .limit(1)
    .execute();
  return row?.date ?? null;
}
