import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/platform/sharing';

import { resolveFile } from './files';

// iOS ignores CSS page margins.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),
  async sharePdf(path, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const destination = resolveFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination, { overwrite: true });
    await sharing.shareFile(path, 'application/pdf');
  },
};
