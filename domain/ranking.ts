import { DAY_MS } from './dates';
import { STAR_VALUES } from './reviews';
import type { Stars } from './shops';

export const TRENDING_WINDOW_DAYS = 30;
export const TRENDING_MIN_REVIEW_COUNT = 3;
export const TRENDING_SHOP_COUNT = 10;
/** A review adds its stars minus this value to the trending score. */
export const NEUTRAL_STARS = 3;
const POINTS_PER_DELIVERY = 0.5;

/** Top rated is a Bayesian average: every shop starts with these imaginary reviews. */
export const RATING_PRIOR = { reviewCount: 5, stars: 4 } as const;
const ON_TIME_MIN_ORDER_COUNT = 5;

/** The integer sums from which every score is derived. Only visible reviews count. */
export interface ShopTally {
  starCounts: Record<Stars, number>;
  /** The sum of (stars - NEUTRAL_STARS) over the trending window. */
  recentStarPoints: number;
  recentDeliveryCount: number;
  /** Delivered orders that had a due date when they were accepted. */
  dueOrderCount: number;
  /** Those of `dueOrderCount` that reached Ready by that date. */
  onTimeOrderCount: number;
}

interface ShopScores {
  ratingCount: number;
  /** Rounded half up to one decimal; 0 for an unrated shop. */
  ratingAvg: number;
  /** The Top rated sort key; 0 for an unrated shop, which therefore sorts last. */
  ratingScore: number;
  trendingScore: number;
  onTimeRate: number | null;
}

export function computeShopScores(tally: ShopTally): ShopScores {
  const { starCounts, dueOrderCount, onTimeOrderCount } = tally;
  const ratingCount = STAR_VALUES.reduce((sum, stars) => sum + starCounts[stars], 0);
  const starSum = STAR_VALUES.reduce((sum, stars) => sum + stars * starCounts[stars], 0);
  const priorStarSum = RATING_PRIOR.reviewCount * RATING_PRIOR.stars;
  const isRated = ratingCount > 0;
  return {
    ratingCount,
    // Scaling before the division keeps a half exact: 87 / 20 is stored as 4.3499….
    ratingAvg: isRated ? Math.round((starSum * 10) / ratingCount) / 10 : 0,
    ratingScore: isRated ? (starSum + priorStarSum) / (ratingCount + RATING_PRIOR.reviewCount) : 0,
    trendingScore: tally.recentStarPoints + POINTS_PER_DELIVERY * tally.recentDeliveryCount,
    onTimeRate: dueOrderCount >= ON_TIME_MIN_ORDER_COUNT ? onTimeOrderCount / dueOrderCount : null,
  };
}

/** Exclusive: an event at exactly this instant is outside the window. */
export function getTrendingWindowStart(now: Date): Date {
  return new Date(now.getTime() - TRENDING_WINDOW_DAYS * DAY_MS);
}
