import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import type { PagedItems } from '../hooks/usePagedList';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { PullToRefresh } from './PullToRefresh';
import { SkeletonList } from './Skeleton';
import { Spinner } from './Spinner';

// By default FlashList anchors the first visible row, which hides rows added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'contentContainerStyle'> {
  list: PagedItems<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Follows the last loaded item. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

const createStyles = defineStyles(({ spacing }) => ({
  // The gutter is inside each row, so that card shadows are not clipped.
  row: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  end: { flexGrow: 1, paddingBottom: spacing.xs },
  // Gives the empty and error states the remaining height, in which they centre themselves.
  fill: { flexGrow: 1 },
}));

export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  skeleton = <SkeletonList />,
  header,
  footer,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();

  function renderEnd(): ReactNode {
    if (list.items.length === 0) {
      if (list.isLoading) return skeleton;
      return list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : empty;
    }
    if (list.isLoadingMore) {
      return <Spinner aria-label="Loading more" />;
    }
    if (list.hasLoadMoreFailed) {
      return (
        <Banner
          message="The rest didn’t load."
          action={{ label: 'Retry', onPress: list.loadMore }}
        />
      );
    }
    return footer;
  }

  return (
    <FlashList
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListFooterComponent={
        <View style={[styles.row, styles.end, { marginBottom: bottomInset }]}>{renderEnd()}</View>
      }
      ListFooterComponentStyle={styles.fill}
      contentContainerStyle={[styles.fill, contentContainerStyle]}
      onEndReached={list.hasLoadMoreFailed ? undefined : list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh refreshing={list.isRefreshing} onRefresh={list.refresh} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
