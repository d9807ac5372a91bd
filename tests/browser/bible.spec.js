import { addVerseNote, getVerse, pickVerse, runVerseAction } from './support/bible';
import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.onboard();
  await app.tap('Bible', 'tab');
  await expect(app.getControl('Start reading')).toBeVisible();
});

async function restartOnBibleTab(app) {
  await app.page.reload();
  await app.tap('Bible', 'tab');
}

async function expectTopVerse(app, verse) {
  await expect(getVerse(app, verse)).toBeInViewport({ ratio: 1 });
  await expect(getVerse(app, verse - 1)).not.toBeInViewport({ ratio: 0.25 });
}

test('acceptance 5: chapters load offline, and a blue highlight replaces a green one', async ({
  app,
  context,
}) => {
  // The browser has fetched the asset by now. On a phone it is part of the installed app.
  await context.setOffline(true);
  await pickVerse(app, 'Malachi', 4, 1);
  await app.tap('Next chapter');
  await expect(app.getControl('Matthew 1', 'heading')).toBeVisible();
  const verse = getVerse(app, 1);
  await expect(verse).toContainText('The book of the genealogy of Jesus Christ');

  await runVerseAction(app, 1, 'Green', 'radio');
  await expect(verse).toHaveAccessibleName(/Abraham\. Green highlight\.$/);
  await runVerseAction(app, 1, 'Blue', 'radio');
  await expect(verse).toHaveAccessibleName(/Abraham\. Blue highlight\.$/);
  await expect(verse).toHaveCSS('background-color', 'rgb(207, 228, 251)');

  await verse.press('Enter');
  await expect(app.getControl('Blue', 'radio')).toBeChecked();
  await app.tap('Remove highlight');
  await expect(verse).toHaveAccessibleName(/Abraham\.$/);
  await app.tap('Previous chapter');
  await expect(app.getControl('Malachi 4', 'heading')).toBeVisible();
});

test('acceptance 6: a note and a bookmark survive a restart and turning the module off', async ({ app }) => {
  const noteText = 'Read this with Ana <b>first</b>';
  await pickVerse(app, 'Genesis', 1, 26);
  await expect(app.getControl('Previous chapter')).toBeDisabled();
  await runVerseAction(app, 26, 'Bookmark');
  await runVerseAction(app, 27, 'Bookmark');
  await addVerseNote(app, 26, noteText);
  await expectTopVerse(app, 26);

  await restartOnBibleTab(app);
  for (const tabCount of [0, 1]) {
    await app.tap('Settings');
    await app.tap('Bible', 'switch');
    await app.tap('Back');
    await expect(app.getControl('Bible', 'tab')).toHaveCount(tabCount);
  }
  await app.tap('Bible', 'tab');
  await app.tap('Notes');
  await expect(app.getText(noteText)).toBeVisible();
  await app.tap(/^Genesis 1:26/);
  await expectTopVerse(app, 26);
  await expect(getVerse(app, 26)).toContainText(noteText);
  await app.tap('Back');
  await app.tap('Edit note: Genesis 1:26');
  await expect(app.getField('Your note')).toHaveValue(noteText);
  await app.tap('Delete note');
  await app.tap('Delete');
  await expect(app.getText('No notes yet')).toBeVisible();

  await app.tap('Back');
  await app.tap('Bookmarks');
  await doubleTap(app, 'Remove bookmark: Genesis 1:26');
  await expect(app.getControl(/^Genesis 1:/)).toHaveText([/^Genesis 1:27/]);
  await app.tap('Undo');
  await app.tap(/^Genesis 1:26/);
  await expectTopVerse(app, 26);
});

test('Psalm 119 opens at verse 150, keeps its position on rotation, and saves it with the text size', async ({
  app,
}) => {
  await app.tap('Search the Bible');
  await app.fillFields({ 'Words or a reference': 'ps 119:150' });
  await app.tap(/^Psalm 119:150/);
  await expectTopVerse(app, 150);
  await app.tap('Larger text');
  await expectTopVerse(app, 150);
  await app.tap('Go to verse 147');
  await expectTopVerse(app, 147);
  // A native ScrollView has no scroll anchoring.
  await app.page.addStyleTag({ content: '* { overflow-anchor: none }' });
  const { width, height } = app.page.viewportSize();
  for (const viewportSize of [
    { width: height, height: width },
    { width, height },
  ]) {
    await app.page.setViewportSize(viewportSize);
    await expectTopVerse(app, 147);
  }
  await getVerse(app, 100).evaluate((element) => element.scrollIntoView());
  await expect(app.getControl('Go to verse 100')).toBeInViewport();
  await app.tap('All books');
  await expect(app.getText('Psalm 119:100')).toBeVisible();

  await restartOnBibleTab(app);
  await app.tap('Continue reading');
  await expectTopVerse(app, 100);
  await expect(app.getText(/^I understand more than the aged/)).toHaveCSS('font-size', '20px');
});

test('search marks matches, loads further pages and accepts operators as text', async ({ app, page }) => {
  await app.tap('Search the Bible');
  const searchField = app.getField('Words or a reference');
  await searchField.fill('* - "');
  await expect(app.getText('No verses found')).toBeVisible();

  await searchField.fill('"god\'s kingdom"');
  await app.getControl(/^Matthew 6:33/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getControl(/^2 Thessalonians 1:5/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await searchField.fill('wept jesus');
  await expect(app.getControl('3 verses', 'heading')).toBeInViewport();
  const result = app.getControl(/^John 11:35/);
  await expect(result.getByText('wept', { exact: true })).toHaveCSS('text-decoration-line', 'underline');
  await result.click();
  await expectTopVerse(app, 35);
});
