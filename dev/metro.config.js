const { getDefaultConfig } = require('expo/metro-config');
const { cpSync } = require('node:fs');
const path = require('node:path');

const phoneConfig = require('../metro.config');

const SOURCE_DIRECTORIES = [
  'app',
  'assets',
  'components',
  'constants',
  'db',
  'domain',
  'hooks',
  'node_modules',
  'platform',
  'services',
  'utils',
];

// Metro cannot bundle SQLite's WebAssembly build, so the worker loads it as static files.
cpSync(
  path.join(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json')), 'sqlite-wasm/jswasm'),
  path.join(__dirname, 'public/sqlite'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory));
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
