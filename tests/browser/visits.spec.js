import { expect, test } from './support/fixtures';
import { getNotification, pollScheduledTimes } from './support/reminders';

test('a due visit shows on Home, is recorded in two taps, and can be undone', async ({ app }) => {
  await app.onboard();
  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-12' });
  await expect(app.getText('Overdue: Tue 12 Jan')).toBeVisible();
  await app.tap('Record a visit: Ana Reis');
  await app.tap('Visited');
  await app.expectValues({ 'Return visits': 1 });
  await expect(app.getControl('Record a visit: Ana Reis')).toBeHidden();
  await app.tap('Undo');
  await app.tap('Record a visit: Ana Reis');
  await app.tap('Not at home');
  await expect(app.getText('Recorded as not at home')).toBeVisible();
  await app.expectValues({ 'Return visits': 0 });

  await app.tap('Record a visit: Ana Reis');
  await app.tap('Add a note or the next date');
  await expect(app.getField('Next visit')).toHaveValue('');
  await app.tap('Not at home', 'radio');
  await expect(app.getField('Next visit')).toHaveValue('2027-01-12');
});

test('a person is searched, edited, visited and deleted', async ({ app }) => {
  await app.onboard();
  await app.tap('All people');
  await app.addPerson('José Álvarez', { 'Next visit': '2027-01-16' });
  await app.fillFields({ 'Search people': 'Mill Lane' });
  await app.addPerson('Mei Chen');
  await expect(app.getControl('Tomorrow', 'heading')).toBeVisible();
  await app.fillFields({ 'Search people': 'alvarez' });
  await expect(app.getControl('No date', 'heading')).toBeHidden();
  await app.tap(/^José Álvarez/);

  await app.tap('Edit');
  await app.tap('Clear Next visit');
  await app.fillFields({ Latitude: 91, Longitude: '13,4' });
  await app.tap('Save');
  await expect(app.getText('Enter a number from -90 to 90.')).toBeVisible();
  await app.fillFields({ Latitude: '52,5' });
  await app.saveForm();
  await expect(app.getText('52.5, 13.4')).toBeVisible();
  await expect(app.getText('No date')).toBeVisible();

  await app.tap('Record a visit');
  await app.fillFields({ Note: 'Read Psalm 37', 'Next visit': '2027-01-22' });
  await app.saveForm();
  await expect(app.getText('Read Psalm 37')).toBeVisible();
  await expect(app.getText(/Fri 22 Jan, 0?9:00/)).toBeVisible();
  await app.tap('Delete person');
  await app.tap('Delete');
  await expect(app.getText('Nobody matches')).toBeVisible();
});

test('a notification tap hides an open sheet and cancels an open dialog', async ({ app, page }) => {
  await app.onboard();
  await app.tap('All people');
  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-16' });
  await app.addPerson('Mei Chen', { 'Next visit': '2027-01-17' });
  await pollScheduledTimes(app, 'visit').toHaveLength(2);

  await app.tap('Record a visit: Mei Chen');
  await app.callDevControl('setClock', '2027-01-16T09:00');
  await getNotification(app).click();
  await expect(app.getControl('Visit history', 'heading')).toBeVisible();
  await app.tap('Back');
  await app.tap('Not at home');

  await app.tap(/^Ana Reis/);
  await app.tap('Delete person');
  await app.callDevControl('setClock', '2027-01-17T09:00');
  await getNotification(app).click();
  await expect(app.getText('Mei Chen')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
