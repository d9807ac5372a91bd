import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodePlatform } from '@/dev/node';
import { openStorage } from '@/services/storage';

const cleanupTasks = [];

afterEach(async () => {
  for (const cleanUp of cleanupTasks.splice(0).reverse()) await cleanUp();
});

/** Returns `{ platform, device, rootDirectory }` on a temporary directory. `currentTime` is local. */
export function createTestPlatform({ currentTime = '2027-01-15T10:00' } = {}) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-test-'));
  cleanupTasks.push(() => rmSync(rootDirectory, { recursive: true, force: true }));
  const { platform, device } = createNodePlatform(rootDirectory);
  device.currentTime = new Date(currentTime);
  return { platform, device, rootDirectory };
}

/** Returns a service context on an empty encrypted database, with `device` and `rootDirectory` added. */
export async function createTestContext(options) {
  const testPlatform = createTestPlatform(options);
  const context = await openStorage(testPlatform.platform);
  cleanupTasks.push(() => context.database.destroy());
  return { ...testPlatform, ...context };
}
