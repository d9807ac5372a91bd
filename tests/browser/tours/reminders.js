export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap(/^Reminders/);
  await captureScreen('list');
  await app.callDevControl('updateState', { notificationPermission: isFull ? 'denied' : 'undetermined' });
  await app.callDevControl('setAppState', 'active');
  await app.tap('Reminder settings');
  await captureScreen('settings');
  await app.tap('Report reminder', 'switch');
  await app.tap('Back');
  await captureScreen(isFull ? 'denied' : 'empty');
}
