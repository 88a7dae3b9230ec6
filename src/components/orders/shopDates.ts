import type { z } from 'zod';
import { getLocalDate } from '../../../domain/dates';
import { getPastDateError } from '../../../domain/dueDates';

/** A shop, or an order, which carries its shop's offset. */
interface ShopClock {
  utcOffsetMinutes: number;
}

export function getShopToday({ utcOffsetMinutes }: ShopClock): string {
  return getLocalDate(new Date(), utcOffsetMinutes);
}

/** For `superRefine`: rejects a date that has passed at the shop. */
export function createPastDateCheck(
  shop: ShopClock,
): (date: string | null, context: z.RefinementCtx) => void {
  return (date, context) => {
    const message = getPastDateError(date, getShopToday(shop));
    if (message) context.addIssue({ code: 'custom', message });
  };
}
