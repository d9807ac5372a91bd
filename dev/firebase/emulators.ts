import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startChildServer } from '@/dev/childServer';

import { createCliEnvironment, writeEmulatorProject } from './emulatorProject';
import { type EmulatorPurpose, getBasePort, getProjectDirectory, PROJECT_ID } from './settings';

const PINNED_CLI_COMMAND = [process.execPath, require.resolve('firebase-tools/lib/bin/firebase')];

/** A system-wide CLI may already have the Firestore emulator's jar, which the pinned one would download. */
function getFirestoreCliCommand(): string[] {
  const searchPath: string = process.env.PATH ?? '';
  const systemCliPath = searchPath
    .split(path.delimiter)
    .filter((directory) => !directory.includes('node_modules'))
    .map((directory) => path.join(directory, 'firebase'))
    .find((filePath) => existsSync(filePath));
  return systemCliPath ? [systemCliPath] : PINNED_CLI_COMMAND;
}

/** Starts the Auth and Functions emulators. For `dev`, accounts and archives persist; for `test`, they start empty. */
export function startEmulators(purpose: EmulatorPurpose, { hasFirestore = false } = {}) {
  const basePort = getBasePort(purpose);
  const isPersistent = purpose === 'dev';
  const directory = path.resolve(getProjectDirectory(purpose));
  if (isPersistent) mkdirSync(path.join(directory, 'accounts'), { recursive: true });
  else rmSync(directory, { recursive: true, force: true });
  writeEmulatorProject(directory, basePort);

  return startChildServer({
    name: 'The Firebase CLI',
    command: [
      ...(hasFirestore ? getFirestoreCliCommand() : PINNED_CLI_COMMAND),
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--only=auth,functions${hasFirestore ? ',firestore' : ''}`,
      ...(isPersistent ? ['--import=accounts', '--export-on-exit'] : []),
    ],
    cwd: directory,
    env: createCliEnvironment(directory, basePort),
    readyPattern: /All emulators ready/,
    isVerbose: isPersistent,
  });
}
