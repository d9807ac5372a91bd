import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { EncodedPhoto, PhotoEncoding, PickedPhoto } from '@/platform/pickers';

const SAVE_FORMATS = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

/** Both systems apply the EXIF orientation while decoding, and encode from bare pixels. */
async function encodePhoto(
  uri: string,
  { mimeType, quality, getOutputSize }: PhotoEncoding,
): Promise<EncodedPhoto | null> {
  const manipulator = ImageManipulator.manipulate(uri);
  let sourceImage: ImageRef | null = null;
  let resizedImage: ImageRef | null = null;
  let outputFile: File | null = null;
  try {
    sourceImage = await manipulator.renderAsync().catch(() => null);
    if (!sourceImage) return null;
    const size = getOutputSize(sourceImage);
    if (size.width !== sourceImage.width || size.height !== sourceImage.height)
      resizedImage = await manipulator.resize(size).renderAsync();
    const output = await (resizedImage ?? sourceImage).saveAsync({
      format: SAVE_FORMATS[mimeType],
      compress: quality,
    });
    outputFile = new File(output.uri);
    return { mimeType, bytes: await outputFile.bytes(), width: output.width, height: output.height };
  } finally {
    // Otherwise the bitmaps stay in native memory until the next garbage collection.
    for (const sharedObject of [resizedImage, sourceImage, manipulator]) sharedObject?.release();
    outputFile?.delete();
  }
}

function toPickedPhoto({ uri, fileSize, mimeType }: ImagePickerAsset): PickedPhoto {
  return {
    sizeBytes: fileSize ?? new File(uri).size,
    mimeType: mimeType ?? '',
    encode: (encoding) => encodePhoto(uri, encoding),
    async dispose() {
      // For an unknown media type, Android returns the content URI of the user's original instead of a copy.
      if (uri.startsWith('file:')) new File(uri).delete();
    },
  };
}

/** The system picker needs no permission on current systems, so none is requested first. */
export async function pickPhotos(selectionLimit: number): Promise<PickedPhoto[] | 'denied'> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      // At quality 1 both systems copy the file without decoding it.
      quality: 1,
    });
    return (assets ?? []).map(toPickedPhoto);
  } catch (error) {
    if (/permission|denied/i.test(String(error))) return 'denied';
    throw error;
  }
}
