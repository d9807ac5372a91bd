import { saveImage } from '@/services/images';
import { createStorageController, openStorage } from '@/services/storage';
import { saveReturnVisit } from '@/services/visits';

import { createTestPlatform } from './testContext';

const controllers = [];

afterEach(() => Promise.all(controllers.splice(0).map((controller) => controller.stop())));

/** Returns a test platform whose closed database holds a person labelled Ana and one image. */
export async function createInstallation() {
  const testPlatform = createTestPlatform();
  const context = await openStorage(testPlatform.platform);
  await saveReturnVisit(context, { label: 'Ana' });
  const imageId = await saveImage(
    context,
    { mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) },
    [],
    async () => {},
  );
  await context.database.destroy();
  return { ...testPlatform, imageId };
}

/** Starts storage as a launch of the app does, and returns the controller. */
export async function launchStorage(platform) {
  const controller = createStorageController(platform);
  controllers.push(controller);
  await controller.start();
  return controller;
}

export async function listPersonLabels(controller) {
  const rows = await controller
    .getState()
    .context.database.selectFrom('returnVisits')
    .select('label')
    .execute();
  return rows.map((row) => row.label);
}
