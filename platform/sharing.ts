import type { FilePath } from './files';

/** A resolved promise means that the share sheet was shown, not that anything was sent. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  /** Renders self-contained `html` to a PDF at `path` and shares it. */
  sharePdf(path: FilePath, html: string): Promise<void>;
}
