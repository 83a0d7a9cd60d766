import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import type { Search } from '@/hooks/use-search';
import { useTheme } from '@/hooks/use-theme';
import type { Page } from '@/services/paging';

import { FreshnessNotices } from './freshness-notices';
import { useBottomPadding } from './screen';
import { ErrorState, LoadingState, StateView } from './state-view';
import { Button, Column, type IconName, Row, SearchField } from './ui';

export type ListQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

export interface EmptyContent {
  icon?: IconName;
  title?: string;
  /** One line of guidance. */
  message: string;
  /** The create button, for users who may create. */
  actions?: ReactNode;
}

interface RecordListProps<Item> {
  query: ListQuery<Item>;
  /** Returns a Card or a RowGroup. Rows are recycled, so they keep no state of their own. */
  renderRow: (row: Item, index: number) => ReactElement;
  /** The default is the row's id. */
  getKey?: (row: Item) => string;
  /** Content that belongs to the screen even without rows, such as the record that the list is about. */
  header?: ReactNode;
  /** Segments or counters that narrow the list. An empty list hides them behind a button. */
  filters?: ReactNode;
  search?: Search;
  searchPlaceholder?: string;
  /** A scan or filter button beside the search field. */
  searchAccessory?: ReactNode;
  /** True while a filter narrows the list, so that an empty result reads "No matches". */
  isFiltered?: boolean;
  empty: EmptyContent;
}

/** A virtualised list with paging, search, pull to refresh and every state. */
export function RecordList<Item extends object>(props: RecordListProps<Item>) {
  const {
    query,
    renderRow,
    getKey = getId,
    header,
    filters,
    search,
    searchPlaceholder,
    searchAccessory,
    empty,
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl();
  const rows = query.data?.pages.flatMap((page) => page.data) ?? [];
  const isNarrowed = Boolean(search?.text || search?.query || props.isFiltered);
  const [areFiltersRequested, setAreFiltersRequested] = useState(false);
  const canNarrow = rows.length > 0 || isNarrowed || query.isPlaceholderData;
  const hidesFilters = Boolean(filters) && !canNarrow && !query.isPending && !areFiltersRequested;
  // The default filter can hide every record, for example when all are archived.
  const emptyActions = (
    <>
      {empty.actions}
      {hidesFilters && (
        <Button
          variant="text"
          icon="filter-variant"
          label={t('common.showFilters')}
          onPress={() => setAreFiltersRequested(true)}
        />
      )}
    </>
  );
  // A covered screen can measure its rows as 0 high. A list that empties then would draw no later row, so it remounts.
  const isCoveredAndEmpty = !useIsFocused() && rows.length === 0;

  return (
    <FlashList
      key={String(isCoveredAndEmpty)}
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View testID="record-row" style={styles.row}>
          {renderRow(item, index)}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {query.data && <FreshnessNotices query={query} />}
          {header}
          {!hidesFilters && filters}
          {search && canNarrow && (
            <Row>
              <SearchField search={search} placeholder={searchPlaceholder ?? t('common.search')} />
              {searchAccessory}
            </Row>
          )}
        </Column>
      }
      ListEmptyComponent={
        <ListPlaceholder query={query} isNarrowed={isNarrowed} empty={{ ...empty, actions: emptyActions }} />
      }
      ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : null}
    />
  );
}

/** Shows why a list has no rows. */
export function ListPlaceholder<Item>({
  query,
  isNarrowed,
  empty,
}: {
  query: ListQuery<Item>;
  isNarrowed: boolean;
  empty: EmptyContent;
}) {
  const { t } = useTranslation();
  if (query.isPending || query.isPlaceholderData) return <LoadingState />;
  if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (isNarrowed)
    return <StateView icon="magnify" title={t('states.noMatchesTitle')} message={t('states.noMatchesMessage')} />;
  return (
    <StateView icon={empty.icon ?? 'plus'} title={empty.title ?? t('states.emptyTitle')} message={empty.message}>
      {empty.actions}
    </StateView>
  );
}

function getId(row: object): string {
  if (!('id' in row)) throw new Error('RecordList needs getKey for rows without an id');
  return String(row.id);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: 10, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
