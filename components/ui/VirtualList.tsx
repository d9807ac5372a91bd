import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';
import type { PagedQueryState } from '@/hooks/core';

import { Column } from './Layout';
import { QueryView } from './QueryView';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQueryState<Item>;
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  emptyState: ReactElement;
  /** Scrolls a focused input in a row above the keyboard. */
  hasInputs?: boolean;
}

/** Leaves room for an error message under the input. */
const FOCUSED_INPUT_OFFSET = 48;

function InputScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_INPUT_OFFSET} {...props} />;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A list with loading, error and empty states, and paging. Put it in a `<Screen isScrollable={false}>`. */
export function VirtualList<Item>({
  query,
  header,
  emptyState,
  hasInputs,
  ...props
}: VirtualListProps<Item>) {
  return (
    <FlashList
      data={query.isError ? [] : query.data}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ItemSeparatorComponent={ItemSeparator}
      // Anchoring would scroll an item inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={hasInputs ? InputScrollView : undefined}
      // The keyboard of a search bar covers the last rows, because the window is not resized.
      keyboardDismissMode={hasInputs ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.sm },
});
