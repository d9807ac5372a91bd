// Builds the Android and iOS Hermes bundles, and fails if either contains development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/dev/expoCli';

const OUTPUT_DIRECTORY = '.cache/bundles';
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo([
  'export',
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
  const sizeMegabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${system}: ${sizeMegabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}
