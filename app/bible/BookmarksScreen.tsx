import { PassageRow } from '@/components/bible/PassageRow';
import { VerseExcerpt } from '@/components/bible/ScriptureText';
import {
  EmptyState,
  IconButton,
  Screen,
  useActionRunner,
  useDoubleTapGuard,
  useShowToast,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import { type Bookmark, formatReference } from '@/domain/bible';
import { useBookmarks, useSetBookmark } from '@/hooks/bible';

export function BookmarksScreen() {
  const setBookmark = useSetBookmark();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const { isGuardActive, activateGuard } = useDoubleTapGuard();

  async function removeBookmark(bookmark: Bookmark) {
    activateGuard();
    await setBookmark(bookmark, false);
    showToast({ message: t('bible.bookmarks.removed'), undo: () => setBookmark(bookmark, true) });
  }

  return (
    <Screen title={t('bible.bookmarks.title')} isScrollable={false}>
      <VirtualList
        query={useBookmarks()}
        keyExtractor={(bookmark) => bookmark.id}
        renderItem={({ item }) => (
          <PassageRow
            reference={item}
            trailing={
              <IconButton
                variant="secondary"
                icon="trash-outline"
                label={t('bible.bookmarks.removeFor', { reference: formatReference(item) })}
                isDisabled={isGuardActive}
                onPress={() => runAction(() => removeBookmark(item))}
              />
            }
          >
            <VerseExcerpt text={item.verseText} numberOfLines={3} />
          </PassageRow>
        )}
        emptyState={
          <EmptyState
            icon="bookmark"
            title={t('bible.bookmarks.emptyTitle')}
            message={t('bible.bookmarks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
