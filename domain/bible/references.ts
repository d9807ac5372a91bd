export interface VerseReference {
  book: number;
  chapter: number;
  verse: number;
}
