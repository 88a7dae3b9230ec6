import type { Review } from '../../../domain/reviews';
import type { Stars } from '../../../domain/shops';
import { useServices } from '../../context/ServicesContext';
import { usePagedList, type PagedItems } from '../usePagedList';

export function useShopReviews(shopId: string, stars?: Stars): PagedItems<Review> {
  const { api } = useServices();
  return usePagedList(['reviews', 'shop', shopId, stars], (cursor) =>
    api.reviews.listShopReviews(shopId, { stars, cursor }),
  );
}
