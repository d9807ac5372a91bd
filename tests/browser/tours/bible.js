import { getVerse } from '../support/bible';

export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Bible', 'tab');
  await captureScreen('books');
  for (const listName of ['Bookmarks', 'Notes']) {
    await app.tap(listName);
    await captureScreen(listName.toLowerCase());
    await app.tap('Back');
  }
  await app.tap('Search the Bible');
  if (isFull) {
    await app.fillFields({ 'Words or a reference': 'ruth' });
    await app.getControl(/^Ruth 1:4/).waitFor();
  }
  await captureScreen('search');
  await app.tap('Back');
  await app.tap(isFull ? 'Matthew' : 'Psalms');
  await captureScreen('chapters');
  await app.tap(isFull ? 'Chapter 5' : 'Chapter 23');
  await captureScreen('verses');
  await app.tap('Read from the start');
  await captureScreen('reader');
  await getVerse(app, 5).click();
  await captureScreen('verse-actions');
  await app.tap(isFull ? 'Edit note' : 'Add a note');
  await captureScreen('note-editor');
}
