import { z } from 'zod';

import { t } from '@/constants/text';
import { noteSchema } from '@/domain/validation';

import type { VerseReference } from './references';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'orange'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export interface Highlight extends VerseReference {
  id: string;
  color: HighlightColor;
}

export interface Bookmark extends VerseReference {
  id: string;
  createdAt: string;
}

export interface VerseNote extends VerseReference {
  id: string;
  text: string;
  updatedAt: string;
}

/** What the user has attached to one verse. */
export interface VerseAnnotations {
  highlightColor: HighlightColor | null;
  isBookmarked: boolean;
  noteText: string | null;
}

export const verseNoteSchema = z.object({
  text: noteSchema.unwrap().min(1, t('common.validation.required')),
});

export type VerseNoteInput = z.input<typeof verseNoteSchema>;
