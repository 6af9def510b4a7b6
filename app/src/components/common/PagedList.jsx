import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { itemsOf } from '../../api';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { ErrorNotice } from './Notice';
import { Empty, Loading, Unloaded } from './States';

const idOf = item => item.id;

/** A virtualised list over an infinite `query`, or over plain `items`, with each of its states. */
const PagedList = ({
  query,
  items = query ? itemsOf(query) : [],
  renderItem,
  header,
  footer,
  empty,
  gap = spacing.md,
  onRefresh,
  ...props
}) => {
  const { t } = useTranslation();
  const pull = usePullToRefresh(() =>
    Promise.all([query?.refetch(), onRefresh?.()]),
  );
  const isLoaded = !query || query.data !== undefined;

  const loadMore = () => {
    if (
      query?.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    )
      query.fetchNextPage();
  };
  const retry = () =>
    query.isFetchNextPageError ? query.fetchNextPage() : query.refetch();

  const failure = isLoaded && query?.error && (
    <ErrorNotice
      error={query.error}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
  // A phone that has run out of data still looks connected, so say above the rows that they may be old.
  const reloadFailure = !query?.isFetchNextPageError && failure;

  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      // Rows far below the screen would fetch their photos on the user's data bundle.
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
      renderItem={row => (
        <View style={{ paddingBottom: gap }}>{renderItem(row)}</View>
      )}
      ListHeaderComponent={
        header || reloadFailure ? (
          <View style={styles.header}>
            {header}
            {reloadFailure}
          </View>
        ) : null
      }
      ListEmptyComponent={
        isLoaded ? empty && <Empty {...empty} /> : <Unloaded query={query} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query?.isFetchingNextPage && <Loading />}
          {query?.isFetchNextPageError && failure}
          {footer}
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.md },
  footer: { gap: spacing.md },
});

export default PagedList;
