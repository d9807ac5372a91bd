import { MAX_MAP_DIMENSION, MAX_MAP_SOURCE_BYTES, MAX_MAPS_PER_TERRITORY } from '@/domain/territories';
import type { EncodedPhoto, PhotoMimeType, PickedPhoto, PixelSize } from '@/platform/pickers';
import type { ServiceContext } from '@/services/context';

const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const MAX_LOSSLESS_BYTES = 4_000_000;
const LOSSY_QUALITY = 0.85;

export type MapRefusal = 'denied' | 'notImage' | 'tooLarge' | 'tooMany';

export interface MapSelection {
  maps: EncodedPhoto[];
  refusals: MapRefusal[];
}

function getOutputSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_MAP_DIMENSION / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function encodeMap(photo: PickedPhoto): Promise<EncodedPhoto | null> {
  const encodeAs = (mimeType: PhotoMimeType) =>
    photo.encode({ mimeType, quality: LOSSY_QUALITY, getOutputSize });
  if (OPAQUE_MIME_TYPES.includes(photo.mimeType)) return encodeAs('image/jpeg');
  // JPEG would turn a transparent background black. PNG and WebP both keep it.
  const losslessMap = await encodeAs('image/png');
  return losslessMap && losslessMap.bytes.length > MAX_LOSSLESS_BYTES ? encodeAs('image/webp') : losslessMap;
}

/** Opens the photo library and re-encodes the chosen photos in memory. A refused photo does not affect the others. */
export async function pickMaps(
  { platform }: ServiceContext,
  attachedMapCount: number,
): Promise<MapSelection> {
  const selectionLimit = MAX_MAPS_PER_TERRITORY - attachedMapCount;
  if (selectionLimit <= 0) return { maps: [], refusals: ['tooMany'] };
  const photos = await platform.pickers.pickPhotos(selectionLimit);
  if (photos === 'denied') return { maps: [], refusals: ['denied'] };

  const maps: EncodedPhoto[] = [];
  const refusals = new Set<MapRefusal>();
  try {
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const photo of photos) {
      if (maps.length === selectionLimit) refusals.add('tooMany');
      else if (photo.sizeBytes > MAX_MAP_SOURCE_BYTES) refusals.add('tooLarge');
      else {
        const map = await encodeMap(photo);
        if (map) maps.push(map);
        else refusals.add('notImage');
      }
    }
  } finally {
    // The next launch removes a copy that cannot be deleted now.
    await Promise.allSettled(photos.map((photo) => photo.dispose()));
  }
  return { maps, refusals: [...refusals] };
}
