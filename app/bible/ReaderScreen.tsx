import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ChapterView } from '@/components/bible/ChapterView';
import { ReaderControls } from '@/components/bible/ReaderControls';
import { IconButton, QueryView, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { type ChapterReference, formatReference } from '@/domain/bible';
import { useChapter } from '@/hooks/bible';

export function ReaderScreen({ route }: RouteProps<'BibleReader'>) {
  const navigation = useNavigation();
  const [{ verse, ...reference }, setPosition] = useState(route.params);

  function openChapter(nextReference: ChapterReference) {
    setPosition({ ...nextReference, verse: 1 });
    AccessibilityInfo.announceForAccessibility(formatReference(nextReference));
  }

  return (
    <Screen
      title={formatReference(reference)}
      isScrollable={false}
      headerActions={
        <IconButton
          variant="header"
          icon="grid-outline"
          label={t('bible.reader.allBooks')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
      footer={<ReaderControls reference={reference} onChapterChange={openChapter} />}
    >
      <QueryView query={useChapter(reference)}>
        {(chapter) => <ChapterView key={formatReference(chapter)} {...chapter} initialVerse={verse} />}
      </QueryView>
    </Screen>
  );
}
