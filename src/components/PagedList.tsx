import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { describeError } from '@/services/errors';
import { radii, spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { Divider } from './Divider';
import { ListCell } from './ListCell';
import { ListSkeleton } from './ListSkeleton';
import { QueryFallback } from './QueryFallback';
import { Section } from './Section';
import { useRefreshControl } from './useRefreshControl';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Returns a `ListRow`. Rows are recycled, so they must hold no state. */
  renderItem(item: Item): ReactElement;
  /** Adjacent items with the same label share one card under that label. */
  getSectionLabel?(item: Item): string;
  /** Scrolls with the rows and stays mounted in every state, so a search field keeps its focus. */
  header?: ReactNode;
  /** An `EmptyState`, shown when the query succeeded with no items. */
  empty: ReactNode;
  /** Replaces the query's refetch on pull to refresh. */
  onRefresh?(): unknown;
}

/** Fills a `Screen` or a `BottomSheet` that has `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  getSectionLabel,
  header,
  empty,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const label = getSectionLabel?.(item);
    const isInSection = (other: Item | undefined): boolean =>
      other !== undefined && getSectionLabel?.(other) === label;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && label ? (
          <View style={styles.sectionLabel}>
            <Section label={label} />
          </View>
        ) : null}
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {!isFirst && <Divider isInset />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Ends the header with a gap, unless `header` renders nothing. */}
          <View />
        </View>
      }
      ListEmptyComponent={<View>{query.data ? empty : <QueryFallback query={query} />}</View>}
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && <ListSkeleton rowCount={2} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Banner
              tone="danger"
              message={describeError(query.error)}
              action={{ label: t('common.retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      // Anchoring would keep a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { gap: spacing.md },
  sectionLabel: { paddingTop: spacing.xs },
  sectionEnd: { paddingBottom: spacing.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
