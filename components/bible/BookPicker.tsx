import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Choices, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { BOOKS, getBook, getBookName, type Testament, TESTAMENTS } from '@/domain/bible';

import { PickerGrid } from './PickerGrid';

const BOOK_CELL_WIDTH = 160;

export function BookPicker({ initialTestament }: { initialTestament: Testament }) {
  const navigation = useNavigation();
  const [testament, setTestament] = useState(initialTestament);
  const books = BOOKS.filter((book) => book.testament === testament);
  return (
    <>
      <SectionTitle title={t('bible.picker.books')} />
      <Choices
        label={t('bible.picker.testament')}
        options={TESTAMENTS.map((value) => ({ value, label: t(`bible.picker.testaments.${value}`) }))}
        value={testament}
        onChange={setTestament}
      />
      <PickerGrid
        options={books.map(({ book }) => ({ value: book, label: getBookName(book) }))}
        minCellWidth={BOOK_CELL_WIDTH}
        onSelect={(book) =>
          getBook(book).chapterCount === 1
            ? navigation.navigate('BibleVerses', { book, chapter: 1 })
            : navigation.navigate('BibleChapters', { book })
        }
      />
    </>
  );
}
