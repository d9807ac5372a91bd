export async function walkScreens({ app, captureScreen }) {
  await app.tap('Report');
  await captureScreen('report');
  for (const [screenName, rowName] of Object.entries({
    comment: 'Add a comment',
    role: /^Your role/,
    totals: /^Type in totals/,
    template: /^Report template/,
  })) {
    await app.tap(rowName);
    await captureScreen(screenName);
    await app.tap('Back');
  }
  await app.tap('Mark submitted');
  await app.tap(/^\w+ 202\d$/);
  await captureScreen('months');
}
