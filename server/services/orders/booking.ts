import { hash } from 'node:crypto';
import { DAY_MS, getLocalDate } from '../../../domain/dates';
import { getPastDateError } from '../../../domain/dueDates';
import type { Booking, Order } from '../../../domain/orders';
import { REFUSAL_CODES } from '../../../domain/wire';
import type { Queryable } from '../../db/database';
import { getProfile } from '../../db/measurementProfiles';
import { claimUploads } from '../../db/media';
import { countBookingsSince, findBooking, getOrder, insertOrder } from '../../db/orders';
import { lockShop } from '../../db/shops';
import { lockUser } from '../../db/users';
import { createFieldRefusal, createRateRefusal, Refusal } from '../../errors';
import type { Services } from '../services';
import { recordOrderEvent } from './orderEvents';

async function assertBookingRate(
  tx: Queryable,
  customerId: string,
  bookingsPerDay: number,
  now: Date,
): Promise<void> {
  const windowStart = new Date(now.getTime() - DAY_MS);
  const { count, oldestAt } = await countBookingsSince(tx, customerId, windowStart);
  if (count < bookingsPerDay) return;
  throw createRateRefusal(
    `The limit is ${bookingsPerDay} bookings a day. Please try again later.`,
    Date.parse(oldestAt) - windowStart.getTime(),
  );
}

async function assertShopAcceptsBooking(tx: Queryable, booking: Booking, now: Date): Promise<void> {
  // The lock keeps a revocation or the owner's deletion from racing with the booking.
  const shop = await lockShop(tx, booking.shopId, now);
  if (shop?.verification !== 'verified') {
    throw new Refusal(404, 'not_found', 'This shop is not taking bookings on Turpai.');
  }
  if (!shop.categories.includes(booking.category)) {
    throw createFieldRefusal('category', 'This shop does not offer that category.');
  }
  const dateError = getPastDateError(booking.wantedBy, getLocalDate(now, shop.utcOffsetMinutes));
  if (dateError) throw createFieldRefusal('wantedBy', dateError);
}

/** Idempotent: repeating a booking with the same `clientId` returns the first order. */
export function bookOrder(
  { db, rates, getNow }: Pick<Services, 'db' | 'rates' | 'getNow'>,
  customerId: string,
  booking: Booking,
): Promise<Order> {
  const bookingHash = hash('sha256', JSON.stringify(booking));
  return db.runTransaction(async (tx) => {
    await lockUser(tx, customerId);
    const now = getNow();

    const previous = await findBooking(tx, customerId, booking.clientId);
    if (previous?.bookingHash === bookingHash) return getOrder(tx, previous.orderId, now);
    if (previous) {
      const message = 'This request had already been sent, before your last changes.';
      throw new Refusal(409, REFUSAL_CODES.bookingConflict, message, { orderId: previous.orderId });
    }

    await assertBookingRate(tx, customerId, rates.bookingsPerDay, now);
    await assertShopAcceptsBooking(tx, booking, now);
    await claimUploads(tx, customerId, booking.referencePhotoUrls, now);
    const measurementSnapshot = booking.measurementProfileId
      ? await getProfile(tx, customerId, booking.measurementProfileId)
      : null;
    const deliveryNote = booking.delivery === 'delivery' ? booking.deliveryNote : null;

    const order = { ...booking, customerId, bookingHash, measurementSnapshot, deliveryNote };
    const orderId = await insertOrder(tx, order, now);
    return recordOrderEvent(tx, orderId, { kind: 'status', byUserId: customerId }, now);
  });
}
