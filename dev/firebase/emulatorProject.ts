import { buildSync } from 'esbuild';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import deployedConfig from '@/firebase.json';
import functionsManifest from '@/functions/package.json';

import { EMULATOR_HOST, getEmulatorPorts } from './settings';

function writeJsonFile(filePath: string, value: object): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

/** Generates a Firebase project, because the CLI reads ports and the functions' source only from firebase.json. */
export function writeEmulatorProject(directory: string, basePort: number): void {
  const { firestoreWebsocket, ...ports } = getEmulatorPorts(basePort);
  const addresses = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host: EMULATOR_HOST, port }]),
  );
  writeJsonFile(path.join(directory, 'firebase.json'), {
    functions: { source: 'functions', runtime: deployedConfig.functions.runtime },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
    },
  });
  copyFileSync('firestore.rules', path.join(directory, 'firestore.rules'));
  writeJsonFile(path.join(directory, 'functions/package.json'), {
    main: 'index.js',
    dependencies: functionsManifest.dependencies,
  });
  buildSync({
    entryPoints: [path.join(__dirname, 'functionsEntry.ts')],
    outfile: path.join(directory, 'functions/index.js'),
    bundle: true,
    platform: 'node',
    external: Object.keys(functionsManifest.dependencies),
  });
}

/** Keeps the CLI from contacting outside hosts, and from reading the developer's own Firebase login. */
export function createCliEnvironment(directory: string, basePort: number): NodeJS.ProcessEnv {
  const configDirectory = path.join(directory, 'config');
  writeJsonFile(path.join(configDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  // The CLI finds its hub through a temporary file named after the project, which two instances would share.
  const temporaryDirectory = path.join(tmpdir(), `sheaf-${basePort}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  return {
    ...process.env,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: configDirectory,
  };
}
