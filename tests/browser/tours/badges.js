export async function walkScreens({ app, isFull, captureScreen }) {
  if (!isFull) {
    await app.logEntry({ Hours: 2 });
    await app.getControl(/^Well done!/, 'group').waitFor();
    await captureScreen('celebration');
  }
  await app.tap(/Latest badge/);
  await captureScreen('collection');
  await app.getControl(/^1,000 return visits:/).scrollIntoViewIfNeeded();
  await captureScreen('tiers');
  await app.tap(/^24 goals in a row:/);
  await captureScreen('unearned');
  await app.tap('Close');
  await app.tap(isFull ? /^Goal met:/ : /^First log:/);
  await captureScreen('earned');
}
