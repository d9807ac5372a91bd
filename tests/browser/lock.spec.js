import { expect, test } from './support/fixtures';
import { answerPrompt, enableLock } from './support/lock';

/** Returns Chromium's accessibility tree, which is what a screen reader receives. */
async function readAccessibilityTree(page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  await session.detach();
  return nodes.flatMap(({ name, value }) => [name?.value, value?.value]).join('\n');
}

async function lockByTimeout(app) {
  await app.callDevControl('simulateBackground', 120_000);
  await answerPrompt(app, 'Cancel');
  await expect(app.getControl('Sheaf is locked', 'heading')).toBeVisible();
}

async function unlockApp(app) {
  await app.tap('Unlock');
  await answerPrompt(app, 'Succeed');
  await expect(app.getControl('Unlock')).toBeHidden();
}

test('acceptance 8: after 2 minutes in the background the prompt comes before any data', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.getText('Your records live only on this phone')).toBeInViewport();
  await expect(app.getControl('Would you like to lock Sheaf?', 'radiogroup')).toBeInViewport();
  await app.tap('Yes, lock it', 'radio');
  await answerPrompt(app, 'Succeed');
  await app.tap('Get started');
  await app.tap('Finish');
  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-12' });

  await app.callDevControl('simulateBackground', 120_000);
  await expect(app.getControl('Biometric prompt', 'dialog')).toContainText('Unlock Sheaf');
  await expect(page.getByRole('main').getByRole('button')).toHaveText([/Unlock/]);
  await answerPrompt(app, 'Fail');
  await expect(app.getText('could not confirm it was you')).toBeVisible();
  await unlockApp(app);
  await expect(app.getControl('Record a visit: Ana Reis')).toBeVisible();
});

test('60 s does not lock; 61 s, a clock set backwards and a cold start do', async ({ app, page }) => {
  await app.onboard();
  await enableLock(app);
  await page.evaluate(() => {
    // Freezes the wall clock, so that exactly 60,000 ms elapse.
    const { now } = Date;
    const frozenTimeMs = now();
    Date.now = () => frozenTimeMs;
    globalThis.sheafDev.simulateBackground(60_000);
    Date.now = now;
  });
  await app.logEntry({ Hours: 2 });

  for (const durationMs of [61_000, -5000]) {
    await app.callDevControl('simulateBackground', durationMs);
    await expect(app.getControl('Log activity')).toBeHidden();
    await answerPrompt(app, 'Succeed');
    await expect(app.getControl('Log activity')).toBeVisible();
  }

  await page.reload();
  await answerPrompt(app, 'Cancel');
  await expect(page.getByText('2 h')).toHaveCount(0);
  await unlockApp(app);
  await app.expectValues({ Hours: '2 h' });
});

test('the locked app has no record in its accessibility tree or pixels, with a sheet, toast or dialog open', async ({
  app,
  page,
}) => {
  await app.onboard();
  await enableLock(app);
  await lockByTimeout(app);
  const expectedScreenshot = await page.screenshot();
  await unlockApp(app);

  async function expectHiddenWhileLocked(text) {
    await expect.poll(() => readAccessibilityTree(page)).toContain(text);
    await lockByTimeout(app);
    const tree = await readAccessibilityTree(page);
    expect(tree).toContain('Sheaf is locked');
    for (const hiddenText of [text, 'Ana Reis']) expect(tree).not.toContain(hiddenText);
    expect((await page.screenshot()).equals(expectedScreenshot)).toBe(true);
    // Escape is the simulated back button.
    await page.keyboard.press('Escape');
    await unlockApp(app);
    await expect.poll(() => readAccessibilityTree(page)).toContain(text);
  }

  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-12' });
  await app.tap('Record a visit: Ana Reis');
  await expectHiddenWhileLocked('Not at home');
  await app.tap('Visited');
  await expectHiddenWhileLocked('Visit recorded');
  await app.tap('All people');
  await app.tap(/^Ana Reis/);
  await app.tap('Delete person');
  await expectHiddenWhileLocked('Delete Ana Reis?');
});

test('unlocking returns to the last screen with its draft and scroll offset', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 520 });
  await app.onboard();
  await enableLock(app);
  await app.tap(/^Add a person/);
  await app.fillFields({ 'Name or label': 'Mei Chen', Longitude: '13.4' });
  await app.getField('Longitude').scrollIntoViewIfNeeded();
  await expect(app.getField('Name or label')).not.toBeInViewport();
  const expectedBounds = await app.getField('Longitude').boundingBox();

  await lockByTimeout(app);
  await page.keyboard.type('99');
  expect(await readAccessibilityTree(page)).not.toContain('Mei Chen');
  await unlockApp(app);
  await expect(app.getField('Name or label')).toHaveValue('Mei Chen');
  await expect(app.getField('Longitude')).toHaveValue('13.4');
  expect(await app.getField('Longitude').boundingBox()).toEqual(expectedBounds);
});

test('the app switcher shows an opaque cover with the lock off', async ({ app, page }) => {
  async function captureCover() {
    await app.callDevControl('setAppState', 'inactive');
    await expect(app.getControl('Sheaf', 'heading').last()).toBeVisible();
    const screenshot = await page.screenshot();
    await app.callDevControl('setAppState', 'active');
    return screenshot;
  }

  await app.open();
  expect((await app.callDevControl('getState')).events).toContain('App switcher protection on');
  const expectedScreenshot = await captureCover();
  await app.tap('Get started');
  await app.tap('Finish');
  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-12' });
  await app.tap('Record a visit: Ana Reis');
  expect((await captureCover()).equals(expectedScreenshot)).toBe(true);
  await app.tap('Visited');
});

test('Lock now and the toggle follow what the phone has enrolled', async ({ app }) => {
  const toggle = app.getControl('App lock', 'switch');
  async function setEnrolledLevel(enrolledLevel) {
    await app.callDevControl('updateState', { enrolledLevel });
    await app.callDevControl('simulateBackground', 1000);
  }

  await app.onboard();
  await enableLock(app);
  await app.tap('Settings');
  await setEnrolledLevel('none');
  await app.tap('Lock now');
  await expect(app.getControl('Your phone has no screen lock', 'heading')).toBeVisible();
  await app.tap('Continue');

  await setEnrolledLevel('passcode');
  await app.tap('Lock now');
  await unlockApp(app);
  await toggle.click();
  await answerPrompt(app, 'Fail');
  await expect(app.getText('the lock was not changed')).toBeVisible();
  await expect(toggle).toBeChecked();
  await toggle.click();
  await answerPrompt(app, 'Succeed');
  await expect(toggle).not.toBeChecked();
  await expect(toggle).toBeDisabled();
  await expect(app.getText('set up a fingerprint or face')).toBeVisible();
});
