// Runs the dev entry and the Firebase emulators until one exits or the user presses Ctrl-C.
import { startChildServer } from '@/dev/childServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoCli';
import { seedTestLogin } from '@/dev/firebase/authApi';
import { startEmulators } from '@/dev/firebase/emulators';
import { getBasePort, getEmulatorUrls, TEST_LOGIN } from '@/dev/firebase/settings';

async function runDevServers(): Promise<void> {
  const port = process.env.SHEAF_PORT ?? '8081';
  const emulatorBasePort = getBasePort('dev');
  console.log('Starting Expo and the Firebase emulators…');
  const servers = [
    startEmulators('dev'),
    startChildServer({
      name: 'Expo',
      command: [process.execPath, EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', '--port', port],
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SHEAF_EMULATOR_PORT: String(emulatorBasePort) },
      readyPattern: /Waiting on/,
      isVerbose: true,
    }),
  ];
  const stopped = Promise.race(servers.map((server) => server.exited)).then(() =>
    Promise.all(servers.map((server) => server.stop())),
  );

  if ((await Promise.all(servers.map((server) => server.started))).every(Boolean)) {
    await seedTestLogin(getEmulatorUrls(emulatorBasePort).authUrl);
    console.log(`\nOpen Sheaf at http://localhost:${port}`);
    console.log(`Backup test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
    console.log('Press Ctrl-C to stop.\n');
  }
  await stopped;
}

void runDevServers();
