import { createWeeklyHours } from '../../domain/hours';
import { findMove } from '../../domain/orderMoves';
import { FORMER_CUSTOMER_NAME, FORMER_SHOP_NAME, type Role } from '../../domain/users';
import type { ShopState } from '../../domain/verification';
import type { Queryable } from '../db/database';
import { deleteAllProfiles } from '../db/measurementProfiles';
import { expireUploads } from '../db/media';
import { eraseMessagesBySender } from '../db/messages';
import { deleteUserNotifications } from '../db/notifications';
import { countActiveOrders } from '../db/orderLists';
import { erasePastOrderDetails, getOrder, lockActiveOrderIds } from '../db/orders';
import { endUserSessions, type Session } from '../db/sessions';
import { lockOwnShop, saveShop } from '../db/shops';
import { anonymizeUser, lockUser } from '../db/users';
import { Refusal } from '../errors';
import { moveOrder } from './orders/orderChanges';
import type { Services } from './services';
import { purgeDeletedUserUploads } from './uploads';

const PLACEHOLDER_NAMES: Record<Role, string> = {
  customer: FORMER_CUSTOMER_NAME,
  shop: FORMER_SHOP_NAME,
  verifier: 'Former verifier',
};

const ERASED_SHOP: Omit<ShopState, 'type' | 'categories'> = {
  name: FORMER_SHOP_NAME,
  description: '',
  photoUrls: [],
  // Many tailors work from home, so the pin is personal data. This is the centre of Pakistan.
  lat: 30,
  lng: 70,
  areaLabel: '',
  hours: createWeeklyHours(null),
  displayPhone: null,
  bookedUntil: null,
  verification: 'revoked',
  rejectReason: null,
  pendingChange: null,
};

async function eraseOwnShop(tx: Queryable, owner: Session, now: Date): Promise<void> {
  const shop = await lockOwnShop(tx, owner.userId, now);
  if (!shop) return;
  const { active } = await countActiveOrders(tx, owner, now);
  if (active > 0) {
    const orders = active === 1 ? '1 active order' : `${active} active orders`;
    const message = `You have ${orders}. You can delete your account once every order is finished or cancelled.`;
    throw new Refusal(409, 'active_orders', message);
  }
  await saveShop(tx, owner.userId, { ...shop, ...ERASED_SHOP }, now);
}

async function cancelUnacceptedOrders(tx: Queryable, orderIds: string[], now: Date): Promise<void> {
  for (const orderId of orderIds) {
    const order = await getOrder(tx, orderId, now);
    if (findMove(order, 'customer', 'cancelled')) {
      await moveOrder({ tx, order, actor: 'customer', now }, { status: 'cancelled' });
    }
  }
}

export async function deleteAccount(services: Services, session: Session): Promise<void> {
  const { userId, role } = session;
  const now = services.getNow();
  await services.db.runTransaction(async (tx) => {
    await lockUser(tx, userId);
    const activeOrderIds = await lockActiveOrderIds(tx, userId);
    await eraseOwnShop(tx, session, now);
    await anonymizeUser(tx, userId, PLACEHOLDER_NAMES[role ?? 'customer'], now);
    await deleteUserNotifications(tx, userId);
    // After the two steps above, so that each shop is notified, and without the customer's name.
    await cancelUnacceptedOrders(tx, activeOrderIds, now);
    await erasePastOrderDetails(tx, userId);
    await deleteAllProfiles(tx, userId);
    await eraseMessagesBySender(tx, userId);
    await expireUploads(tx, userId, now);
    await endUserSessions(tx, userId);
  });
  await purgeDeletedUserUploads(services, userId);
}
