import { CONTRACT_CASES } from '../support/platformContract';
import { expect, test } from './support/fixtures';

test('the browser stand-ins meet the platform contract', async ({ app, page }) => {
  await app.open();
  const platformHandle = await page.evaluateHandle(() => window.sheafDev.platform);
  for (const { name, run, expected } of CONTRACT_CASES)
    expect.soft(await page.evaluate(run, platformHandle), name).toEqual(expected);
});
