import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { bookingSchema, type Booking, type Order } from '../../../domain/orders';
import type { Category, Shop } from '../../../domain/shops';
import { toDraftPhotos, uploadedPathsSchema, type DraftPhoto } from '../../utils/draftPhoto';
import { createPastDateCheck } from '../orders/shopDates';

export interface BookingFormValues extends Omit<
  z.input<typeof bookingSchema>,
  'category' | 'referencePhotoUrls'
> {
  category: Category | null;
  referencePhotoUrls: DraftPhoto[];
}

export function createBookingFormSchema(shop: Shop): z.ZodType<Booking, BookingFormValues> {
  return bookingSchema.extend({
    category: z.custom<Category | null>().pipe(z.enum(shop.categories, 'Choose a category.')),
    referencePhotoUrls: uploadedPathsSchema,
    wantedBy: bookingSchema.shape.wantedBy.superRefine(createPastDateCheck(shop)),
  });
}

/** A new booking with its own `clientId`, filled in from `pastOrder` when ordering again. */
export function createBookingFormValues(shop: Shop, pastOrder?: Order): BookingFormValues {
  const onlyCategory = shop.categories.length === 1 ? shop.categories[0] : undefined;
  return {
    clientId: randomUUID(),
    shopId: shop.id,
    category: onlyCategory ?? pastOrder?.category ?? null,
    description: pastOrder?.description ?? '',
    referencePhotoUrls: toDraftPhotos(pastOrder?.referencePhotoUrls ?? []),
    measurementProfileId: pastOrder?.measurementSnapshot?.id ?? null,
    fabricSource: pastOrder?.fabricSource ?? 'customer',
    wantedBy: null,
    delivery: pastOrder?.delivery ?? 'pickup',
    deliveryNote: pastOrder?.deliveryNote ?? '',
  };
}
