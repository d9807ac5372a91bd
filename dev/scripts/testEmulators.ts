// Starts the emulators, runs tests/emulator against them, and stops them. Arguments are passed to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from '@/dev/firebase/emulators';

async function runEmulatorTests(): Promise<void> {
  const emulators = startEmulators('test', { hasFirestore: true });
  process.exitCode = 1;
  if (!(await emulators.started)) return;
  const jest = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--config=tests/emulator/jest.config.js', ...process.argv.slice(2)],
    // Without this variable, the Admin SDK looks for credentials at Google's metadata server.
    { stdio: 'inherit', env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } },
  );
  const [exitCode] = await once(jest, 'exit');
  process.exitCode = exitCode ?? 1;
  await emulators.stop();
}

void runEmulatorTests();
