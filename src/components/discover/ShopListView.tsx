import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFilterStore, useOriginStore } from '../../context/DiscoverContext';
import { useShopList, useTrendingShops } from '../../hooks/discover/useShopSearch';
import type { NearbyShop, SearchCriteria } from '../../services/search/searchCriteria';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { PagedList } from '../PagedList';
import { SkeletonList } from '../Skeleton';
import { PausedSearchCard } from './PausedSearchCard';
import { RankingSheet } from './RankingSheet';
import { ShopListHeader } from './ShopListHeader';
import { SHOP_PHOTO_SIZE, ShopResultCard } from './ShopResultCard';
import { StaleShopsBanner } from './StaleShopsBanner';

interface ShopListViewProps {
  criteria: SearchCriteria;
  empty: ReactNode;
}

export function ShopListView({ criteria, empty }: ShopListViewProps): ReactElement {
  const sort = useFilterStore((state) => state.filters.sort);
  const refreshOrigin = useOriginStore((state) => state.refreshOrigin);
  const list = useShopList(criteria, sort);
  const trending = useTrendingShops(criteria);
  const listRef = useRef<FlashListRef<NearbyShop>>(null);
  const [isExplaining, setIsExplaining] = useState(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  async function refreshAll(): Promise<void> {
    await Promise.all([refreshOrigin(), list.refresh(), trending.refresh()]);
  }

  const hasShops = list.items.length > 0;
  const isComplete = !list.isLoading && !list.error && !list.hasMore;
  const pausedCard = list.pausedPage && (
    <PausedSearchCard
      page={list.pausedPage}
      hasMatches={hasShops}
      isResuming={list.isLoadingMore}
      onResume={list.resumeSearch}
    />
  );
  const header = (hasShops || !isComplete) && (
    <ShopListHeader
      trendingShops={criteria.q ? [] : trending.shops}
      isUpdating={hasShops && list.isLoading}
      onExplainRanking={() => setIsExplaining(true)}
    />
  );
  const total = isComplete && (
    <AppText variant="caption" tone="inkFaint" align="center">
      {`${formatCount(list.items.length, 'shop')} within ${criteria.radiusKm} km`}
    </AppText>
  );

  return (
    <>
      <StaleShopsBanner
        fetchedAt={list.fetchedAt}
        hasFailed={list.error !== null && !list.hasLoadMoreFailed}
        onRetry={refreshAll}
      />
      <PagedList
        ref={listRef}
        list={{ ...list, refresh: refreshAll }}
        renderItem={(shop) => <ShopResultCard shop={shop} />}
        skeleton={<SkeletonList photoSize={SHOP_PHOTO_SIZE} />}
        header={header}
        empty={pausedCard ?? empty}
        footer={pausedCard ?? total}
      />
      <RankingSheet visible={isExplaining} onClose={() => setIsExplaining(false)} />
    </>
  );
}
