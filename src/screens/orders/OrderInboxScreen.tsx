import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { OrderGroup, OrderSummary } from '../../../domain/orders';
import { STATUS_LABELS } from '../../../domain/orderText';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { InboxEmptyState } from '../../components/orders/InboxEmptyState';
import { OrderRow } from '../../components/orders/OrderRow';
import { OrdersHeader } from '../../components/orders/OrdersHeader';
import {
  getFilterGroup,
  getSectionHeading,
  isTileFilter,
  parseFilter,
} from '../../components/orders/workboard';
import { WorkboardTiles } from '../../components/orders/WorkboardTiles';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { useOrderList } from '../../hooks/orders/useOrderList';
import { useSearchText } from '../../hooks/useSearchText';
import type { TabScreenProps } from '../../navigation/routes';

export function OrderInboxScreen({
  route,
  navigation,
}: TabScreenProps<'OrderInbox'>): ReactElement {
  const [selectedGroup, setSelectedGroup] = useState<OrderGroup>('active');
  const { searchText, setSearchText, query } = useSearchText();
  const filter = parseFilter(route.params?.filter);
  const group = filter ? getFilterGroup(filter) : selectedGroup;
  const list = useOrderList({ group, filter, q: query });
  const listRef = useRef<FlashListRef<OrderSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [group, filter, query]);

  function selectGroup(nextGroup: OrderGroup): void {
    setSelectedGroup(nextGroup);
    navigation.setParams({ filter: undefined });
  }

  function renderFilters(): ReactNode {
    if (filter && !isTileFilter(filter)) {
      return (
        <Banner
          tone="brand"
          icon="funnel-outline"
          message={`Showing only: ${STATUS_LABELS[filter]}`}
          action={{ label: 'Show all', onPress: () => selectGroup(group) }}
        />
      );
    }
    if (group === 'past') return null;
    return (
      <WorkboardTiles
        counts={list.counts}
        filter={filter}
        onChange={(tile) => (tile ? navigation.setParams({ filter: tile }) : selectGroup(group))}
      />
    );
  }

  function renderOrder(order: OrderSummary, index: number): ReactElement {
    const heading = group === 'active' && getSectionHeading(order, list.items[index - 1]);
    return (
      <>
        {heading ? <SectionLabel>{heading}</SectionLabel> : null}
        <OrderRow order={order} party="shop" />
      </>
    );
  }

  return (
    <Screen>
      <OrdersHeader group={group} activeCount={list.counts?.active} onSelectGroup={selectGroup}>
        <SearchField
          placeholder="Order number or customer"
          value={searchText}
          onChangeText={setSearchText}
        />
      </OrdersHeader>
      <OfflineBanner />
      <PagedList
        ref={listRef}
        list={list}
        header={renderFilters()}
        renderItem={renderOrder}
        empty={
          <InboxEmptyState
            group={group}
            filter={filter}
            isSearching={query !== undefined}
            onSelectGroup={selectGroup}
          />
        }
      />
    </Screen>
  );
}
