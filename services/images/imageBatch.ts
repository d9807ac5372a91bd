import { selectImageFileNames } from '@/db/images';
import type { ImageFileRow } from '@/db/images/tables';
import { insertRows } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Platform } from '@/platform';
import type { FilePath } from '@/platform/files';
import type { ServiceContext } from '@/services/context';
import { createKeyHex } from '@/services/storage/keyRecord';

import { createImageWriter, getImagePath, IMAGE_DIRECTORY, type ImageWriter } from './imageFiles';

/** Files of open batches. They have no row yet and must survive a concurrent clean-up. */
const uncommittedFileNames = new Set<string>();

/** Image files written under new names and keys, which take effect in one transaction. */
export interface ImageBatch {
  createWriter(imageId: string): Promise<ImageWriter>;
  /** Attaches the files to their `images` rows, which `transaction` must already contain. */
  insertFileRows(transaction: Database): Promise<void>;
  /** Ends the batch once its rows are committed to the live database. */
  markCommitted(): void;
  /** Deletes the files. Does nothing after `markCommitted`, so it suits a `finally` block. */
  discard(): Promise<void>;
}

export function createImageBatch(platform: Platform): ImageBatch {
  const fileRows: ImageFileRow[] = [];

  function releaseFileNames(): string[] {
    const fileNames = fileRows.splice(0).map((row) => row.fileName);
    for (const fileName of fileNames) uncommittedFileNames.delete(fileName);
    return fileNames;
  }

  return {
    async createWriter(imageId) {
      const row = {
        imageId,
        fileName: platform.cryptography.createUuid(),
        keyHex: await createKeyHex(platform),
      };
      uncommittedFileNames.add(row.fileName);
      fileRows.push(row);
      return createImageWriter(platform, row);
    },
    insertFileRows: (transaction) => insertRows(transaction, 'deviceImageFiles', fileRows),
    markCommitted: () => void releaseFileNames(),
    async discard() {
      for (const fileName of releaseFileNames()) await platform.files.deletePath(getImagePath(fileName));
    },
  };
}

/** Returns the image files that belong to neither a row nor an open batch. */
export async function listUnreferencedImagePaths({
  database,
  platform,
}: ServiceContext): Promise<FilePath[]> {
  // The rows are read last, so that they include a batch that commits in between.
  const fileNames = (await platform.files.listDirectory(IMAGE_DIRECTORY)).filter(
    (fileName) => !uncommittedFileNames.has(fileName),
  );
  const referencedNames = new Set(await selectImageFileNames(database));
  return fileNames.filter((fileName) => !referencedNames.has(fileName)).map(getImagePath);
}
