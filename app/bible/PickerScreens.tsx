import { StackActions, useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { NumberGrid } from '@/components/bible/PickerGrid';
import { Button, QueryView, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReference, getBook, getBookName } from '@/domain/bible';
import { useChapter } from '@/hooks/bible';

export function ChapterPickerScreen({ route }: RouteProps<'BibleChapters'>) {
  const navigation = useNavigation();
  const { book } = route.params;
  return (
    <Screen title={getBookName(book)}>
      <SectionTitle title={t('bible.picker.chooseChapter')} />
      <NumberGrid
        count={getBook(book).chapterCount}
        getAccessibilityLabel={(chapter) => t('bible.picker.chapter', { chapter })}
        onSelect={(chapter) => navigation.navigate('BibleVerses', { book, chapter })}
      />
    </Screen>
  );
}

export function VersePickerScreen({ route }: RouteProps<'BibleVerses'>) {
  const navigation = useNavigation();
  // The reader has its own verse bar, so Back from it skips this screen.
  const openReader = (verse: number) =>
    navigation.dispatch(StackActions.replace('BibleReader', { ...route.params, verse }));
  return (
    <Screen
      title={formatReference(route.params)}
      footer={<Button icon="book" label={t('bible.picker.readFromStart')} onPress={() => openReader(1)} />}
    >
      <SectionTitle title={t('bible.picker.chooseVerse')} />
      <QueryView query={useChapter(route.params)}>
        {({ verses }) => (
          <NumberGrid
            count={verses.length}
            getAccessibilityLabel={(verse) => t('bible.picker.verse', { verse })}
            onSelect={openReader}
          />
        )}
      </QueryView>
    </Screen>
  );
}
