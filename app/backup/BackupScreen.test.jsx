import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { completeOnboarding } from '@/services/settings';
import { createArchive, createBackupContext, createByteSource } from '@/tests/support/backup';
import { pressControl } from '@/tests/support/renderApp';
import { createTestPlatform } from '@/tests/support/testContext';

test('a build without Firebase settings says so, restores a file from Onboarding and offers the lock', async () => {
  const source = await createBackupContext('Ana');
  await completeOnboarding(source, { role: 'publisher', mode: 'simple', modules: ['activity'] });
  const { platform, device } = createTestPlatform();
  const dispose = jest.fn(async () => {});
  device.pickedDocument = {
    ...createByteSource(await createArchive(source, "Ruth's barley")),
    fileName: 'test.sheaf',
    dispose,
  };

  render(<App platform={{ ...platform, backup: null, cryptography: source.platform.cryptography }} />);
  await userEvent.press(await screen.findByText('Restore a backup'));
  expect(await screen.findByText(/has no online backup/)).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Restore from a file'));
  await pressControl('Choose a backup file');
  // iOS curls the apostrophe while the passphrase is revealed.
  await userEvent.paste(await screen.findByLabelText('Backup passphrase'), 'Ruth’s barley');
  await userEvent.press(screen.getByLabelText('Open backup'));
  await pressControl('Restore my records');
  await pressControl('Not now');
  expect(await screen.findByLabelText('Hours: 3 min')).toBeOnTheScreen();
  expect(dispose).toHaveBeenCalledTimes(1);

  await userEvent.press(screen.getByLabelText('Settings'));
  await userEvent.press(await screen.findByText('Backup'));
  expect(await screen.findByText('Your records have not changed since then.')).toBeOnTheScreen();
  expect(screen.getByText(/has no online backup/)).toBeOnTheScreen();
  expect(screen.getByText('Save a backup file')).toBeOnTheScreen();
});
