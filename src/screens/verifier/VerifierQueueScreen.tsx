import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { QueueCard } from '../../components/verifier/QueueCard';
import { useServices } from '../../context/ServicesContext';
import { usePagedList } from '../../hooks/usePagedList';
import { useSearchText } from '../../hooks/useSearchText';
import type { TabScreenProps } from '../../navigation/routes';

const STATUS_OPTIONS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'verified', label: 'Verified' },
] as const;

const EMPTY_STATES = {
  pending: {
    icon: 'checkmark-done-outline',
    title: 'Nothing is waiting',
    hint: 'New shops and profile changes appear here, oldest first.',
  },
  verified: {
    icon: 'storefront-outline',
    title: 'No verified shops yet',
    hint: 'Shops appear here once they are approved.',
  },
} as const;

export function VerifierQueueScreen({ navigation }: TabScreenProps<'VerifierQueue'>): ReactElement {
  const { api } = useServices();
  const [status, setStatus] = useState<'pending' | 'verified'>('pending');
  const { searchText, setSearchText, query } = useSearchText();
  const list = usePagedList(['verifier', 'shops', status, query], (cursor) =>
    api.verifier.listShops({ status, q: query, cursor }),
  );

  const empty = query ? (
    <EmptyState
      icon="search-outline"
      title="No shop matches"
      hint="Check the spelling, or look in the other list."
      action={{ label: 'Show all', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      {...EMPTY_STATES[status]}
      action={{ label: 'Check again', onPress: list.refresh }}
    />
  );

  return (
    <Screen>
      <TabHeader
        title="Shops"
        right={
          <SegmentedControl
            label="Status"
            compact
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
      >
        <SearchField
          placeholder="Shop name or area"
          value={searchText}
          onChangeText={setSearchText}
        />
      </TabHeader>
      <OfflineBanner />
      <PagedList
        list={list}
        empty={empty}
        skeleton={<SkeletonList photoSize={72} />}
        renderItem={(shop) => (
          <QueueCard
            shop={shop}
            onPress={() => navigation.navigate('VerifierShop', { shopId: shop.id })}
          />
        )}
      />
    </Screen>
  );
}
