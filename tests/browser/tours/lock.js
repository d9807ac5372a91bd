import { answerPrompt, enableLock } from '../support/lock';

export async function walkScreens({ app, captureScreen }) {
  await enableLock(app);
  await app.tap('Settings');
  await captureScreen('settings');
  await app.callDevControl('setAppState', 'background');
  await captureScreen('cover');
  await app.callDevControl('setAppState', 'active');
  await app.tap('Lock now');
  await captureScreen('locked');
  await app.tap('Unlock');
  await answerPrompt(app, 'Fail');
  await captureScreen('failed');
  await app.callDevControl('updateState', { enrolledLevel: 'none' });
  await app.callDevControl('simulateBackground', 1000);
  await app.getControl('Continue').waitFor();
  await captureScreen('no-screen-lock');
}
