import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

import { exportBundles } from './expoCli';

/** Writes a production build of the dev entry to `dev/dist`. */
export function buildWeb(stdout?: 'ignore'): void {
  exportBundles(['--platform', 'web', 'dev'], stdout);
}

/** Port 0 selects a free port. */
export function serveWebBuild(port: number): Promise<Server> {
  const server = createServer(sirv('dev/dist', { dev: true }));
  return new Promise((resolve) => server.listen(port, 'localhost', () => resolve(server)));
}
