import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Review } from '../../../domain/reviews';
import type { Shop, Stars } from '../../../domain/shops';
import { useReviewCards } from '../../hooks/reviews/useReviewCards';
import { useShopReviews } from '../../hooks/reviews/useShopReviews';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { RatingCard } from '../reviews/RatingCard';
import { StarFilter } from '../reviews/StarFilter';
import { ShopDetails } from './ShopDetails';
import { ShopSummary } from './ShopSummary';

interface ShopProfileListProps {
  shop: Shop;
  latestReview: Review | undefined;
  startsAtReviews: boolean;
  onRefresh: () => Promise<void>;
}

/** The shop's paged reviews, with the rest of its profile as their header. */
export function ShopProfileList({
  shop,
  latestReview,
  startsAtReviews,
  onRefresh,
}: ShopProfileListProps): ReactElement {
  const [stars, setStars] = useState<Stars>();
  const reviews = useShopReviews(shop.id, stars);
  const { renderReview, overlays } = useReviewCards();
  const listRef = useRef<FlashListRef<Review>>(null);
  const [filterHeight, setFilterHeight] = useState(0);
  const [minContentHeight, setMinContentHeight] = useState(0);
  const isRated = shop.ratingCount > 0;

  function scrollToReviews(): void {
    const list = listRef.current;
    list?.scrollToOffset({ offset: list.getFirstItemOffset() - filterHeight, animated: true });
  }

  // The excerpt of `latestReview` is the last part of the header to change its height.
  const isHeaderComplete = filterHeight > 0 && latestReview !== undefined;
  const handleHeaderComplete = useEffectEvent(() => {
    if (startsAtReviews) scrollToReviews();
  });
  useEffect(() => {
    if (isHeaderComplete) handleHeaderComplete();
  }, [isHeaderComplete]);

  function selectStars(value: Stars | undefined): void {
    const list = listRef.current;
    // A shorter list would otherwise clamp the scroll offset and move the filter.
    if (list) setMinContentHeight(list.getAbsoluteLastScrollOffset() + list.getWindowSize().height);
    setStars(value);
  }

  async function refreshProfile(): Promise<void> {
    await Promise.all([onRefresh(), reviews.refresh()]);
  }

  const header = (
    <>
      <ShopSummary shop={shop} />
      {isRated && <RatingCard shop={shop} latestReview={latestReview} onPress={scrollToReviews} />}
      <ShopDetails shop={shop} />
      {isRated && (
        <View onLayout={(event) => setFilterHeight(event.nativeEvent.layout.height)}>
          <StarFilter shop={shop} value={stars} onChange={selectStars} />
        </View>
      )}
    </>
  );
  const empty = stars ? (
    <EmptyState
      icon="star-outline"
      title={`No ${stars}-star reviews`}
      action={{ label: 'Show all reviews', onPress: () => selectStars(undefined) }}
    />
  ) : (
    <EmptyState
      icon="star-outline"
      title="No reviews yet"
      hint="Customers can review this shop once their order is delivered."
    />
  );

  return (
    <>
      <PagedList
        ref={listRef}
        list={{ ...reviews, refresh: refreshProfile }}
        header={header}
        empty={empty}
        contentContainerStyle={{ minHeight: minContentHeight }}
        renderItem={renderReview}
      />
      {overlays}
    </>
  );
}
