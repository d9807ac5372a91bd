import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { openStorage } from '@/services/storage';

import { createTestPlatform } from './testContext';

/** Mounts the app on a new test platform, after `insertData(context)` if given, and returns the platform. */
export async function renderApp(insertData) {
  const testPlatform = createTestPlatform();
  if (insertData) {
    const context = await openStorage(testPlatform.platform);
    await insertData(context);
    await context.database.destroy();
  }
  render(<App platform={testPlatform.platform} />);
  return testPlatform;
}

export async function pressControl(label) {
  await userEvent.press(await screen.findByLabelText(label));
}
