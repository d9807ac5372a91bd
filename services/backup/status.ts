import { backupStatusStore, selectFirstActivityDate } from '@/db/backup';
import { type BackupStatus, isBackupDue } from '@/domain/backup';
import type { Day } from '@/domain/dates';
import type { BackupRecord } from '@/platform/backup';
import { commitChange, type DataTopic, getToday, type ServiceContext } from '@/services/context';

/** Device state, and data that changes without the user recording anything. */
const INCIDENTAL_TOPICS: readonly DataTopic[] = ['timer', 'badges', 'reminders', 'biblePosition'];

export async function getBackupStatus(
  { database }: ServiceContext,
  currentDate: Day,
): Promise<BackupStatus & { isDue: boolean }> {
  const status = await backupStatusStore.read(database);
  const firstActivityDate = await selectFirstActivityDate(database);
  return { ...status, isDue: isBackupDue({ ...status, firstActivityDate, currentDate }) };
}

/** If the last backup has been deleted from the account, falls back to the newest of `records`. */
export function recordRemainingBackups(context: ServiceContext, records: BackupRecord[]): Promise<void> {
  return commitChange(context, ['backup'], async (transaction) => {
    const { fileHandle, firstChangeDate } = await backupStatusStore.read(transaction);
    if (fileHandle === null || records.some((record) => record.fileHandle === fileHandle)) return;
    await backupStatusStore.update(transaction, {
      lastBackupAt: records.at(0)?.createdAt ?? null,
      fileHandle: records.at(0)?.fileHandle ?? null,
      firstChangeDate: firstChangeDate ?? getToday(context),
    });
  });
}

export function subscribeToRecordChanges({ changes }: ServiceContext, listener: () => void): () => void {
  return changes.subscribe((topics) => {
    // A restore and onboarding emit record topics too, but leave nothing new to back up.
    if (topics.includes('backup') || topics.includes('settings')) return;
    if (topics.some((topic) => !INCIDENTAL_TOPICS.includes(topic))) listener();
  });
}

async function recordFirstChange(context: ServiceContext): Promise<void> {
  if ((await backupStatusStore.read(context.database)).firstChangeDate !== null) return;
  await commitChange(context, ['backup'], (transaction) =>
    backupStatusStore.update(transaction, { firstChangeDate: getToday(context) }),
  );
}

/** Maintains `firstChangeDate`, which costs one write per backup. Returns the function that stops it. */
export function startChangeTracking(context: ServiceContext): () => void {
  // After a failure, the next change tries again.
  return subscribeToRecordChanges(context, () => void recordFirstChange(context).catch(() => {}));
}
