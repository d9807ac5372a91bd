import {
  deleteAnnotation,
  insertBookmark,
  selectBookmarks,
  selectVerseNotes,
  upsertHighlight,
  upsertVerseNote,
} from '@/db/bible';
import type { Page } from '@/db/queries';
import {
  type HighlightColor,
  toVerseReference,
  type VerseNoteInput,
  verseNoteSchema,
  type VerseReference,
} from '@/domain/bible';
import { parseInput } from '@/domain/validation';
import { commitChange, getTimestamp, type ServiceContext } from '@/services/context';

import { attachVerseTexts } from './reading';

function createAnnotationKeys({ platform }: ServiceContext, reference: VerseReference) {
  return { id: platform.cryptography.createUuid(), ...toVerseReference(reference) };
}

/** Replaces the verse's highlight, or removes it when `color` is null. */
export function setHighlight(
  context: ServiceContext,
  reference: VerseReference,
  color: HighlightColor | null,
): Promise<void> {
  return commitChange(context, ['bible'], (transaction) =>
    color
      ? upsertHighlight(transaction, { ...createAnnotationKeys(context, reference), color })
      : deleteAnnotation(transaction, 'highlights', reference),
  );
}

export function setBookmark(
  context: ServiceContext,
  reference: VerseReference,
  isBookmarked: boolean,
): Promise<void> {
  const createdAt = getTimestamp(context);
  return commitChange(context, ['bible'], (transaction) =>
    isBookmarked
      ? insertBookmark(transaction, { ...createAnnotationKeys(context, reference), createdAt })
      : deleteAnnotation(transaction, 'bookmarks', reference),
  );
}

/** Creates or replaces the verse's note. */
export async function saveVerseNote(
  context: ServiceContext,
  reference: VerseReference,
  input: VerseNoteInput,
): Promise<void> {
  const { text } = parseInput(verseNoteSchema, input);
  const note = { ...createAnnotationKeys(context, reference), text, updatedAt: getTimestamp(context) };
  await commitChange(context, ['bible'], (transaction) => upsertVerseNote(transaction, note));
}

export function deleteVerseNote(context: ServiceContext, reference: VerseReference): Promise<void> {
  return commitChange(context, ['bible'], (transaction) =>
    deleteAnnotation(transaction, 'verseNotes', reference),
  );
}

export async function listBookmarks(context: ServiceContext, page: Page) {
  return attachVerseTexts(context, await selectBookmarks(context.database, page));
}

export async function listVerseNotes(context: ServiceContext, page: Page) {
  return attachVerseTexts(context, await selectVerseNotes(context.database, page));
}
