import { TRENDING_WINDOW_DAYS } from '../../../domain/ranking';
import type { Shop } from '../../../domain/shops';
import { formatCount, formatRating } from '../../utils/formatNumber';
import type { Stat } from '../StatRow';

/** Shows 100% only for a shop that was never late. */
function formatOnTimeRate(onTimeRate: number): string {
  return `${onTimeRate === 1 ? 100 : Math.min(99, Math.round(onTimeRate * 100))}%`;
}

export function getDeliveryStats({
  onTimeRate,
  recentDeliveryCount,
}: Pick<Shop, 'onTimeRate' | 'recentDeliveryCount'>): Stat[] {
  const deliveries = {
    value: recentDeliveryCount.toLocaleString('en-US'),
    label: `${recentDeliveryCount === 1 ? 'order' : 'orders'}, ${TRENDING_WINDOW_DAYS} days`,
  };
  if (onTimeRate === null) return [deliveries];
  return [{ value: formatOnTimeRate(onTimeRate), label: 'ready on time' }, deliveries];
}

export function getRatingStat({ ratingAvg, ratingCount }: Shop): Stat {
  if (ratingCount === 0) return { value: 'New', label: 'not rated yet' };
  return {
    value: `${formatRating(ratingAvg)} stars`,
    label: formatCount(ratingCount, 'review'),
  };
}
