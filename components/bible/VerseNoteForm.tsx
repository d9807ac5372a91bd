import { StyleSheet } from 'react-native';

import { FormScreen, TextField, useEditorForm } from '@/components/form';
import { Card } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReference, verseNoteSchema } from '@/domain/bible';
import { useDeleteVerseNote, useSaveVerseNote } from '@/hooks/bible';
import type { ChapterVerse } from '@/services/bible';

import { VerseExcerpt } from './ScriptureText';

export function VerseNoteForm({ verse }: { verse: ChapterVerse }) {
  const saveVerseNote = useSaveVerseNote();
  const deleteVerseNote = useDeleteVerseNote();
  const editor = useEditorForm({
    schema: verseNoteSchema,
    defaultValues: { text: verse.noteText ?? '' },
    save: (input) => saveVerseNote(verse, input),
  });
  const reference = formatReference(verse);
  const deletion = {
    label: t('bible.notes.delete'),
    title: t('bible.notes.deleteTitle'),
    message: t('bible.notes.deleteMessage', { reference }),
    run: () => deleteVerseNote(verse),
  };
  return (
    <FormScreen title={reference} editor={editor} deletion={verse.noteText === null ? undefined : deletion}>
      <Card>
        <VerseExcerpt text={verse.text} selectable />
      </Card>
      <TextField
        control={editor.control}
        name="text"
        label={t('bible.notes.field')}
        multiline
        autoFocus={verse.noteText === null}
        style={styles.input}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 140 } });
