import { z } from 'zod';

import { addDays, type Day, toDay } from '@/domain/dates';

const FIRST_BACKUP_DUE_DAYS = 7;
const MAX_BACKUP_AGE_DAYS = 30;

export const backupStatusSchema = z.object({
  /** When the archive that was last saved or restored on this device was created. */
  lastBackupAt: z.iso.datetime().nullable().default(null),
  /** Identifies that archive in the account. Null for a file. */
  fileHandle: z.string().nullable().default(null),
  /** The day of the earliest change that is in no backup. */
  firstChangeDate: z.iso.date().nullable().default(null),
});
export type BackupStatus = z.output<typeof backupStatusSchema>;

export function isBackupDue({
  lastBackupAt,
  firstChangeDate,
  firstActivityDate,
  currentDate,
}: BackupStatus & { firstActivityDate: Day | null; currentDate: Day }): boolean {
  if (lastBackupAt === null)
    return [firstChangeDate, firstActivityDate].some(
      (date) => date !== null && addDays(date, FIRST_BACKUP_DUE_DAYS) <= currentDate,
    );
  return (
    firstChangeDate !== null && addDays(toDay(new Date(lastBackupAt)), MAX_BACKUP_AGE_DAYS) < currentDate
  );
}
