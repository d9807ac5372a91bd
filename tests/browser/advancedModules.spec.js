import { expect, test } from './support/fixtures';

const MODULES = [
  { switchName: 'Territories', tabName: 'Territories', recordName: /^1 · Riverside North/ },
  { switchName: 'Witnessing points', tabName: 'Points', recordName: /^Central Station/ },
  { switchName: 'Congregation', tabName: 'Congregation', recordName: /^Members: [1-9]/ },
];

test('turning an advanced module off hides it, and turning it on shows its data', async ({ app }) => {
  async function toggleModule(switchName) {
    await app.tap('Settings');
    await app.tap(switchName, 'switch');
    await app.tap('Back');
  }

  await app.open({ sampleName: 'year' });
  for (const { switchName, tabName, recordName } of MODULES) {
    const record = app.getControl(recordName);
    await app.tap(tabName, 'tab');
    const expectedText = await record.textContent();

    await toggleModule(switchName);
    await expect(app.getControl('Activity', 'tab')).toBeVisible();
    await expect(app.getControl(tabName, 'tab')).toBeHidden();
    await expect(record).toBeHidden();

    await toggleModule(switchName);
    await app.tap(tabName, 'tab');
    await expect(record).toHaveText(expectedText);
  }
});
