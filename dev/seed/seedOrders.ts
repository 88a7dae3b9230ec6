import { addDays, DAY_MS, getLocalDate } from '../../domain/dates';
import { getStageRange, type OrderStage } from '../../domain/orderMoves';
import { bookingSchema, type BookingInput, type Order } from '../../domain/orders';
import type { Shop, Stars } from '../../domain/shops';
import { bookOrder } from '../../server/services/orders/booking';
import { moveOrder } from '../../server/services/orders/orderChanges';
import { createReview, saveReply } from '../../server/services/reviews/reviewChanges';
import { GARMENTS, REVIEW_TEXTS } from './sampleText';
import type { SeedContext } from './seedContext';

interface OrderSeed {
  customerId: string;
  shop: Shop;
  status: OrderStage;
  bookedDaysAgo: number;
  updatedDaysAgo: number;
  /** From today; negative for a date that has passed. */
  dueInDays: number;
  booking?: Partial<BookingInput>;
  fabricPhotoUrl?: string;
}

/** Runs the real order flow on a clock set in the past, with the moves evenly spaced. */
export async function seedOrder(context: SeedContext, seed: OrderSeed): Promise<Order> {
  const { db, random, getNow } = context;
  const { shop, bookedDaysAgo, updatedDaysAgo } = seed;
  const getPastTime = (daysAgo: number): Date => new Date(getNow().getTime() - daysAgo * DAY_MS);
  const dueDate = addDays(getLocalDate(getNow(), shop.utcOffsetMinutes), seed.dueInDays);
  const category = random.pickItem(shop.categories);
  const { descriptions, typicalPkr } = GARMENTS[category];
  const quotePkr = Math.round((typicalPkr * (0.7 + 0.6 * random.getFraction())) / 100) * 100;

  const booking = bookingSchema.parse({
    clientId: crypto.randomUUID(),
    shopId: shop.id,
    category,
    description: random.pickItem(descriptions),
    fabricSource: 'customer',
    delivery: random.pickItem(['pickup', 'pickup', 'delivery']),
    wantedBy: dueDate,
    ...seed.booking,
  });
  let order = await bookOrder(
    { ...context, getNow: () => getPastTime(bookedDaysAgo) },
    seed.customerId,
    booking,
  );

  const statuses = getStageRange('quoted', seed.status);
  const daysPerMove = (bookedDaysAgo - updatedDaysAgo) / statuses.length;
  for (const [index, status] of statuses.entries()) {
    const now = getPastTime(bookedDaysAgo - (index + 1) * daysPerMove);
    const actor = status === 'accepted' ? 'customer' : 'shop';
    const photoUrl = status === 'fabric_selection' ? seed.fabricPhotoUrl : undefined;
    const note = photoUrl && 'Received 4½ yards of your cloth.';
    order = await moveOrder(
      { tx: db, order, actor, now },
      { status, quotePkr, dueDate, note, photoUrl },
    );
  }
  return order;
}

export async function seedReview(
  { db, random }: SeedContext,
  order: Order,
  stars: Stars,
  text = random.pickItem(REVIEW_TEXTS[stars]),
): Promise<string> {
  const change = { tx: db, now: new Date(order.updatedAt) };
  const { id } = await createReview(
    { ...change, userId: order.customerId },
    { orderId: order.id, stars, text },
  );
  if (stars === 2 || stars === 3) {
    const reply = 'We are sorry. Bring it in any day and we will put it right for free.';
    await saveReply({ ...change, userId: order.shopOwnerId }, id, reply);
  }
  return id;
}

export function seedDeliveredOrder(
  context: SeedContext,
  customerId: string,
  shop: Shop,
  deliveredDaysAgo: number,
): Promise<Order> {
  const isLate = context.random.getFraction() < 0.08;
  return seedOrder(context, {
    customerId,
    shop,
    status: 'delivered',
    bookedDaysAgo: deliveredDaysAgo + 8,
    updatedDaysAgo: deliveredDaysAgo,
    dueInDays: -Math.floor(deliveredDaysAgo) - (isLate ? 4 : 0),
  });
}

/** Delivered and reviewed orders over the last two months. */
export async function seedOrderHistory(
  context: SeedContext,
  shop: Shop,
  customerIds: string[],
  orderCount: number,
): Promise<void> {
  const { random } = context;
  const meanStars = 4.3 + 0.8 * random.getFraction();
  for (let index = 0; index < orderCount; index++) {
    const order = await seedDeliveredOrder(
      context,
      random.pickItem(customerIds),
      shop,
      2 + 55 * random.getFraction(),
    );
    const stars = Math.min(5, Math.max(1, Math.round(meanStars + 0.7 * random.getNormal())));
    await seedReview(context, order, stars as Stars);
  }
}
