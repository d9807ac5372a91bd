import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Pickers } from '@/platform/pickers';

import { DateTimeInput } from './DateTimeInput';
import { toByteSource } from './files';
import { pickPhotos } from './photoPicker';

export const pickers: Pickers = {
  async pickDocument() {
    // Providers report unreliable MIME types for .csv and .sheaf, so the caller checks the content.
    // iOS already returns a private copy. A second one would leave the first behind after `dispose`.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      ...toByteSource(file),
      fileName: asset.name,
      async dispose() {
        if (file.exists) file.delete();
      },
    };
  },
  pickPhotos,
  DateTimeInput,
};
