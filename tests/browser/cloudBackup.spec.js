import { connectEmulators } from './support/emulators';
import { expect, test } from './support/fixtures';

test('a stored session causes no request until the backup store is used', async ({ app, page }) => {
  const login = await connectEmulators(app);
  await app.onboard();
  const record = await page.evaluate(async ({ email, password }) => {
    const { account, store } = window.sheafDev.platform.backup;
    await account.signIn(email, password);
    const bytes = new TextEncoder().encode('SHEAF\x01\x00\x01'.padEnd(100));
    return store.put('browser', { sizeBytes: bytes.length, read: async () => bytes });
  }, login);

  const externalUrls = [];
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(app.baseUrl)) externalUrls.push(url);
  });
  await page.reload();
  await expect(app.getControl('Log activity')).toBeVisible();
  expect(externalUrls).toEqual([]);

  expect(await page.evaluate(() => window.sheafDev.platform.backup.store.list())).toEqual([record]);
  expect(externalUrls).not.toEqual([]);
});
