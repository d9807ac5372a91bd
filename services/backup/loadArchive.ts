import { clearTablesForLoading, insertTableRows, selectArchivedTables, selectRowCounts } from '@/db/backup';
import { selectImages } from '@/db/images';
import type { Database } from '@/db/schema';
import { generalSettings } from '@/db/settings';
import { assertValidContent, assertWithinLimit, BackupError } from '@/domain/backup';
import type { ImageBatch } from '@/services/images';
import { type Preferences, preferencesSchema } from '@/services/preferences';
import type { StagingDatabase } from '@/services/storage';
import { calculateSum } from '@/utils/calculateSum';

import type { PlaintextReader } from './archive/container';
import {
  getTableEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  parseImageId,
  parseJsonEntry,
  parseRowBatches,
  PREFERENCES_ENTRY_NAME,
} from './archive/entries';
import { runWithWriteBehind } from './archive/writeBehind';
import { readEntry, type ZipEntry } from './archive/zipReader';

/** Matches a row that SQLite refuses, and settings that their schema refuses. */
const INVALID_ROW_PATTERN = /constraint failed|cannot store|malformed JSON|^ZodError/;

interface ArchiveContent {
  reader: PlaintextReader;
  entries: ZipEntry[];
}

/** Checks the declared sizes. `readEntry` then holds each entry to its declaration. */
export function checkDirectory(entries: ZipEntry[]): void {
  const sumSizes = (subset: ZipEntry[]) => calculateSum(subset.map((entry) => entry.sizeBytes));
  const imageBytes = sumSizes(entries.filter((entry) => parseImageId(entry.name) !== null));
  assertWithinLimit('archiveBytes', imageBytes, 'tooLargeToRestore');
  assertWithinLimit('tableBytes', sumSizes(entries) - imageBytes, 'tooLargeToRestore');
  const nameCount = new Set(entries.map((entry) => entry.name)).size;
  assertValidContent(nameCount === entries.length, `${entries.length} entries have ${nameCount} names`);
}

async function loadEntries({ reader, entries }: ArchiveContent, transaction: Database, images: ImageBatch) {
  const tables = await selectArchivedTables(transaction);
  const imageSizesById = new Map<string, number>();
  let manifest: Manifest | undefined;
  let preferences: Preferences | undefined;

  // A migration may insert default rows, which the archive also contains.
  await clearTablesForLoading(transaction);
  for (const entry of entries) {
    const chunks = readEntry(reader, entry);
    const imageId = parseImageId(entry.name);
    if (imageId !== null) {
      const writer = await images.createWriter(imageId);
      await runWithWriteBehind(writer.write, async (write) => {
        for await (const chunk of chunks) await write(chunk);
      });
      imageSizesById.set(imageId, await writer.finalize());
    } else if (entry.name === MANIFEST_ENTRY_NAME) {
      manifest = await parseJsonEntry(manifestSchema, chunks);
    } else if (entry.name === PREFERENCES_ENTRY_NAME) {
      preferences = await parseJsonEntry(preferencesSchema, chunks);
    } else {
      const table = tables.find((candidate) => getTableEntryName(candidate) === entry.name);
      assertValidContent(table, `Entry ${entry.name} matches no table`);
      for await (const rows of parseRowBatches(table, chunks))
        await insertTableRows(transaction, table, rows);
    }
  }
  // The source may have changed since the first pass.
  await reader.verifyTag();
  assertValidContent(manifest, `${MANIFEST_ENTRY_NAME} is missing`);
  assertValidContent(preferences, `${PREFERENCES_ENTRY_NAME} is missing`);
  return { manifest, preferences, imageSizesById };
}

async function checkRowCounts(database: Database, { rowCounts: expectedCounts }: Manifest): Promise<void> {
  const rowCounts = await selectRowCounts(database);
  for (const name of Object.keys({ ...rowCounts, ...expectedCounts }))
    assertValidContent(
      rowCounts[name] === expectedCounts[name],
      `Table ${name} has ${rowCounts[name]} rows, expected ${expectedCounts[name]}`,
    );
}

async function checkImageSizes(database: Database, sizesById: Map<string, number>): Promise<void> {
  for (const { id, sizeBytes } of await selectImages(database))
    assertValidContent(
      sizesById.get(id) === sizeBytes,
      `Image ${id} has ${sizesById.get(id)} bytes, expected ${sizeBytes}`,
    );
}

/** Fills `staging` and `images`, migrates the rows and validates them. `staging` is then fit for promotion. */
export async function loadArchive(
  content: ArchiveContent,
  staging: StagingDatabase,
  images: ImageBatch,
): Promise<{ manifest: Manifest; preferences: Preferences }> {
  const { database } = staging;
  try {
    const { manifest, preferences, imageSizesById } = await database
      .transaction()
      .execute((transaction) => loadEntries(content, transaction, images));
    // The counts describe the archive's schema, so they are compared before a migration can change them.
    await checkRowCounts(database, manifest);
    await staging.migrate();
    await checkImageSizes(database, imageSizesById);
    // The foreign key refuses an image that has no row.
    await images.insertFileRows(database);
    // No screen could open with general settings that do not parse.
    await generalSettings.read(database);
    return { manifest, preferences };
  } catch (cause) {
    const { name, message } = cause as Error;
    if (!INVALID_ROW_PATTERN.test(`${name}: ${message}`)) throw cause;
    throw new BackupError('invalidContent', 'A row violates the schema', { cause });
  }
}
