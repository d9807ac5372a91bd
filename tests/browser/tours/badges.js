export async function walkScreens({ app, isFull, captureScreen }) {
  if (!isFull) {
    await app.logEntry({ Hours: 2 });
    await app.getControl(/^Well done!/, 'group').waitFor();
    await captureScreen('celebration');
  }
  await app.tap('Goals', 'tab');
  await app.getControl('All badges').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('streaks');
  await app.tap('All badges');
  await app.getControl(/^4 weeks in a row:/).scrollIntoViewIfNeeded();
  await captureScreen('collection');
  await app.tap(/^24 goals in a row:/);
  await captureScreen('unearned');
  await app.tap('Close');
  await app.tap(isFull ? /^Goal met:/ : /^First log:/);
  await captureScreen('earned');
}
