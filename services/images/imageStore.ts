import { deleteImageRow, selectImageFile, selectImages } from '@/db/images';
import type { ImageRow } from '@/db/images/tables';
import { insertRows } from '@/db/queries';
import type { Database } from '@/db/schema';
import { commitChange, type DataTopic, type ServiceContext } from '@/services/context';

import { createImageBatch, listUnreferencedImagePaths } from './imageBatch';
import { decryptImageFile, ImageUnreadableError } from './imageFiles';

export interface ImageContent {
  mimeType: string;
  bytes: Uint8Array;
}

/** Stores an image and returns its id. `insertReference` inserts the owner's row in the same transaction. */
export async function saveImage(
  context: ServiceContext,
  { mimeType, bytes }: ImageContent,
  topics: readonly DataTopic[],
  insertReference: (transaction: Database, imageId: string) => Promise<unknown>,
): Promise<string> {
  const imageId = context.platform.cryptography.createUuid();
  const batch = createImageBatch(context.platform);
  try {
    const writer = await batch.createWriter(imageId);
    await writer.write(bytes);
    const sizeBytes = await writer.finalize();
    await commitChange(context, topics, async (transaction) => {
      await insertRows(transaction, 'images', [{ id: imageId, mimeType, sizeBytes }]);
      await batch.insertFileRows(transaction);
      await insertReference(transaction, imageId);
    });
    batch.markCommitted();
    return imageId;
  } finally {
    await batch.discard();
  }
}

async function getImageFile({ database }: ServiceContext, imageId: string) {
  const file = await selectImageFile(database, imageId);
  if (!file) throw new ImageUnreadableError(imageId, 'no row in deviceImageFiles');
  return file;
}

export async function readImage(context: ServiceContext, imageId: string): Promise<ImageContent> {
  const file = await getImageFile(context, imageId);
  const bytes = new Uint8Array(file.sizeBytes);
  await decryptImageFile(context.platform, file, (chunk, offset) => bytes.set(chunk, offset));
  return { mimeType: file.mimeType, bytes };
}

/** Passes the image to `onChunk` in order, awaiting each call. The chunks are authentic only if this resolves. */
export async function streamImage(
  context: ServiceContext,
  imageId: string,
  onChunk: (plaintext: Uint8Array) => unknown,
): Promise<void> {
  await decryptImageFile(context.platform, await getImageFile(context, imageId), (chunk) => onChunk(chunk));
}

export function listImages({ database }: ServiceContext): Promise<ImageRow[]> {
  return selectImages(database);
}

/** Call after committing a change that deletes `images` rows. */
export async function deleteUnreferencedImageFiles(context: ServiceContext): Promise<void> {
  const paths = await listUnreferencedImagePaths(context);
  // A file that cannot be deleted now has already lost its key, and the next launch retries.
  await Promise.allSettled(paths.map((path) => context.platform.files.deletePath(path)));
}

/** Deletes the image, its file, and the rows that reference it with `ON DELETE CASCADE`. */
export async function deleteImage(
  context: ServiceContext,
  imageId: string,
  topics: readonly DataTopic[],
): Promise<void> {
  await commitChange(context, topics, (transaction) => deleteImageRow(transaction, imageId));
  await deleteUnreferencedImageFiles(context);
}
