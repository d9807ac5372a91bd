import { t } from '@/constants/text';
import type { AllRecords } from '@/db/privacy';
import { formatReference } from '@/domain/bible';
import type { Worksheet } from '@/services/documents/workbook';

import { buildWorksheet, toDayCell } from './worksheet';

export function buildBibleWorksheets({ highlights, bookmarks, verseNotes }: AllRecords): Worksheet[] {
  return [
    buildWorksheet('highlights', highlights, (highlight) => ({
      verse: formatReference(highlight),
      color: t(`bible.highlight.colors.${highlight.color}`),
    })),
    buildWorksheet('bookmarks', bookmarks, (bookmark) => ({
      verse: formatReference(bookmark),
      addedDate: toDayCell(bookmark.createdAt),
    })),
    buildWorksheet('verseNotes', verseNotes, (note) => ({
      verse: formatReference(note),
      updatedDate: toDayCell(note.updatedAt),
      note: note.text,
    })),
  ];
}
