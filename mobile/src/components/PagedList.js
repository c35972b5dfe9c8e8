import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { RefreshControl, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { createStyles } from '../styles/createStyles';
import { Divider } from './Divider';
import { ErrorNotice } from './ErrorNotice';
import { ListCell } from './ListCell';
import { ListSkeleton } from './ListSkeleton';
import { QueryBoundary } from './QueryBoundary';
import { Spinner } from './Spinner';

const getItemId = item => item.id;

function PagingFooter({ query }) {
  const styles = useStyles();
  if (query.isFetchingNextPage) {
    return <Spinner style={styles.footer} />;
  }
  if (query.isFetchNextPageError) {
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} style={styles.footer} />;
  }
  return null;
}

/** Lists the pages of the infinite `query`. `items` overrides the pages' concatenated `items`. */
export function PagedList({
  query,
  items,
  keyExtractor = getItemId,
  skeleton = <ListSkeleton />,
  emptyState,
  header,
  gap = 0,
  hasDividers = false,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  // An offline refetch is paused until reconnection, which would leave the spinner showing.
  const refreshControlProps = useRefreshControlProps(() => isOnline && query.refetch());
  const pages = query.data?.pages;
  const listItems = useMemo(
    () => items ?? pages?.flatMap(page => page.items) ?? [],
    [items, pages]
  );
  const Separator = useCallback(
    () => (hasDividers ? <Divider /> : <View style={{ height: gap }} />),
    [gap, hasDividers]
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={listItems}
      keyExtractor={keyExtractor}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <>
          {header}
          {isOnline && query.isRefetchError && (
            <ErrorNotice error={query.error} onRetry={query.refetch} style={styles.refetchError} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // With the default, items that a refresh adds at the top stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, ...contentContainerStyle }}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  footer: { marginTop: spacing.lg },
  refetchError: { marginBottom: spacing.md },
}));
