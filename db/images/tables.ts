export interface ImageRow {
  id: string;
  mimeType: string;
  /** The size of the plaintext. */
  sizeBytes: number;
}

export interface ImageFileRow {
  imageId: string;
  fileName: string;
  /** Encrypts this file only, so deleting the row makes every copy of the file unreadable. */
  keyHex: string;
}

/** Backups include `images` and omit `deviceImageFiles`, so no archive contains a key or a file name. */
export interface ImageTables {
  images: ImageRow;
  deviceImageFiles: ImageFileRow;
}
