import { expect } from '@playwright/test';

export const getVerse = (app, verse) => app.getControl(new RegExp(`^Verse ${verse}: `));

/** Opens the reader from the Bible tab. The book's testament must be selected. */
export async function pickVerse(app, bookName, chapter, verse) {
  await app.tap(bookName);
  await app.tap(`Chapter ${chapter}`);
  await app.tap(`Verse ${verse}`);
  await expect(getVerse(app, verse)).toBeInViewport();
}

/** Long-presses a verse in the reader and chooses an action. */
export async function runVerseAction(app, verse, actionName, role = 'button') {
  await getVerse(app, verse).hover();
  await app.page.mouse.down();
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.page.mouse.up();
  await app.tap(actionName, role);
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

export async function addVerseNote(app, verse, text) {
  await runVerseAction(app, verse, 'Add a note');
  await app.fillFields({ 'Your note': text });
  await app.saveForm();
}
