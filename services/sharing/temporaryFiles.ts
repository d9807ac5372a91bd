import type { Platform } from '@/platform';
import type { FilePath } from '@/platform/files';

export const SHARED_DIRECTORY = 'cache/shared';

/** Sheaf's own directory, then those of the Expo modules that write plaintext copies. */
const TEMPORARY_DIRECTORIES: FilePath[] = [
  SHARED_DIRECTORY,
  'cache/DocumentPicker',
  'cache/ImagePicker',
  'cache/ImageManipulator',
  'cache/Print',
];

export async function deleteTemporaryFiles({ files }: Platform): Promise<void> {
  await Promise.all(TEMPORARY_DIRECTORIES.map((path) => files.deletePath(path)));
}
