import { useNavigation } from '@react-navigation/native';

import { BookPicker } from '@/components/bible/BookPicker';
import { VerseExcerpt } from '@/components/bible/ScriptureText';
import {
  AppText,
  Banner,
  Button,
  Column,
  HeroCard,
  IconButton,
  QueryView,
  Row,
  Screen,
} from '@/components/ui';
import { t } from '@/constants/text';
import { formatReference, getBook, toVerseReference } from '@/domain/bible';
import { useReadingPosition } from '@/hooks/bible';
import { isDiskFullError } from '@/services/errors';

export function BibleScreen() {
  const navigation = useNavigation();
  const positionQuery = useReadingPosition();
  return (
    <Screen
      kind="tab"
      title={t('bible.title')}
      headerActions={
        <IconButton
          variant="header"
          icon="search"
          label={t('bible.search.title')}
          onPress={() => navigation.navigate('BibleSearch')}
        />
      }
    >
      {isDiskFullError(positionQuery.error) && <Banner tone="warning" message={t('bible.diskFull')} />}
      <QueryView query={positionQuery}>
        {(position) => (
          <>
            <HeroCard>
              <Column gap="none">
                <AppText variant="label" color="onHeaderSecondary">
                  {t('bible.translation')}
                </AppText>
                <AppText variant="title" color="onHeader">
                  {formatReference(position)}
                </AppText>
              </Column>
              <VerseExcerpt text={position.verseText} color="onHeader" numberOfLines={3} />
              <Button
                variant="gold"
                icon="book"
                label={t(position.hasStarted ? 'bible.position.continue' : 'bible.position.start')}
                onPress={() => navigation.navigate('BibleReader', toVerseReference(position))}
              />
            </HeroCard>
            <Row gap="sm">
              <Button
                variant="secondary"
                icon="bookmark"
                label={t('bible.bookmarks.title')}
                onPress={() => navigation.navigate('Bookmarks')}
                isFlexible
              />
              <Button
                variant="secondary"
                icon="document-text"
                label={t('bible.notes.title')}
                onPress={() => navigation.navigate('VerseNotes')}
                isFlexible
              />
            </Row>
            <BookPicker initialTestament={getBook(position.book).testament} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
