export const BIBLE_SQL = '';
