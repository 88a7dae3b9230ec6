import type { ReactElement } from 'react';
import type { Shop } from '../../../domain/shops';
import { FORMER_SHOP_NAME } from '../../../domain/users';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { ShopActionBar } from '../../components/shop/ShopActionBar';
import { ShopProfileList } from '../../components/shop/ShopProfileList';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useShopReviews } from '../../hooks/reviews/useShopReviews';
import { useShop } from '../../hooks/shop/useShop';
import type { StackScreenProps } from '../../navigation/routes';

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={250} radius="lg" />
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" />
      <Skeleton height={64} radius="md" />
      <Skeleton height={160} radius="md" />
    </SkeletonGroup>
  );
}

export function ShopProfileScreen({ route }: StackScreenProps<'ShopProfile'>): ReactElement {
  const { shopId, section } = route.params;
  const resource = useShop(shopId);
  // Requested here, so that the reviews load in parallel with the shop.
  const [latestReview] = useShopReviews(shopId).items;

  function renderProfile(shop: Shop): ReactElement {
    if (shop.verification === 'revoked' && shop.name === FORMER_SHOP_NAME) {
      return (
        <EmptyState
          icon="storefront-outline"
          title="This shop has left Turpai"
          hint="Your past orders with it are still in Orders."
        />
      );
    }
    return (
      <>
        <ShopProfileList
          shop={shop}
          latestReview={latestReview}
          startsAtReviews={section === 'reviews'}
          onRefresh={resource.refresh}
        />
        <ShopActionBar shop={shop} />
      </>
    );
  }

  return (
    <Screen>
      <DetailHeader title={resource.data?.name ?? 'Shop'} />
      <OfflineBanner />
      <ResourceView resource={resource} skeleton={<ProfileSkeleton />}>
        {renderProfile}
      </ResourceView>
    </Screen>
  );
}
