export const IMAGES_SQL = `
CREATE TABLE images (
  id TEXT PRIMARY KEY,
  mimeType TEXT NOT NULL CHECK (mimeType IN ('image/jpeg', 'image/png', 'image/webp')),
  sizeBytes INTEGER NOT NULL CHECK (sizeBytes > 0)
) STRICT, WITHOUT ROWID;

CREATE TABLE deviceImageFiles (
  imageId TEXT PRIMARY KEY REFERENCES images ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  keyHex TEXT NOT NULL CHECK (length(keyHex) = 64)
) STRICT, WITHOUT ROWID;`;
