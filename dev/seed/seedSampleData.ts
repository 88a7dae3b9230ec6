import { createRandom } from '../random';
import { DAY_MS } from '../../domain/dates';
import { LIMITS } from '../../domain/limits';
import type { Shop } from '../../domain/shops';
import type { Database } from '../../server/db/database';
import { listNotifications, markNotificationsRead } from '../../server/db/notifications';
import { markReviewReported } from '../../server/db/reviews';
import { refreshTrendingWindow } from '../../server/db/shopScores';
import { findOrCreateUser } from '../../server/db/users';
import type { Services } from '../../server/services/services';
import { TEST_LOGINS } from '../testLogins';
import { PENDING_SHOPS, TEST_LOGIN_SHOP, VERIFIED_SHOPS, type City } from './sampleShops';
import { CUSTOMER_NAMES } from './sampleText';
import { seedAccount, type SeedContext } from './seedContext';
import { seedDeliveredOrder, seedOrderHistory, seedReview } from './seedOrders';
import { seedShop } from './seedShops';
import { seedTestCustomer, seedWorkboard } from './seedTestLogins';

const RANDOM_SEED = 14_081_947;
const HISTORY_ORDER_COUNTS = [0, 2, 3, 4, 5, 6, 8, 12];
const TEST_SHOP_ORDER_COUNT = 34;

async function seedCity(context: SeedContext, city: City, customerIds: string[]): Promise<Shop[]> {
  const shops: Shop[] = [];
  for (const sample of VERIFIED_SHOPS[city]) {
    const shop = await seedShop(context, sample);
    await seedOrderHistory(
      context,
      shop,
      customerIds,
      context.random.pickItem(HISTORY_ORDER_COUNTS),
    );
    shops.push(shop);
  }
  return shops;
}

async function seedVerifierQueue(
  context: SeedContext,
  shops: Shop[],
  customerIds: string[],
): Promise<void> {
  const { db, random, getNow } = context;
  await seedAccount(context, 'verifier', TEST_LOGINS.verifier);
  for (const sample of PENDING_SHOPS) await seedShop(context, sample, { verification: 'pending' });
  const order = await seedDeliveredOrder(
    context,
    random.pickItem(customerIds),
    random.pickItem(shops),
    1,
  );
  const spam = 'Do not go here. Come to my cousin’s shop, everything is half price!';
  await markReviewReported(db, await seedReview(context, order, 1, spam), getNow());
}

async function markOldNotificationsRead(
  { db, getNow }: SeedContext,
  userId: string,
): Promise<void> {
  const { items } = await listNotifications(db, userId, { limit: LIMITS.pageSize });
  const cutoff = getNow().getTime() - DAY_MS;
  const ids = items.filter(({ createdAt }) => Date.parse(createdAt) < cutoff).map(({ id }) => id);
  await markNotificationsRead(db, userId, { ids }, getNow());
}

async function seedRecords(context: SeedContext): Promise<void> {
  const customerIds: string[] = [];
  for (const displayName of CUSTOMER_NAMES)
    customerIds.push(await seedAccount(context, 'customer', { displayName }));

  const testShop = await seedShop(context, TEST_LOGIN_SHOP, { owner: TEST_LOGINS.shop });
  await seedOrderHistory(context, testShop, customerIds, TEST_SHOP_ORDER_COUNT);
  const lahoreShops = await seedCity(context, 'Lahore', customerIds);
  await seedCity(context, 'Karachi', customerIds);
  await seedCity(context, 'Islamabad', customerIds);

  await seedVerifierQueue(context, lahoreShops, customerIds);
  await seedWorkboard(context, testShop, customerIds);
  const testCustomerId = await seedTestCustomer(context, testShop, lahoreShops);
  await markOldNotificationsRead(context, testShop.ownerId);
  await markOldNotificationsRead(context, testCustomerId);
  // Each backdated change left its shop's trending window in the past.
  await refreshTrendingWindow(context.db, context.getNow());
}

/** Fills the development database, unless it already has the test logins. */
export function seedSampleData(services: Services): Promise<void> {
  return services.db.runTransaction(async (tx) => {
    const { role } = await findOrCreateUser(
      tx,
      { email: TEST_LOGINS.shop.email },
      services.getNow(),
    );
    if (role) return;
    console.log('Adding sample shops, orders and chats.');
    // Every step joins this one transaction, so an interrupted run leaves nothing partial.
    const db: Database = { ...services.db, query: tx.query, runTransaction: (work) => work(tx) };
    await seedRecords({ ...services, db, random: createRandom(RANDOM_SEED) });
  });
}
