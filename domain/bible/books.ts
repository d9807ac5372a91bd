/** In canonical order. */
const CHAPTER_COUNTS = {
  genesis: 50,
  exodus: 40,
  leviticus: 27,
  numbers: 36,
  deuteronomy: 34,
  joshua: 24,
  judges: 21,
  ruth: 4,
  '1samuel': 31,
  '2samuel': 24,
  '1kings': 22,
  '2kings': 25,
  '1chronicles': 29,
  '2chronicles': 36,
  ezra: 10,
  nehemiah: 13,
  esther: 10,
  job: 42,
  psalms: 150,
  proverbs: 31,
  ecclesiastes: 12,
  songofsolomon: 8,
  isaiah: 66,
  jeremiah: 52,
  lamentations: 5,
  ezekiel: 48,
  daniel: 12,
  hosea: 14,
  joel: 3,
  amos: 9,
  obadiah: 1,
  jonah: 4,
  micah: 7,
  nahum: 3,
  habakkuk: 3,
  zephaniah: 3,
  haggai: 2,
  zechariah: 14,
  malachi: 4,
  matthew: 28,
  mark: 16,
  luke: 24,
  john: 21,
  acts: 28,
  romans: 16,
  '1corinthians': 16,
  '2corinthians': 13,
  galatians: 6,
  ephesians: 6,
  philippians: 4,
  colossians: 4,
  '1thessalonians': 5,
  '2thessalonians': 3,
  '1timothy': 6,
  '2timothy': 4,
  titus: 3,
  philemon: 1,
  hebrews: 13,
  james: 5,
  '1peter': 5,
  '2peter': 3,
  '1john': 5,
  '2john': 1,
  '3john': 1,
  jude: 1,
  revelation: 22,
};

const OLD_TESTAMENT_BOOK_COUNT = 39;

export const TESTAMENTS = ['old', 'new'] as const;
export type Testament = (typeof TESTAMENTS)[number];

export interface Book {
  /** From 1 to 66. */
  book: number;
  key: keyof typeof CHAPTER_COUNTS;
  chapterCount: number;
  testament: Testament;
}

export const BOOKS = Object.entries(CHAPTER_COUNTS).map(([key, chapterCount], index): Book => ({
  book: index + 1,
  key: key as Book['key'],
  chapterCount,
  testament: index < OLD_TESTAMENT_BOOK_COUNT ? 'old' : 'new',
}));

export function getBook(book: number): Book {
  return BOOKS[book - 1];
}
