import { t } from '@/constants/text';
import { backupStatusStore, type RowCounts, selectRowCounts } from '@/db/backup';
import { MIGRATIONS } from '@/db/migrations';
import { BackupError, revertSmartPunctuation } from '@/domain/backup';
import type { ByteSource } from '@/platform/files';
import { commitChange, DATA_TOPICS } from '@/services/context';
import { createImageBatch, deleteUnreferencedImageFiles } from '@/services/images';
import { confirmIdentity } from '@/services/lock';
import type { Preferences } from '@/services/preferences';
import { createStagingDatabase } from '@/services/storage';
import { calculateSum } from '@/utils/calculateSum';

import { createPlaintextReader, deriveCipherParameters, readHeader } from './archive/container';
import { readVerifiedDirectory } from './archive/zipReader';
import { assertFreeSpace } from './freeSpace';
import type { Installation } from './installation';
import { checkDirectory, loadArchive } from './loadArchive';
import { type BackupStep, createProgressReporter, type TaskOptions } from './progress';
import { replaceAllRows } from './replaceData';

export interface RestorePreview {
  createdAt: string;
  archiveRowCounts: RowCounts;
  /** Null when the device's database cannot be opened. */
  deviceRowCounts: RowCounts | null;
  hasIdentityCheckFailed: boolean;
}

interface RestoreOptions extends TaskOptions {
  /** Resolves when the user agrees to replace the data, and rejects otherwise. */
  waitForUser(preview: RestorePreview): Promise<void>;
  migrations?: readonly string[];
}

/**
 * Replaces all data with the archive's, and returns its preferences for the caller to apply. If it rejects,
 * nothing has changed. On a recovery screen `context` is null: the staging database then becomes the live
 * one, and the caller must reopen storage.
 */
export async function restoreArchive(
  { platform, context }: Installation,
  source: ByteSource & { fileHandle?: string },
  passphrase: string,
  { waitForUser, migrations = MIGRATIONS, ...options }: RestoreOptions,
): Promise<Preferences> {
  const createReporter = (step: BackupStep) => createProgressReporter(platform, step, options);
  await createReporter('verifying')(0);
  const header = await readHeader(source, migrations.length);

  async function verifyArchive(candidatePassphrase: string) {
    const parameters = await deriveCipherParameters(platform, header, candidatePassphrase);
    const startPass = (step: BackupStep) =>
      createPlaintextReader(platform, source, parameters, createReporter(step));
    return { startPass, entries: await readVerifiedDirectory(startPass('verifying')) };
  }

  // The format allows any passphrase, so the exact text is tried before the keyboard's substitutions are undone.
  const { startPass, entries } = await verifyArchive(passphrase).catch((error) => {
    const plainPassphrase = revertSmartPunctuation(passphrase);
    const isWrongKey = error instanceof BackupError && error.code === 'cannotDecrypt';
    if (!isWrongKey || plainPassphrase === passphrase) throw error;
    return verifyArchive(plainPassphrase);
  });
  checkDirectory(entries);
  await assertFreeSpace(platform, calculateSum(entries.map((entry) => entry.sizeBytes)));

  const staging = await createStagingDatabase(platform, header.schemaVersion, migrations);
  const images = createImageBatch(platform);
  try {
    const content = { reader: startPass('unpacking'), entries };
    const { manifest, preferences } = await loadArchive(content, staging, images);
    const preview = {
      createdAt: manifest.createdAt,
      archiveRowCounts: await selectRowCounts(staging.database),
      deviceRowCounts: context && (await selectRowCounts(context.database)),
    };
    await waitForUser({ ...preview, hasIdentityCheckFailed: false });
    while (!(await confirmIdentity(platform, t('backup.restore.prompt'))))
      await waitForUser({ ...preview, hasIdentityCheckFailed: true });

    const status = {
      lastBackupAt: manifest.createdAt,
      fileHandle: source.fileHandle ?? null,
      firstChangeDate: null,
    };
    const reportProgress = createReporter('replacing');
    await reportProgress(0);
    if (context) {
      await commitChange(context, DATA_TOPICS, async (transaction) => {
        await replaceAllRows(transaction, staging.database, reportProgress);
        await images.insertFileRows(transaction);
        await backupStatusStore.update(transaction, status);
      });
    } else {
      await backupStatusStore.update(staging.database, status);
      await staging.promote();
    }
    images.markCommitted();
    if (context) await deleteUnreferencedImageFiles(context).catch(() => {});
    return preferences;
  } finally {
    // A failed clean-up must not change the outcome. The next launch repeats it.
    await Promise.allSettled([staging.discard(), images.discard()]);
  }
}
