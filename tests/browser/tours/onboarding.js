export async function walkScreens({ app, isFull, captureScreen }) {
  if (isFull) {
    await app.callDevControl('reinstall', 'empty');
    await app.tap('Advanced', 'radio');
  }
  await captureScreen('welcome');
}
