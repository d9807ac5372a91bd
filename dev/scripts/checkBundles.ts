// Builds the Android and iOS Hermes bundles, and fails if either contains development code or the Bible text.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BIBLE_DATABASE_NAME } from '@/constants/bible';
import { exportBundles } from '@/dev/expoCli';

const OUTPUT_DIRECTORY = '.cache/bundles';
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const BIBLE_EXCERPTS = [
  'The earth was formless and empty',
  'Yahweh is my shepherd',
  'a river of water of life',
];

/** Throws unless the Bible text is exported as an asset and is absent from the bundle at `bundlePath`. */
function checkBibleText(system: string, bundlePath: string): void {
  const bibleBytes = readFileSync(path.join('assets/bible', BIBLE_DATABASE_NAME));
  const bundleBytes = readFileSync(bundlePath);
  for (const excerpt of BIBLE_EXCERPTS) {
    if (!bibleBytes.includes(excerpt))
      throw new Error(`${BIBLE_DATABASE_NAME} does not contain "${excerpt}"`);
    // Hermes stores a string as UTF-16 if it has any non-ASCII character.
    if (bundleBytes.includes(excerpt) || bundleBytes.includes(Buffer.from(excerpt, 'utf16le')))
      throw new Error(`The ${system} bundle contains the Bible text "${excerpt}"`);
  }
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const assets: { path: string }[] = metadata.fileMetadata[system].assets;
  if (!assets.some((asset) => readFileSync(path.join(OUTPUT_DIRECTORY, asset.path)).equals(bibleBytes)))
    throw new Error(`The ${system} assets do not include ${BIBLE_DATABASE_NAME}`);
}

exportBundles([
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeArgs,
]);

for (const system of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', system);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map'))!,
  );
  const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  if (!sources.includes('/platform/native/index.ts'))
    throw new Error(`The ${system} source map does not list /platform/native/index.ts`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${system} bundle contains ${forbiddenSources.join(', ')}`);
  const bundlePath = mapPath.replace(/\.map$/, '');
  checkBibleText(system, bundlePath);
  const sizeMegabytes = statSync(bundlePath).size / 1e6;
  console.log(
    `${system}: ${sizeMegabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/, no Bible text`,
  );
}
