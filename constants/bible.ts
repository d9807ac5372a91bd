export const BIBLE_DATABASE_PREFIX = 'world-english-bible-';

/**
 * Increment the version whenever the output of scripts/buildBible.ts changes, so that installed apps
 * replace their copy. Metro needs a literal path, so platform/bibleAsset.ts repeats the name.
 */
export const BIBLE_DATABASE_NAME = `${BIBLE_DATABASE_PREFIX}1.db`;

/** The number of verses that have text. */
export const BIBLE_VERSE_COUNT = 31_098;

export const BIBLE_TEXT_SIZE = { min: 14, max: 30, step: 2 } as const;
