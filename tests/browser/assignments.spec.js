import { expect, test } from './support/fixtures';
import { addMember, chooseFirstMember, getNotification, pollScheduledTimes } from './support/reminders';

test('acceptance 11: an assignment due in 2 minutes notifies 1 minute before it is due', async ({ app }) => {
  await app.onboard({ mode: 'Advanced', devState: { notificationPermission: 'undetermined' } });
  await app.tap('Congregation', 'tab');
  await addMember(app, 'Ana Reis');
  await app.tap(/^Add an assignment/);
  await app.tap('Save');
  await expect(app.getText('Choose who has this assignment.')).toBeVisible();
  await chooseFirstMember(app, 'Choose a member');
  await app.callDevControl('setClock', '2027-01-15T10:00');
  await app.fillFields({ Title: 'Bible reading', Date: '2027-01-15', Time: '10:02' });
  await expect(app.getText('That reminder time has passed.')).toBeVisible();
  await app.tap('Custom', 'radio');
  await app.fillFields({ 'How long before': '1.5' });
  await expect(app.getText('at most 60 days')).toBeVisible();
  await app.fillFields({ 'How long before': 1 });
  await expect(app.getText('Reminder: Today, 10:01')).toBeVisible();
  await app.tap('Save');
  await app.tap('Allow');
  await pollScheduledTimes(app, 'assignment').toEqual(['2027-01-15 10:01:00']);
  await expect(getNotification(app)).toHaveCount(0);

  await app.callDevControl('setClock', '2027-01-15T10:00:59');
  await expect(getNotification(app)).toHaveText('Assignment reminder Due: Today, 10:02');
  await getNotification(app).click();
  await expect(app.getText('1 minute before')).toBeVisible();
  await app.callDevControl('setClock', '2027-01-15T10:03');
  await expect(app.getText('Overdue')).toBeVisible();
  await app.tap('Mark done');
  await expect(app.getControl('Mark not done')).toBeVisible();
});

test('a keeper completes, double-books, shares, moves and deletes assignments', async ({ app }) => {
  await app.open({ sampleName: 'year' });
  await app.tap('Congregation', 'tab');
  await app.tap('2 assignments are overdue');
  await app.tap('Mark all done');
  await expect(app.getControl('Overdue', 'heading')).toBeHidden();
  await app.tap('Undo');
  await expect(app.getText(/^Overdue: /)).toHaveCount(2);
  await app
    .getControl(/^Mark done: /)
    .first()
    .click();
  await expect(app.getText('Marked as done')).toBeVisible();

  await app.tap('Add an assignment');
  await app.tap('Following up', 'radio');
  const memberName = await chooseFirstMember(app, 'Choose a member');
  const assistantName = await chooseFirstMember(app, 'Choose an assistant');
  await app.fillFields({ Date: '2027-01-17', Time: '10:00' });
  await app.saveForm();

  await app.tap('Add an assignment');
  await app.fillFields({ Title: 'Microphones', Date: '2027-01-17' });
  await app.tap(/^Choose a member/);
  await app.fillFields({ 'Search members': assistantName });
  await app.tap(/Has one on 17 Jan 2027/, 'radio');
  const conflictWarning = app.getText(`${assistantName} also has “Following up” at this time.`);
  await expect(conflictWarning).toBeVisible();
  await app.saveForm();

  await app.tap(/^Following up.*Sun 17 Jan/);
  await app.tap('Share slip');
  expect(await app.readSharedText()).toBe(
    `Assignment: Following up\nName: ${memberName}\nAssistant: ${assistantName}\nDate: Sunday, 17 Jan 2027\nTime: 10:00`,
  );
  await app.tap('Back');

  await app.tap(/^Microphones/);
  await expect(conflictWarning).toBeVisible();
  await app.tap('Edit');
  await app.fillFields({ Time: '19:30' });
  await app.saveForm();
  await expect(conflictWarning).toBeHidden();
  await pollScheduledTimes(app, 'assignment').toContain('2027-01-16 19:30:00');
  await app.tap(`${assistantName} Member`);
  await app.callDevControl('updateState', { notificationPermission: 'denied' });
  await app.callDevControl('simulateBackground', 1000);
  await expect(app.getControl('Open system settings')).toBeVisible();
  await app.callDevControl('updateState', { notificationPermission: 'granted' });
  await app.tap('Back');
  await app.tap('Delete assignment');
  await app.tap('Delete');
  await pollScheduledTimes(app, 'assignment').not.toContain('2027-01-16 19:30:00');
  await expect(app.getText('Microphones')).toBeHidden();

  await app.tap(/^Following up.*Sun 17 Jan/);
  await app.tap(`${memberName} Member`);
  await app.tap('Erase member');
  await app.tap('Delete');
  await expect(app.getText('This record was deleted')).toBeVisible();
  await expect(app.getText(memberName)).toHaveCount(0);
});
