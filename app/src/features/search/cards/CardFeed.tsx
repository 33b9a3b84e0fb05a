import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { loadNextPage } from '../../../client/pages';
import { NextPageButton } from '../../../ui/NextPageButton';
import { QueryView } from '../../../ui/QueryView';
import { opacities, spacing } from '../../../ui/theme';
import { useIsOutdated } from '../use-is-outdated';
import { CardSkeleton } from './CardSkeleton';

/** The next page is requested this many screens before the end. */
const PREFETCH_SCREEN_COUNT = 2;

interface CardFeedProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Each change scrolls back to the top. */
  scrollResetKey?: string;
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** The paged list of cards that Browse and Saved share. */
export function CardFeed<Item>({
  query,
  scrollResetKey,
  getKey,
  renderItem,
  header,
  emptyState,
  isRefreshing,
  onRefresh,
  onScroll,
}: CardFeedProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isOutdated = useIsOutdated(query);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const skeleton = (
    <View style={styles.skeleton}>
      <CardSkeleton />
      <CardSkeleton />
    </View>
  );

  return (
    <View aria-busy={isOutdated} style={[styles.container, isOutdated && styles.outdated]}>
      <QueryView query={query} skeleton={skeleton}>
        {(items) => (
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={getKey}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListEmptyComponent={query.isPlaceholderData ? CardSkeleton : emptyState}
            ListFooterComponent={
              query.isFetchingNextPage ? CardSkeleton : <NextPageButton query={query} />
            }
            onEndReached={() => void loadNextPage(query)}
            onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            onScroll={onScroll}
            // The default would leave the listings that a refresh adds above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={() => Keyboard.dismiss()}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  outdated: { opacity: opacities.disabled },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
