import { getLocalDate } from '../../../domain/dates';
import { getDueState } from '../../../domain/dueDates';
import { ACTIVE_STATUSES, findMove } from '../../../domain/orderMoves';
import { bookingSchema, statusChangeSchema } from '../../../domain/orders';
import { assertCurrentVersion, Refusal } from '../../../server/errors';
import { createPage, getRecord, insertRecord, type Records, type Routes } from './records';

function getUrgency(order) {
  return getDueState(order, getLocalDate(new Date(), order.utcOffsetMinutes))?.urgency;
}

function applyStatus(order, byUserId, { status, note = null, quotePkr = null, dueDate = null }) {
  const at = new Date().toISOString();
  order.history.push({
    kind: 'status',
    status,
    at,
    byUserId,
    note,
    quotePkr,
    dueDate,
    photoUrl: null,
  });
  const quote = status === 'quoted' ? { quotePkr, dueDate } : {};
  return Object.assign(order, quote, { status, version: order.version + 1, updatedAt: at });
}

export function createOrderRoutes({ orders, shops, profiles }: Records): Routes {
  function getUserOrders(user) {
    return orders.filter((order) => [order.customerId, order.shopOwnerId].includes(user.id));
  }

  function insertOrder(customer, { measurementProfileId, ...booking }) {
    const shop = getRecord(shops, booking.shopId);
    const order = insertRecord(orders, {
      ...booking,
      number: 1001 + orders.length,
      version: 0,
      customerId: customer.id,
      customerName: customer.displayName,
      isCustomerDeleted: false,
      shopOwnerId: shop.ownerId,
      shopName: shop.name,
      shopPhotoUrl: null,
      utcOffsetMinutes: shop.utcOffsetMinutes,
      measurementSnapshot: measurementProfileId && { ...getRecord(profiles, measurementProfileId) },
      quotePkr: null,
      dueDate: null,
      reviewId: null,
      history: [],
    });
    return applyStatus(order, customer.id, { status: 'requested' });
  }

  return {
    'POST /orders': ({ user, body }) => {
      const booking = bookingSchema.parse(body);
      const previous = getUserOrders(user).find(({ clientId }) => clientId === booking.clientId);
      return previous ?? insertOrder(user, booking);
    },
    'GET /orders': ({ user, query }) => {
      const isInGroup = ({ status }) =>
        !query.group || ACTIVE_STATUSES.includes(status) === (query.group === 'active');
      return createPage(getUserOrders(user).filter(isInGroup), query);
    },
    'GET /orders/counts': ({ user }) => {
      const countOrders = (isCounted) => getUserOrders(user).filter(isCounted).length;
      return {
        active: countOrders(({ status }) => ACTIVE_STATUSES.includes(status)),
        to_quote: countOrders(({ status }) => status === 'requested'),
        ready: countOrders(({ status }) => status === 'ready'),
        overdue: countOrders((order) => getUrgency(order) === 'overdue'),
        due_soon: countOrders((order) => getUrgency(order) === 'due_soon'),
      };
    },
    'GET /orders/:id': ({ user, id }) => getRecord(getUserOrders(user), id),
    'POST /orders/:id/status': ({ user, id, body }) => {
      const change = statusChangeSchema.parse(body);
      const order = getRecord(getUserOrders(user), id);
      assertCurrentVersion('order', order.version, change.version);
      if (!findMove(order, user.role, change.status)) {
        throw new Refusal(409, 'move_not_allowed', 'The order can’t move to that stage.');
      }
      return applyStatus(order, user.id, change);
    },
  };
}
