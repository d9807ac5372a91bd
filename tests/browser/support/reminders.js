import { expect } from '@playwright/test';

/** Returns the locator of the notification that the simulated phone has delivered. */
export function getNotification(app) {
  return app.getControl('System notifications', 'region').getByRole('button');
}

/** Returns a polling assertion on the local times at which notifications of `kind` are scheduled. */
export function pollScheduledTimes(app, kind = '') {
  return expect.poll(() =>
    app.page.evaluate(
      (prefix) =>
        window.sheafDev
          .getState()
          .scheduledNotifications.filter(({ identifier }) => identifier.startsWith(prefix))
          .map(({ triggerTimeMs }) => new Date(triggerTimeMs).toLocaleString('sv-SE'))
          .sort(),
      kind,
    ),
  );
}

/** Adds a member from the Congregation tab. */
export async function addMember(app, name) {
  await app.tap('Add a member');
  await app.fillFields({ Name: name });
  await app.saveForm();
}

/** Opens the picker titled `pickerTitle`, chooses the first member offered, and returns that member's name. */
export async function chooseFirstMember(app, pickerTitle) {
  await app.tap(new RegExp(`^${pickerTitle}`));
  const option = app.getControl(/No assignment yet|Last assignment|Has one on/, 'radio').first();
  const [, name] = (await option.innerText()).split('\n');
  await option.click();
  return name;
}
