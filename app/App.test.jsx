import { screen, userEvent } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/support/renderApp';

test('a new user completes onboarding and logs an entry', async () => {
  const { device } = await renderApp();
  await pressControl('Get started');
  await pressControl('Finish');
  await pressControl('Log activity');
  await userEvent.paste(await screen.findByLabelText('Minutes'), '90');
  await userEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByLabelText('Hours: 1 h 30 min')).toBeOnTheScreen();
  expect(device.events).toContain('haptic:success');
});
