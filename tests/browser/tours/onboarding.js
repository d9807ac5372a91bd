export async function walkScreens({ app, isFull, captureScreen }) {
  if (isFull) await app.callDevControl('reinstall', 'empty');
  await app.getControl('Get started').waitFor();
  await captureScreen('welcome');
  await app.tap('Get started');
  if (isFull) await app.tap('Advanced', 'radio');
  await captureScreen('setup');
}
