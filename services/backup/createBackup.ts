import { t } from '@/constants/text';
import { backupStatusStore } from '@/db/backup';
import { BackupError, type NewPassphraseInput, newPassphraseInputSchema } from '@/domain/backup';
import type { Day } from '@/domain/dates';
import { parseInput } from '@/domain/validation';
import { type BackupRecord, BackupStoreError } from '@/platform/backup';
import type { ByteSource } from '@/platform/files';
import { commitChange, getTimestamp, getToday, type ServiceContext } from '@/services/context';
import { confirmIdentity, waitUntilUnlocked } from '@/services/lock';
import { withSharedPath } from '@/services/sharing/temporaryFiles';

import { deleteBackup, getCloudBackup } from './account';
import type { TaskOptions } from './progress';
import { createScratchPath, deleteScratchFile } from './scratchFiles';
import { subscribeToRecordChanges } from './status';
import { writeArchive } from './writeArchive';

export interface UploadFailure {
  error: BackupStoreError;
  /** The oldest archive, when the quota is full. Continuing deletes it. */
  recordToDelete?: BackupRecord;
}

interface UploadOptions extends TaskOptions {
  /** Resolves when the user chooses to continue after `failure`, and rejects otherwise. */
  waitForUser(failure: UploadFailure): Promise<void>;
}

/** Records a backup and returns true, unless `saveArchive` resolves to null. */
async function runBackup(
  context: ServiceContext,
  input: NewPassphraseInput,
  saveArchive: (passphrase: string) => Promise<{ fileHandle: string | null } | null>,
): Promise<boolean> {
  const { passphrase } = parseInput(newPassphraseInputSchema, input);
  if (!(await confirmIdentity(context.platform, t('backup.create.prompt'))))
    throw new BackupError('identityNotConfirmed', 'The authentication prompt did not succeed');

  const lastBackupAt = getTimestamp(context);
  let firstChangeDate: Day | null = null;
  // A notification can open an editor while the archive is being uploaded.
  const unsubscribe = subscribeToRecordChanges(context, () => (firstChangeDate ??= getToday(context)));
  const archive = await saveArchive(passphrase).finally(unsubscribe);
  if (!archive) return false;
  await commitChange(context, ['backup'], (transaction) =>
    backupStatusStore.update(transaction, { lastBackupAt, fileHandle: archive.fileHandle, firstChangeDate }),
  );
  return true;
}

/** The share sheet reports no outcome, so the backup counts only if `confirmSaved` resolves to true. */
export function backUpToFile(
  context: ServiceContext,
  input: NewPassphraseInput,
  { confirmSaved, ...options }: TaskOptions & { confirmSaved(): Promise<boolean> },
): Promise<boolean> {
  const { platform } = context;
  return runBackup(context, input, async (passphrase) => {
    const baseName = t('backup.create.fileName', { date: getToday(context) });
    await withSharedPath(platform, { baseName, extension: 'sheaf' }, async (path) => {
      await writeArchive(context, path, passphrase, options);
      // The system draws its share sheet above the lock screen.
      await waitUntilUnlocked(platform);
      await platform.sharing.shareFile(path, 'application/octet-stream');
    });
    return (await confirmSaved()) ? { fileHandle: null } : null;
  });
}

/** Every attempt sends the same name and bytes, so a retry resumes the upload. */
async function uploadArchive(
  context: ServiceContext,
  source: ByteSource,
  { signal, onProgress, waitForUser }: UploadOptions,
): Promise<BackupRecord> {
  const { platform } = context;
  const { store } = getCloudBackup(platform);
  const name = platform.cryptography.createUuid();
  let recordToDelete: BackupRecord | undefined;
  while (true) {
    try {
      if (recordToDelete) await deleteBackup({ platform, context }, recordToDelete.fileHandle, { signal });
      return await store.put(name, source, {
        signal,
        onProgress: (transferredBytes, totalBytes) =>
          onProgress?.({ step: 'uploading', ratio: transferredBytes / totalBytes }),
      });
    } catch (error) {
      if (!(error instanceof BackupStoreError) || error.code === 'cancelled') throw error;
      const records = error.code === 'quotaExceeded' ? await store.list({ signal }) : [];
      recordToDelete = records.at(-1);
      await waitForUser({ error, recordToDelete });
    }
  }
}

export async function backUpToAccount(
  context: ServiceContext,
  input: NewPassphraseInput,
  options: UploadOptions,
): Promise<void> {
  const { platform } = context;
  const path = createScratchPath(platform);
  await runBackup(context, input, async (passphrase) => {
    try {
      await writeArchive(context, path, passphrase, options);
      return await uploadArchive(context, await platform.files.openFile(path), options);
    } finally {
      await deleteScratchFile(platform, path);
    }
  });
}
