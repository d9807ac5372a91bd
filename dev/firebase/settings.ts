/** The `demo-` prefix keeps the emulators from reaching a real project. */
export const PROJECT_ID = 'demo-sheaf';
export const API_KEY = 'demo-api-key';
export const EMULATOR_HOST = '127.0.0.1';

/** `npm run dev` creates this account. */
export const TEST_LOGIN = { email: 'publisher@example.com', password: 'sheaf-test-login' };

/** They differ so that the tests can run beside `npm run dev`. */
const DEFAULT_BASE_PORTS = { dev: 9400, test: 9410 };

export type EmulatorPurpose = keyof typeof DEFAULT_BASE_PORTS;

/** The emulators use up to ten consecutive ports from this one. */
export function getBasePort(purpose: EmulatorPurpose): number {
  return Number(process.env.SHEAF_EMULATOR_PORT ?? DEFAULT_BASE_PORTS[purpose]);
}

/** Holds the generated Firebase project, with its logs, accounts and archives. */
export function getProjectDirectory(purpose: EmulatorPurpose): string {
  return `.cache/emulators/${purpose === 'dev' ? 'dev' : `test-${getBasePort(purpose)}`}`;
}

export function getEmulatorPorts(basePort: number) {
  return {
    auth: basePort,
    functions: basePort + 1,
    firestore: basePort + 2,
    firestoreWebsocket: basePort + 3,
    hub: basePort + 4,
    logging: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
  };
}

export function getEmulatorUrls(basePort: number) {
  const ports = getEmulatorPorts(basePort);
  return {
    authUrl: `http://${EMULATOR_HOST}:${ports.auth}`,
    functionsUrl: `http://${EMULATOR_HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
  };
}

/** Browser tests store the base port in local storage, so one web build serves any port. */
export const BASE_PORT_STORAGE_KEY = 'sheaf-emulator-port';
