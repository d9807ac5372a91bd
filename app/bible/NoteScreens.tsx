import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { NotePreview } from '@/components/bible/NotePreview';
import { PassageRow } from '@/components/bible/PassageRow';
import { VerseExcerpt } from '@/components/bible/ScriptureText';
import { VerseNoteForm } from '@/components/bible/VerseNoteForm';
import { EmptyState, IconButton, RecordScreen, Screen, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReference, toVerseReference } from '@/domain/bible';
import { useChapter, useVerseNotes } from '@/hooks/bible';

export function VerseNotesScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={t('bible.notes.title')} isScrollable={false}>
      <VirtualList
        query={useVerseNotes()}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => (
          <PassageRow
            reference={item}
            trailing={
              <IconButton
                variant="secondary"
                icon="create-outline"
                label={t('bible.notes.editFor', { reference: formatReference(item) })}
                onPress={() => navigation.navigate('VerseNote', toVerseReference(item))}
              />
            }
          >
            <VerseExcerpt text={item.verseText} color="secondaryText" numberOfLines={2} />
            <NotePreview text={item.text} />
          </PassageRow>
        )}
        emptyState={
          <EmptyState
            icon="document-text"
            title={t('bible.notes.emptyTitle')}
            message={t('bible.notes.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function VerseNoteScreen({ route: { params: reference } }: RouteProps<'VerseNote'>) {
  const { data: chapter, isError, refetch } = useChapter(reference);
  const data = chapter && (chapter.verses.at(reference.verse - 1) ?? null);
  return (
    <RecordScreen title={formatReference(reference)} query={{ data, isError, refetch }}>
      {(verse) => <VerseNoteForm verse={verse} />}
    </RecordScreen>
  );
}
