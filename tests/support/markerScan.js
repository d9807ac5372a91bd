import { unzipSync } from 'fflate';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { BIBLE_DATABASE_NAME } from '@/constants/bible';

const MAX_DECODING_DEPTH = 3;
const BASE64_RUN_PATTERN = /[\w+/-]{12,}/g;
const BIBLE_ASSET_PATH = path.resolve('assets/bible', BIBLE_DATABASE_NAME);

/** Yields the entries of a ZIP or gzip file, and each base64 run decoded at its four alignments. */
function* decodeLayer(bytes, text) {
  if (text.startsWith('PK\x03\x04')) yield* Object.values(unzipSync(bytes));
  if (text.startsWith('\x1f\x8b\x08\x00')) yield gunzipSync(bytes);
  for (const [run] of text.matchAll(BASE64_RUN_PATTERN))
    for (const offset of [0, 1, 2, 3]) yield Buffer.from(run.slice(offset), 'base64');
}

/** Returns the ASCII `markers` that occur in `content`: in any case, as UTF-8 or UTF-16, compressed or in base64. */
export function findMarkers(content, markers, depth = 0) {
  const bytes = Buffer.from(content);
  const text = bytes.toString('latin1');
  const searchText = text.replaceAll('\0', '').toLowerCase();
  const foundMarkers = new Set(markers.filter((marker) => searchText.includes(marker.toLowerCase())));
  if (depth < MAX_DECODING_DEPTH)
    for (const decodedBytes of decodeLayer(bytes, text))
      for (const marker of findMarkers(decodedBytes, markers, depth + 1)) foundMarkers.add(marker);
  return markers.filter((marker) => foundMarkers.has(marker));
}

/**
 * Scans every file and path, the secure store, the preferences, the scheduled notifications and
 * `extraContents`. Returns the markers found, keyed by location, so a clean installation gives `{}`.
 */
export function scanInstallation({ rootDirectory, device }, markers, extraContents = {}) {
  const relativePaths = readdirSync(rootDirectory, { recursive: true });
  const contentsByLocation = {
    paths: relativePaths.join('\n'),
    secureStore: JSON.stringify([...device.secrets]),
    preferences: JSON.stringify([...device.preferences]),
    notifications: JSON.stringify([...device.scheduledNotifications]),
    ...extraContents,
  };
  for (const relativePath of relativePaths) {
    const filePath = path.join(rootDirectory, relativePath);
    if (!statSync(filePath).isFile()) continue;
    const bytes = readFileSync(filePath);
    // An unmodified copy of the Bible asset holds no user data, and is slow to decode.
    if (filePath.endsWith(BIBLE_DATABASE_NAME) && bytes.equals(readFileSync(BIBLE_ASSET_PATH))) continue;
    contentsByLocation[relativePath] = bytes;
  }
  return Object.fromEntries(
    Object.entries(contentsByLocation)
      .map(([location, content]) => [location, findMarkers(content, markers)])
      .filter(([, foundMarkers]) => foundMarkers.length > 0),
  );
}
