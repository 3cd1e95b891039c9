import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { Button } from '../buttons/Button';
import { FAB_CLEARANCE } from '../buttons/Fab';
import {
  hasRefreshError,
  QueryFallback,
  RefreshErrorNotice,
  type QueryStatus,
} from '../feedback/QueryState';
import { usePullToRefresh } from '../layouts/usePullToRefresh';
import { createListEntries, type ListEntry } from './listEntries';
import { GroupedRow } from './RowGroup';
import { SectionHeader } from './SectionHeader';

/** The result of `useQuery` or `useInfiniteQuery`. */
interface ListQuery extends QueryStatus {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface PagedListProps<TItem> {
  query: ListQuery;
  items: readonly TItem[];
  getKey(item: TItem): string;
  renderItem(item: TItem): ReactNode;
  /**
   * Consecutive items with the same key form one card under a section header. It is called for
   * every loaded item, so a long list needs one that is cheaper than the default, the title.
   */
  getSectionKey?(item: TItem): string;
  getSectionTitle?(firstItem: TItem): string;
  getSectionDetail?(firstItem: TItem): string | undefined;
  /** Gives each item its own card. */
  separateCards?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  offlineTitle?: string;
  /** Replaces `query.refetch` on a pull. */
  onRefresh?(): Promise<unknown>;
  /** From `usePagedQuery`. Called at the top of the list, and when it unmounts or its filters change. */
  dropLaterPages?(): void;
  hasFab?: boolean;
}

function NextPageStatus({ query }: { query: ListQuery }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} aria-label={t('common.states.loading')} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('common.actions.retry')}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}

/** A virtualized card list with every query state, pull to refresh and endless scroll. */
export function PagedList<TItem>({
  query,
  items,
  getKey,
  renderItem,
  getSectionTitle,
  getSectionKey = getSectionTitle,
  getSectionDetail,
  separateCards = false,
  header,
  footer,
  empty,
  offlineTitle,
  onRefresh = () => query.refetch(),
  dropLaterPages,
  hasFab,
}: PagedListProps<TItem>): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  useEffect(() => dropLaterPages, [dropLaterPages]);

  function renderEntry({ item: entry }: { item: ListEntry<TItem> }): ReactElement {
    if (entry.type === 'section') {
      return (
        <View style={styles.spaced}>
          <SectionHeader
            title={getSectionTitle?.(entry.firstItem) ?? ''}
            detail={getSectionDetail?.(entry.firstItem)}
          />
        </View>
      );
    }
    return (
      <View style={entry.isLast ? styles.spaced : separateCards && styles.separateCard}>
        <GroupedRow isFirst={separateCards || entry.isFirst} isLast={separateCards || entry.isLast}>
          {renderItem(entry.item)}
        </GroupedRow>
      </View>
    );
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  const showsRefreshError =
    (items.length > 0 || query.data !== undefined) &&
    hasRefreshError(query) &&
    !query.isFetchNextPageError;
  return (
    <FlashList
      data={createListEntries(items, getKey, getSectionKey)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      // With the default, a new record is inserted above the viewport and stays out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onStartReached={dropLaterPages}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        padding: spacing.gutter,
        paddingBottom: hasFab ? FAB_CLEARANCE : spacing.xs,
      }}
      ListHeaderComponent={
        <View style={[styles.stack, Boolean(header || showsRefreshError) && styles.spaced]}>
          {header}
          {showsRefreshError && <RefreshErrorNotice query={query} />}
        </View>
      }
      ListEmptyComponent={
        <>
          {query.data === undefined ? (
            <QueryFallback query={query} offlineTitle={offlineTitle} />
          ) : (
            empty
          )}
        </>
      }
      ListFooterComponent={
        <View style={styles.stack}>
          <NextPageStatus query={query} />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  spaced: { paddingBottom: spacing.gap },
  separateCard: { paddingBottom: spacing.sm },
});
