import type { Database } from '@/db/schema';

import type { ImageRow } from './tables';

export function selectImages(database: Database): Promise<ImageRow[]> {
  return database.selectFrom('images').selectAll().orderBy('id').execute();
}

export function selectImageFile(database: Database, imageId: string) {
  return database
    .selectFrom('images')
    .innerJoin('deviceImageFiles', 'imageId', 'id')
    .select(['imageId', 'mimeType', 'sizeBytes', 'fileName', 'keyHex'])
    .where('id', '=', imageId)
    .executeTakeFirst();
}

export async function selectImageFileNames(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('deviceImageFiles').select('fileName').execute();
  return rows.map((row) => row.fileName);
}

export async function selectTotalImageBytes(database: Database): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('images')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('totalBytes'))
    .executeTakeFirstOrThrow();
  return totalBytes ?? 0;
}

export async function deleteImageRow(database: Database, imageId: string): Promise<void> {
  await database.deleteFrom('images').where('id', '=', imageId).execute();
}
