import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createInstallation } from '@/tests/support/installation';
import { hashFiles } from '@/tests/support/storageFiles';

test('a missing key erases nothing until "Start empty" is confirmed, and unmounting closes the database', async () => {
  const { platform, device, rootDirectory } = await createInstallation();
  const originalFiles = hashFiles(rootDirectory);
  const hasWalFile = () => Object.keys(hashFiles(rootDirectory)).some((name) => name.endsWith('-wal'));
  device.secrets.clear();

  render(<App platform={platform} />);
  expect(await screen.findByText('The key to your records is not on this phone')).toBeOnTheScreen();
  expect(device.events).toContain('hideSplashScreen');
  await userEvent.press(screen.getByText('Start empty'));
  const confirmButton = await screen.findByLabelText('Delete everything');
  expect(hashFiles(rootDirectory)).toEqual(originalFiles);

  await userEvent.press(confirmButton);
  expect(await screen.findByLabelText('Get started')).toBeOnTheScreen();
  expect(Object.keys(hashFiles(rootDirectory)).filter((name) => name in originalFiles)).toEqual([]);

  expect(hasWalFile()).toBe(true);
  screen.unmount();
  await waitFor(() => expect(hasWalFile()).toBe(false));
});
