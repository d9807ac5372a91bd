import { expect, test } from './support/fixtures';
import { answerPrompt, enableLock } from './support/lock';

async function relaunchWithFault(app, fault) {
  await app.callDevControl('setStorageFault', fault);
  await app.page.reload();
}

test('"Delete all data" asks first, returns to Onboarding without a restart, and leaves nothing', async ({
  app,
}) => {
  await app.onboard();
  await app.logEntry({ Hours: 2 });
  await enableLock(app);
  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await expect(app.getText('Backups you have made remain')).toBeVisible();
  await app.tap('Cancel');
  await app.tap(/^Delete all data/);
  await app.tap('Delete everything');
  await answerPrompt(app, 'Fail');
  await expect(app.getText('Nothing was deleted')).toBeVisible();
  await app.tap('Back');
  await app.expectValues({ Hours: '2 h' });

  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await app.tap('Delete everything');
  await answerPrompt(app, 'Succeed');
  await app.tap('Get started');
  await app.tap('Finish');
  await app.expectValues({ Hours: '0 h' });
  await app.tap('Settings');
  await expect(app.getControl('App lock', 'switch')).not.toBeChecked();
});

test('recovery screens erase nothing until the user confirms "Start empty"', async ({ app }) => {
  await app.onboard();
  await app.logEntry({ Hours: 2 });

  await relaunchWithFault(app, 'keyUnreadable');
  await expect(app.getControl('Try again')).toBeVisible();
  await expect(app.getControl(/^Start empty/)).toBeHidden();
  await app.tap('Try again');
  await expect(app.getText('The problem is still there.')).toBeVisible();
  await app.tap(/^Start empty/);
  await app.tap('Cancel');
  await app.callDevControl('setStorageFault', null);
  await app.tap('Try again');
  await app.expectValues({ Hours: '2 h' });

  await relaunchWithFault(app, 'corruptAfterOpen');
  await expect(app.getControl('Some of your records are damaged', 'heading')).toBeVisible();
  await app.callDevControl('setStorageFault', null);
  await app.tap('Open my other records');
  await app.expectValues({ Hours: '2 h' });

  await relaunchWithFault(app, 'keyMissing');
  await app.tap(/^Start empty/);
  await app.tap('Delete everything');
  await app.tap('Get started');
  await app.tap('Finish');
  await app.expectValues({ Hours: '0 h' });
});
