import { expect } from '@playwright/test';

/** Answers the simulated system prompt. `answer` is "Succeed", "Fail" or "Cancel". */
export async function answerPrompt(app, answer) {
  const prompt = app.getControl('Biometric prompt', 'dialog');
  await prompt.getByRole('button', { name: answer }).click();
  await expect(app.page.locator('.system-dialog')).toHaveCount(0);
}

/** Turns the lock on from any tab, and returns to that tab. */
export async function enableLock(app) {
  await app.tap('Settings');
  await app.tap('App lock', 'switch');
  await answerPrompt(app, 'Succeed');
  await expect(app.getControl('App lock', 'switch')).toBeChecked();
  await app.tap('Back');
}
