import { selectArchivedTables, selectRowBatches, selectRowCounts } from '@/db/backup';
import { MIGRATIONS } from '@/db/migrations';
import { assertWithinLimit } from '@/domain/backup';
import type { FilePath } from '@/platform/files';
import { getTimestamp, type ServiceContext } from '@/services/context';
import { listImages, streamImage } from '@/services/images';
import { readPreferences } from '@/services/preferences';
import { calculateSum } from '@/utils/calculateSum';

import { writeContainer } from './archive/container';
import {
  getImageEntryName,
  getTableEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  PREFERENCES_ENTRY_NAME,
  serializeRows,
} from './archive/entries';
import type { WriteBytes } from './archive/writeBehind';
import { createZipWriter } from './archive/zipWriter';
import { createProgressReporter, type ReportProgress, type TaskOptions } from './progress';
import { deleteScratchFile } from './scratchFiles';

/** Weights the progress: a row takes about as long to write as this many bytes of an image. */
const ROW_WEIGHT = 2000;

async function writeZip(
  context: ServiceContext,
  writeOutput: WriteBytes,
  reportProgress: ReportProgress,
): Promise<void> {
  const { database, platform } = context;
  const tables = await selectArchivedTables(database);
  const images = await listImages(context);
  const manifest: Manifest = { createdAt: getTimestamp(context), rowCounts: await selectRowCounts(database) };
  const jsonEntries = Object.entries({
    [MANIFEST_ENTRY_NAME]: manifest,
    [PREFERENCES_ENTRY_NAME]: await readPreferences(platform),
  });
  const imageBytes = calculateSum(images.map((image) => image.sizeBytes));
  assertWithinLimit('archiveBytes', imageBytes, 'tooLargeToBackUp');
  assertWithinLimit('entryCount', jsonEntries.length + tables.length + images.length, 'tooLargeToBackUp');

  const totalWeight = imageBytes + calculateSum(Object.values(manifest.rowCounts)) * ROW_WEIGHT;
  let completedWeight = 0;
  const advanceProgress = (weight: number) => reportProgress((completedWeight += weight) / totalWeight);

  let tableBytes = 0;
  function encodeText(text: string): Uint8Array {
    const bytes = new TextEncoder().encode(text);
    tableBytes += bytes.length;
    assertWithinLimit('tableBytes', tableBytes, 'tooLargeToBackUp');
    return bytes;
  }

  const zip = createZipWriter(writeOutput);
  for (const [name, value] of jsonEntries)
    await zip.addEntry(name, 'deflate', (write) => write(encodeText(JSON.stringify(value))));
  for (const table of tables) {
    await zip.addEntry(getTableEntryName(table), 'deflate', async (write) => {
      for await (const rows of selectRowBatches(database, table)) {
        await write(encodeText(serializeRows(table, rows)));
        await advanceProgress(rows.length * ROW_WEIGHT);
      }
    });
  }
  for (const image of images) {
    await zip.addEntry(getImageEntryName(image), 'store', (write) =>
      streamImage(context, image.id, async (chunk) => {
        await write(chunk);
        await advanceProgress(chunk.length);
      }),
    );
  }
  await zip.finalize();
}

/** Streams all tables, images and preferences into an encrypted archive at `path`. A failure leaves no file. */
export async function writeArchive(
  context: ServiceContext,
  path: FilePath,
  passphrase: string,
  options: TaskOptions = {},
): Promise<void> {
  const { platform } = context;
  const reportProgress = createProgressReporter(platform, 'encrypting', options);
  await reportProgress(0);
  try {
    await writeContainer(platform, path, MIGRATIONS.length, passphrase, (write) =>
      // Holding the only connection blocks every write, so the rows and images are one snapshot.
      context.database
        .connection()
        .execute((database) => writeZip({ ...context, database }, write, reportProgress)),
    );
    await reportProgress(1);
  } catch (error) {
    await deleteScratchFile(platform, path);
    throw error;
  }
}
