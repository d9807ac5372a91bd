export async function walkScreens({ app, isFull, captureScreen }) {
  if (isFull) {
    await app.tap('Choose the goal on Home');
    await captureScreen('home-choice');
    await app.tap(/^600 hours a year/, 'radio');
  }
  await app.tap('Goals', 'tab');
  await captureScreen('tab');
  await app.tap('Add a goal');
  if (!isFull) {
    await captureScreen('presets');
    await app.getControl('Add a goal', 'dialog').getByRole('button', { name: 'Your own goal' }).click();
  }
  await app.fillFields({ 'Target for the month': 30 });
  await captureScreen('editor');
  await app.saveForm();
  await app.tap(/^Earlier months/);
  await captureScreen('earlier-months');
  await app.tap('Back');
  await app.tap('Goal details');
  await captureScreen('detail');
  await app.tap('Weekly plan');
  await captureScreen('weekly-plan');
  await app.tap(/^Add days away/);
  await captureScreen('days-away');
}
