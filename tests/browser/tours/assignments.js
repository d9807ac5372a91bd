import { addMember, chooseFirstMember } from '../support/reminders';

export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Congregation', 'tab');
  if (!isFull) await addMember(app, 'María de los Ángeles Fernández-Villanueva y Santamaría Ortiz');
  await app.tap('All assignments');
  await captureScreen('list');
  await app.tap('Add an assignment');
  await app.tap(/^Choose a member/);
  await captureScreen('picker');
  await app.tap('Cancel');
  await chooseFirstMember(app, 'Choose a member');
  await captureScreen('editor');
  await app.fillFields({ Title: 'Explaining your beliefs', Date: '2027-01-16' });
  await app.tap('Custom', 'radio');
  await app.getText(/^Reminder: /).scrollIntoViewIfNeeded();
  await captureScreen('custom-reminder');
  await app.saveForm();
  await app.tap(/^Explaining your beliefs/);
  await captureScreen('detail');
  await app.tap(/Member$/);
  await app.tap('All assignments');
  await captureScreen('history');
}
