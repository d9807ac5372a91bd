import { expect, test } from './support/fixtures';

test('a toast stays above the footer of a tab screen', async ({ app }) => {
  await app.onboard({ mode: 'Advanced' });
  await app.tap('Territories', 'tab');
  await app.tap('Add a territory');
  await app.fillFields({ Number: 12, Name: 'Mill Lane' });
  await app.saveForm();
  await expect(async () => {
    const toastBox = await app.getText('Territory saved').boundingBox();
    const buttonBox = await app.getControl('Add a territory').boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  }).toPass();
});
