import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import {
  createWeeklyHours,
  weeklyHoursSchema,
  type DayHours,
  type WeeklyHours,
} from '../../../domain/hours';
import { getCurrentBookedUntil, shopProfileSchema } from '../../../domain/shops';
import { getSubmittedProfile, type ManagedShop } from '../../../domain/verification';
import { toDraftPhotos, uploadedPathsSchema } from '../../utils/draftPhoto';

export const DEFAULT_DAY_HOURS: DayHours = { open: '11:00', close: '21:00' };

export const shopFormSchema = shopProfileSchema.extend({
  photoUrls: uploadedPathsSchema,
  // Narrows the input type: a request may omit days, but the form holds all seven.
  hours: z.preprocess((hours: WeeklyHours) => hours, weeklyHoursSchema),
});
export type ShopFormValues = z.input<typeof shopFormSchema>;

export function getShopFormValues(shop: ManagedShop | null): DefaultValues<ShopFormValues> {
  const profile = shop && getSubmittedProfile(shop);
  return {
    name: profile?.name ?? '',
    type: profile?.type ?? 'tailor',
    categories: profile?.categories ?? [],
    description: profile?.description ?? '',
    photoUrls: toDraftPhotos(profile?.photoUrls ?? []),
    lat: profile?.lat,
    lng: profile?.lng,
    areaLabel: profile?.areaLabel ?? '',
    hours: profile?.hours ?? createWeeklyHours(DEFAULT_DAY_HOURS),
    displayPhone: profile?.displayPhone ?? '',
    bookedUntil: shop && getCurrentBookedUntil(shop, new Date()),
  };
}
