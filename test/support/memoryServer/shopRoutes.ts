import { encodeGeohash } from '../../../domain/geo';
import { ACTIVE_STATUSES } from '../../../domain/orderMoves';
import {
  computeShopScores,
  NEUTRAL_STARS,
  TRENDING_MIN_REVIEW_COUNT,
} from '../../../domain/ranking';
import { getShopSearchText, normalizeSearchText } from '../../../domain/searchText';
import { shopProfileSchema } from '../../../domain/shops';
import { shopSearchQuerySchema } from '../../../domain/shopSearch';
import {
  applyDecision,
  isAwaitingReview,
  shopDecisionSchema,
  submitProfile,
} from '../../../domain/verification';
import { PAKISTAN_UTC_OFFSET_MINUTES } from '../geography';
import { createPage, getRecord, insertRecord, type Records, type Routes } from './records';

export function createShopRoutes({ shops, orders, reviews }: Records): Routes {
  const getShopRecords = (table, id) => table.filter(({ shopId }) => shopId === id);

  /** Every record is younger than the test, and so inside the trending window. */
  function describeShop(shop) {
    const stars = getShopRecords(reviews, shop.id).map((review) => review.stars);
    const deliveries = getShopRecords(orders, shop.id).filter(
      ({ status }) => status === 'delivered',
    );
    const tally = {
      starCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...countValues(stars) },
      recentStarPoints: stars.reduce((sum, value) => sum + value - NEUTRAL_STARS, 0),
      recentDeliveryCount: deliveries.length,
      dueOrderCount: 0,
      onTimeOrderCount: 0,
    };
    return {
      ...shop,
      ...tally,
      ...computeShopScores(tally),
      geohash: encodeGeohash(shop),
      photoUrl: shop.photoUrls[0] ?? null,
      submittedAt: isAwaitingReview(shop) ? shop.updatedAt : null,
    };
  }

  function updateShop(shop, state) {
    return describeShop(Object.assign(shop, state, { version: shop.version + 1 }));
  }

  function searchShops({ cells, category, q = '', sort }) {
    const listed = shops
      .filter((shop) => shop.verification === 'verified')
      .filter((shop) => !category || shop.categories.includes(category))
      .filter((shop) => getShopSearchText(shop).includes(normalizeSearchText(q)))
      .map(describeShop);
    const byCell = cells.flatMap((cell) =>
      listed.filter(({ geohash }) => geohash.startsWith(cell)),
    );
    const found = [...new Set<(typeof listed)[number]>(byCell)];
    if (sort === 'rating') return found.sort((a, b) => b.ratingScore - a.ratingScore);
    if (sort !== 'trending') return found;
    return found
      .filter((shop) => shop.ratingCount >= TRENDING_MIN_REVIEW_COUNT && shop.trendingScore > 0)
      .sort((a, b) => b.trendingScore - a.trendingScore);
  }

  return {
    'GET /shops': ({ query }) => createPage(searchShops(shopSearchQuerySchema.parse(query)), query),
    'GET /shops/:id': ({ id }) => describeShop(getRecord(shops, id)),
    'GET /shops/mine': ({ user }) => describeShop(getRecord(shops, user.shopId)),
    'PUT /shops/mine': ({ user, body }) => {
      const profile = shopProfileSchema.parse(body);
      const newShop = {
        ownerId: user.id,
        version: 0,
        utcOffsetMinutes: PAKISTAN_UTC_OFFSET_MINUTES,
      };
      user.shopId ??= insertRecord(shops, newShop).id;
      const shop = getRecord(shops, user.shopId);
      return updateShop(shop, submitProfile(shop, profile));
    },
    'GET /shops/mine/dashboard': ({ user: { shopId } }) => {
      const statuses = getShopRecords(orders, shopId).map(({ status }) => status);
      return {
        ...describeShop(getRecord(shops, shopId)),
        ordersByStage: countValues(statuses.filter((status) => ACTIVE_STATUSES.includes(status))),
        latestReviews: getShopRecords(reviews, shopId).reverse(),
      };
    },
    'GET /verifier/shops': ({ query }) =>
      createPage(shops.filter(isAwaitingReview).map(describeShop), query),
    'GET /verifier/shops/:id': ({ id }) => describeShop(getRecord(shops, id)),
    'POST /verifier/shops/:id': ({ id, body }) => {
      const shop = getRecord(shops, id);
      return updateShop(shop, applyDecision(shop, shopDecisionSchema.parse(body)));
    },
  };
}

function countValues(values) {
  return values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});
}
