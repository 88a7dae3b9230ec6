import { z } from 'zod';
import { displayPhoneSchema } from './contacts';
import { getLocalDate, optionalDateSchema } from './dates';
import { weeklyHoursSchema, type WeeklyHours } from './hours';
import { LIMITS } from './limits';
import { createTextSchema, optionalStringSchema } from './text';
import { mediaUrlSchema } from './wire';

export const CATEGORIES = [
  'bridal_formal',
  'mens_suits_kurta_shalwar',
  'womens_dresses_lawn',
  'kids_uniforms',
  'alterations_repairs',
  'boutique_custom',
  'embroidery_designer',
] as const;
export type Category = (typeof CATEGORIES)[number];
export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');

export const SHOP_TYPES = ['tailor', 'boutique'] as const;
export type ShopType = (typeof SHOP_TYPES)[number];

export const VERIFICATIONS = ['pending', 'verified', 'rejected', 'revoked'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

/** What the list and the map draw. */
export interface ShopCard {
  id: string;
  name: string;
  type: ShopType;
  categories: Category[];
  areaLabel: string;
  lat: number;
  lng: number;
  hours: WeeklyHours;
  utcOffsetMinutes: number;
  verification: Verification;
  /** The cover photo. */
  photoUrl: string | null;
  bookedUntil: string | null;
  /** Rounded to one decimal; 0 while `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
  trendingScore: number;
  /** Orders delivered in the trending window. */
  recentDeliveryCount: number;
}

export type Stars = 1 | 2 | 3 | 4 | 5;

export interface Shop extends ShopCard {
  ownerId: string;
  description: string;
  photoUrls: string[];
  geohash: string;
  displayPhone: string | null;
  starCounts: Record<Stars, number>;
  /** From 0 to 1; null until the shop has delivered enough orders with a due date. */
  onTimeRate: number | null;
  updatedAt: string;
}

const PIN_MESSAGE = 'Set the shop’s pin on the map.';

function removeRepeats<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export const shopProfileSchema = z.object({
  name: createTextSchema('The shop name', { minLength: 2, maxLength: LIMITS.shopNameLength }),
  type: z.enum(SHOP_TYPES, 'Choose tailor or boutique.'),
  categories: z
    .array(categorySchema, 'Choose at least one speciality.')
    .min(1)
    .overwrite(removeRepeats),
  description: createTextSchema('The description', {
    maxLength: LIMITS.shopDescriptionLength,
  }).default(''),
  photoUrls: z
    .array(mediaUrlSchema)
    .max(LIMITS.shopPhotoCount, `A shop can have at most ${LIMITS.shopPhotoCount} photos.`)
    .overwrite(removeRepeats)
    .default([]),
  lat: z.number(PIN_MESSAGE).min(-90).max(90),
  lng: z.number(PIN_MESSAGE).min(-180).max(180),
  areaLabel: createTextSchema('The area', { minLength: 1, maxLength: LIMITS.areaLabelLength }),
  hours: weeklyHoursSchema,
  displayPhone: optionalStringSchema.pipe(displayPhoneSchema.nullable()),
  bookedUntil: optionalDateSchema,
});
export type ShopProfile = z.output<typeof shopProfileSchema>;

type ShopAvailability = Pick<ShopCard, 'bookedUntil' | 'utcOffsetMinutes'>;

/** False until the `bookedUntil` date has passed at the shop. Booking is allowed either way. */
export function isTakingOrders(shop: ShopAvailability, now: Date): boolean {
  return shop.bookedUntil === null || shop.bookedUntil < getLocalDate(now, shop.utcOffsetMinutes);
}

/** The `bookedUntil` date, or null once it has passed. */
export function getCurrentBookedUntil(shop: ShopAvailability, now: Date): string | null {
  return isTakingOrders(shop, now) ? null : shop.bookedUntil;
}
