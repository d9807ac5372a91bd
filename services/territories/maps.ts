import { t } from '@/constants/text';
import { selectTotalImageBytes } from '@/db/images';
import type { Database } from '@/db/schema';
import { appendTerritoryMap, selectTotalMapCount } from '@/db/territories';
import { MAX_TOTAL_IMAGE_BYTES, MAX_TOTAL_IMAGE_COUNT } from '@/domain/territories';
import { ValidationError } from '@/domain/validation';
import type { Platform } from '@/platform';
import type { EncodedPhoto } from '@/platform/pickers';
import type { ServiceContext } from '@/services/context';
import { deleteImage, type ImageContent, readImage, saveImage } from '@/services/images';

async function assertWithinBackupLimits(database: Database): Promise<void> {
  if (
    (await selectTotalImageBytes(database)) > MAX_TOTAL_IMAGE_BYTES ||
    (await selectTotalMapCount(database)) > MAX_TOTAL_IMAGE_COUNT
  )
    throw new ValidationError('maps', t('territories.refusals.backupLimit'));
}

/** Stores `maps` in order, and rejects at the first one that a backup could not hold. */
export async function attachMaps(
  context: ServiceContext,
  territoryId: string,
  maps: EncodedPhoto[],
): Promise<void> {
  for (const { width, height, ...content } of maps) {
    await saveImage(context, content, ['territories'], async (transaction, imageId) => {
      await appendTerritoryMap(transaction, territoryId, { imageId, width, height });
      await assertWithinBackupLimits(transaction);
    });
  }
}

export function removeMap(context: ServiceContext, imageId: string): Promise<void> {
  return deleteImage(context, imageId, ['territories']);
}

/** A data URI lets the image view draw a map without a plaintext file. */
export function toDataUri({ cryptography }: Platform, { mimeType, bytes }: ImageContent): string {
  return `data:${mimeType};base64,${cryptography.encodeBase64(bytes)}`;
}

export async function readMapUri(context: ServiceContext, imageId: string): Promise<string> {
  return toDataUri(context.platform, await readImage(context, imageId));
}
