import { randomUUID } from 'node:crypto';
import { createWeeklyHours } from '../../domain/hours';
import { getStageRange } from '../../domain/orderMoves';
import { createApi } from '../../src/services/api/api';
import { createSessionService } from '../../src/services/session/sessionService';
import { createMemorySessionStorage } from './memoryStorage';

// These factories use only the app's API client, so `backend` is the real or the in-memory server.

export const SHOP_POSITION = { lat: 31.5102, lng: 74.3441 };

export function createClient(backend) {
  const session = createSessionService(createMemorySessionStorage());
  const network = { reportReachable() {}, async checkReachability() {} };
  return { session, api: createApi(backend.createHttp({ session, network })) };
}

/** A null `role` leaves the account before the role choice. */
export async function signUp(backend, role, displayName = 'Sana') {
  const { api, session } = createClient(backend);
  const email = `${randomUUID()}@example.com`;
  if (role === 'verifier') await backend.addVerifier(email);
  await api.auth.requestCode({ email });
  await session.startSession(
    await api.auth.verifyCode({ email, code: backend.getLatestCode(email) }),
  );
  if (role === 'customer' || role === 'shop') {
    await session.updateUser(await api.users.chooseRole({ role, displayName }));
  }
  return { api, session };
}

export async function createPendingShop(backend, profile = {}) {
  const owner = await signUp(backend, 'shop', 'Rafiq');
  const shop = await owner.api.myShop.saveProfile({
    ...SHOP_POSITION,
    name: 'Zardozi House',
    type: 'boutique',
    areaLabel: 'Liberty Market',
    categories: ['bridal_formal', 'embroidery_designer'],
    description: 'Gold thread work by hand.',
    hours: createWeeklyHours({ open: '11:00', close: '22:00' }),
    ...profile,
  });
  await owner.session.updateUser(await owner.api.users.getCurrentUser());
  return { ...owner, shop };
}

export async function createVerifiedShop(backend, profile = {}) {
  const owner = await createPendingShop(backend, profile);
  const { api } = await signUp(backend, 'verifier');
  const { id, version } = owner.shop;
  return { ...owner, shop: await api.verifier.decideShop(id, { decision: 'approve', version }) };
}

/** Books an order, and takes it through each stage up to `stage`. */
export async function createOrder({ customer, owner }, stage = 'requested', booking = {}) {
  let order = await customer.api.orders.bookOrder({
    clientId: randomUUID(),
    shopId: owner.shop.id,
    category: 'bridal_formal',
    description: 'Ivory gharara with gold work',
    fabricSource: 'shop',
    delivery: 'pickup',
    ...booking,
  });
  for (const status of getStageRange('quoted', stage)) {
    const { api } = status === 'accepted' ? customer : owner;
    order = await api.orders.changeStatus(order.id, {
      status,
      version: order.version,
      quotePkr: 14_500,
    });
  }
  return order;
}

export async function createReview(parties, stars, text = 'It fitted at the first try.') {
  const order = await createOrder(parties, 'delivered');
  return parties.customer.api.reviews.createReview({ orderId: order.id, stars, text });
}
