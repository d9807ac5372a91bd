import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';

test('a cart with weekly slots is added, edited and deleted', async ({ app, page }) => {
  await app.onboard({ mode: 'Advanced' });
  await app.tap('Points', 'tab');
  await app.tap('Add a point');
  await app.tap('Cart', 'radio');
  await app.fillFields({
    Name: 'Station',
    'Where it is': 'By the clock',
    Latitude: '51,5308',
    Longitude: '-0,1238',
  });
  await app.tap('Add a slot');
  await app.tap('Tue', 'radio');
  await app.fillFields({ Starts: '14:00', Ends: '14:00', 'Assigned to': 'Inês Reis' });
  await page.setViewportSize({ width: 360, height: 640 });
  await app.getField('Name').scrollIntoViewIfNeeded();
  await expect(app.getField('Ends')).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.getText('A slot must end after it starts.')).toBeInViewport();
  await app.fillFields({ Starts: '12:30' });
  await expect(app.getText('A slot must end after it starts.')).toBeHidden();
  await app.tap('Add a slot');
  await app.saveForm();

  await page.reload();
  await app.tap('Points', 'tab');
  await app.fillFields({ 'Search places or people': 'ines' });
  const card = app.getControl(/^Station/);
  await expect(card).toContainText(/Cart · By the clock\s51\.5308, -0\.1238/);
  await expect(card).toContainText(/Tue12:30 – 14:00Inês ReisTue14:00 – 16:00Not assigned yet/);

  await app.tap('Add a point');
  await app.tap('Back');
  await expect(app.getField('Search places or people')).toBeEmpty();
  await card.click();
  await doubleTap(app, 'Remove slot 1');
  await app.saveForm();
  await expect(card).toHaveText(/-0\.1238\W*Tue14:00 – 16:00Not assigned yet$/);
  await card.click();
  await app.tap('Delete point');
  await app.tap('Delete');
  await expect(app.getText('Plan your public witnessing')).toBeVisible();
});
