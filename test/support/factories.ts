import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createWeeklyHours } from '../../domain/hours';
import { getStageRange } from '../../domain/orderMoves';
import { CATEGORIES } from '../../domain/shops';
import { createSession } from '../../server/db/sessions';
import { findOrCreateUser, updateUser } from '../../server/db/users';
import { createHttpClient, getBody } from './httpClient';

export const LAHORE = { lat: 31.558, lng: 74.35071 };

/** A new session for `user`: an HTTP client with `id`, `user` and `accessToken`. */
export async function signIn(server, user) {
  const accessToken = await createSession(server.db, user.id, server.clock.getNow());
  return { ...createHttpClient(server.url, accessToken), id: user.id, user, accessToken };
}

/** A signed-in account. A null `role` leaves it before the role choice. */
export async function createAccount(server, role, displayName = 'Sana') {
  const email = `${randomUUID()}@example.com`;
  const user = await findOrCreateUser(server.db, { email }, server.clock.getNow());
  return signIn(server, role ? await updateUser(server.db, { ...user, role, displayName }) : user);
}

export function createCustomer(server, displayName = 'Sana') {
  return createAccount(server, 'customer', displayName);
}

export function createVerifier(server) {
  return createAccount(server, 'verifier', 'Farah');
}

export function buildShopProfile(overrides = {}) {
  return {
    name: 'Neel Tailors',
    type: 'tailor',
    categories: [...CATEGORIES],
    description: 'Shalwar kameez and waistcoats.',
    photoUrls: [],
    ...LAHORE,
    areaLabel: 'Gulberg III',
    hours: createWeeklyHours({ open: '00:00', close: '00:00' }),
    ...overrides,
  };
}

/** A signed-in owner with `shop`. Sets `verification` directly, so that no notification exists. */
export async function createShopOwner(server, { verification = 'verified', ...profile } = {}) {
  const owner = await createAccount(server, 'shop', 'Rafiq');
  const { id } = await getBody(owner.put('/shops/mine', buildShopProfile(profile)));
  if (verification !== 'pending') {
    const sql = 'UPDATE shops SET verification = $2, submitted_at = NULL WHERE id = $1';
    await server.db.query(sql, [id, verification]);
  }
  const shop = await getBody(owner.get('/shops/mine'));
  return { ...owner, user: { ...owner.user, shopId: id }, shop };
}

/** Decides on the shop's current version, as a new verifier. */
export async function decideOnShop(server, shopId, decision, reason = 'The address is wrong.') {
  const verifier = await createVerifier(server);
  const { version } = await getBody(verifier.get(`/verifier/shops/${shopId}`));
  return getBody(verifier.post(`/verifier/shops/${shopId}`, { decision, version, reason }));
}

/** A customer and the owner of a verified shop. */
export async function createParties(server) {
  return { customer: await createCustomer(server), owner: await createShopOwner(server) };
}

export function buildBooking(shopId, overrides = {}) {
  return {
    clientId: randomUUID(),
    shopId,
    category: 'bridal_formal',
    description: 'Maroon silk kameez',
    fabricSource: 'customer',
    delivery: 'pickup',
    ...overrides,
  };
}

/** Takes `order` through every stage up to `targetStatus`, or cancels or declines it. */
export async function advanceOrder({ customer, owner }, order, targetStatus, quote = {}) {
  const isTermination = ['cancelled', 'declined'].includes(targetStatus);
  const statuses = isTermination
    ? [targetStatus]
    : getStageRange(order.status, targetStatus).slice(1);
  let current = order;
  for (const status of statuses) {
    const party = ['accepted', 'cancelled'].includes(status) ? customer : owner;
    const move = {
      status,
      version: current.version,
      ...(status === 'quoted' && { quotePkr: 2500, ...quote }),
    };
    current = await getBody(party.post(`/orders/${order.id}/status`, move));
  }
  return current;
}

/** Books an order and advances it to `status`. `quote` holds `quotePkr` and `dueDate`. */
export async function createOrder(parties, { status = 'requested', quote = {}, ...booking } = {}) {
  const order = await getBody(
    parties.customer.post('/orders', buildBooking(parties.owner.shop.id, booking)),
  );
  return advanceOrder(parties, order, status, quote);
}

export function createMeasurementProfile(customer, overrides = {}) {
  return getBody(
    customer.post('/measurements', {
      label: 'Me',
      unit: 'in',
      chest: 36,
      waist: 30.5,
      ...overrides,
    }),
  );
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#7a1f2b' } });
}

export function createUploadForm(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Returns the uploaded image's URL. */
export async function uploadImage(account) {
  const form = createUploadForm(await createImage().jpeg().toBuffer());
  return (await getBody(account.post('/media', form))).url;
}
