import { createEmulatorUser } from '@/dev/firebase/authApi';
import { BASE_PORT_STORAGE_KEY, getBasePort, getEmulatorUrls } from '@/dev/firebase/settings';

const basePort = getBasePort('test');

export const { authUrl, functionsUrl } = getEmulatorUrls(basePort);

/**
 * Points the app at the emulators, allows their origins, and returns a new account's `{ email, password }`.
 * Call it before `app.open`, or reload afterwards. The emulators run under `npm run test:browser`, and
 * whenever SHEAF_EMULATOR_PORT is set.
 */
export async function connectEmulators(app) {
  for (const url of [authUrl, functionsUrl]) app.allowedOrigins.add(new URL(url).origin);
  await app.page.addInitScript(
    ([key, port]) => location.protocol.startsWith('http') && localStorage.setItem(key, port),
    [BASE_PORT_STORAGE_KEY, basePort],
  );
  const { email, password } = await createEmulatorUser(authUrl);
  return { email, password };
}
