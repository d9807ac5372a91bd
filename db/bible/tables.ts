export type BibleTables = Record<never, never>;
