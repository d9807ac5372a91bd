export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Congregation', 'tab');
  await captureScreen('dashboard');
  await app.tap('Add a member');
  await app.fillFields({
    Name: 'Adela de los Ángeles Fernández-Villanueva y Santamaría Ortiz',
    Group: 'Harbour',
  });
  await app.tap('Regular pioneer', 'radio');
  await captureScreen('member-editor');
  await app.saveForm();

  await app.tap('Collect reports');
  await captureScreen('collection');
  await app.tap(/^Options: Adela/);
  await captureScreen('report-options');
  await app.tap('Close');
  await app.tap('Summary');
  await captureScreen('summary');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap(/^Export record cards/);
  await captureScreen('export');
  await app.tap('Back');

  await app.tap(/^Groups/);
  await captureScreen('groups');
  await app.tap(/^Harbour/);
  await captureScreen('group-editor');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap(/^Members:/);
  await captureScreen('members');
  await app
    .getControl(/Regular pioneer/)
    .nth(isFull ? 1 : 0)
    .click();
  await captureScreen('member');
  await app.tap('Edit card');
  await captureScreen('card-editor');
}
