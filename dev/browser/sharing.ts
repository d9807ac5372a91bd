import type { Sharing } from '@/platform/sharing';

import { logEvent } from './devState';
import { getFile } from './files';
import { showSystemDialog } from './systemDialog';

function downloadFile(path: string, content: BlobPart, type: string): void {
  const fileName = path.split('/').at(-1)!;
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([content], { type })),
    download: fileName,
  }).click();
  logEvent(`Shared ${fileName}`);
}

export const sharing: Sharing = {
  shareText: async (text) => void (await showSystemDialog('Share sheet', text, { closed: 'Close' })),
  shareFile: async (path, mimeType) =>
    downloadFile(path, await (await getFile(path)).arrayBuffer(), mimeType),
  // A page cannot render a PDF without the print dialog, so the printable HTML is downloaded.
  sharePdf: async (path, html) => downloadFile(`${path}.html`, html, 'text/html'),
};
