import { render, screen, userEvent } from '@testing-library/react-native';

import { createTestPlatform } from '@/tests/support/testContext';

import { App } from './App';

test('a new user completes onboarding and logs an entry', async () => {
  const { platform, device } = createTestPlatform();
  render(<App platform={platform} />);
  await userEvent.press(await screen.findByLabelText('Get started'));
  await userEvent.press(await screen.findByLabelText('Log activity'));
  await userEvent.paste(await screen.findByLabelText('Minutes'), '90');
  await userEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByLabelText('Hours: 1 h 30 min')).toBeOnTheScreen();
  expect(device.events).toContain('haptic:success');
});
