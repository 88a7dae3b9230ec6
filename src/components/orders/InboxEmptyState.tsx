import type { ReactElement } from 'react';
import type { OrderFilter, OrderGroup, WorkboardFilter } from '../../../domain/orders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState } from '../EmptyState';
import { isTileFilter } from './workboard';

const EMPTY_TILE_TITLES: Record<WorkboardFilter, string> = {
  to_quote: 'Every request has an answer',
  overdue: 'Nothing is overdue',
  due_soon: 'Nothing is due soon',
  ready: 'Nothing is waiting to go out',
};

interface InboxEmptyStateProps {
  group: OrderGroup;
  filter: OrderFilter | undefined;
  isSearching: boolean;
  /** Also clears the filter. */
  onSelectGroup: (group: OrderGroup) => void;
}

export function InboxEmptyState({
  group,
  filter,
  isSearching,
  onSelectGroup,
}: InboxEmptyStateProps): ReactElement {
  const navigation = useAppNavigation();
  const { shopId } = useCurrentUser();

  if (filter) {
    const title =
      isTileFilter(filter) && !isSearching
        ? EMPTY_TILE_TITLES[filter]
        : 'No orders match this filter';
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={title}
        action={{ label: 'Clear the filter', onPress: () => onSelectGroup(group) }}
      />
    );
  }
  if (isSearching) {
    const otherGroup = group === 'active' ? 'past' : 'active';
    return (
      <EmptyState
        icon="search-outline"
        title={`No ${group} orders match`}
        hint="Type the whole order number, or part of a name."
        action={{ label: `Search ${otherGroup} orders`, onPress: () => onSelectGroup(otherGroup) }}
      />
    );
  }
  if (group === 'past') {
    return (
      <EmptyState
        icon="receipt-outline"
        title="No past orders"
        hint="Delivered, cancelled and declined orders are kept here."
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="No active orders"
      hint={
        shopId
          ? 'New requests arrive here as soon as customers book.'
          : 'Customers can book once your shop is set up and verified.'
      }
      action={{
        label: shopId ? 'See your shop' : 'Set up your shop',
        onPress: () => navigation.navigate('Tabs', { screen: 'ShopSetup' }),
      }}
    />
  );
}
