import { getLocalDate } from '../../../domain/dates';
import { getDefaultDueDate, getPastDateError } from '../../../domain/dueDates';
import {
  ACTIVE_STATUSES,
  canAddMeasurements,
  canMoveDueDate,
  findMove,
  type OrderActor,
  type OrderStatus,
} from '../../../domain/orderMoves';
import type { DueDateChange, Order, StatusChange } from '../../../domain/orders';
import { STATUS_LABELS } from '../../../domain/orderText';
import type { Queryable } from '../../db/database';
import { getProfile } from '../../db/measurementProfiles';
import { claimUploads, expireUploads } from '../../db/media';
import { erasePastOrderDetails, lockOrder, updateOrder } from '../../db/orders';
import { recordDelivery } from '../../db/shopScores';
import { assertCurrentVersion, createFieldRefusal, Refusal } from '../../errors';
import type { Services } from '../services';
import { purgeDeletedUserUploads } from '../uploads';
import { getOrderParty, redactOrder } from './orderAccess';
import { recordOrderEvent } from './orderEvents';

interface OrderChangeRequest {
  orderId: string;
  userId: string;
  /** The version that the user saw. */
  version: number;
}

interface OrderChangeContext {
  tx: Queryable;
  /** Locked by `tx`. */
  order: Order;
  actor: OrderActor;
  now: Date;
}

type Move = Pick<StatusChange, 'status'> & Partial<StatusChange>;

/** Applies a party's change under the order's lock, and returns the order as that party sees it. */
export async function runOrderChange(
  services: Services,
  { orderId, userId, version }: OrderChangeRequest,
  applyChange: (context: OrderChangeContext) => Promise<Order>,
): Promise<Order> {
  const { db, getNow } = services;
  const changed = await db.runTransaction(async (tx) => {
    const order = await lockOrder(tx, orderId, getNow());
    const actor = getOrderParty(order, userId);
    assertCurrentVersion('order', order.version, version);
    return applyChange({ tx, order, actor, now: getNow() });
  });
  if (changed.isCustomerDeleted) await purgeDeletedUserUploads(services, changed.customerId);
  return redactOrder(changed, userId);
}

function getActorUserId({ order, actor }: OrderChangeContext): string | null {
  return { customer: order.customerId, shop: order.shopOwnerId, operator: null }[actor];
}

function assertMoveAllowed({ order, actor }: OrderChangeContext, target: OrderStatus): void {
  if (findMove(order, actor, target)) return;
  const otherParty = actor === 'shop' ? 'customer' : 'shop';
  if (findMove(order, otherParty, target)) {
    throw new Refusal(403, 'wrong_role', `Only the ${otherParty} can do that.`);
  }
  const message = `An order can’t move from ${STATUS_LABELS[order.status]} to ${STATUS_LABELS[target]}.`;
  throw new Refusal(409, 'move_not_allowed', message);
}

function resolveDueDate(
  { order, now }: OrderChangeContext,
  requested?: string | null,
): string | null {
  const today = getLocalDate(now, order.utcOffsetMinutes);
  const dueDate = requested ?? getDefaultDueDate(order, today);
  const error = getPastDateError(dueDate, today);
  if (error) throw createFieldRefusal('dueDate', error);
  return dueDate;
}

export async function moveOrder(context: OrderChangeContext, move: Move): Promise<Order> {
  const { tx, order, actor, now } = context;
  assertMoveAllowed(context, move.status);

  const quote =
    move.status === 'quoted'
      ? { quotePkr: move.quotePkr ?? null, dueDate: resolveDueDate(context, move.dueDate) }
      : {};
  const note = actor === 'customer' ? null : move.note;
  const photoUrl = actor === 'shop' ? move.photoUrl : null;
  await claimUploads(tx, order.shopOwnerId, [photoUrl], now);

  await updateOrder(tx, { ...order, ...quote, status: move.status }, now);
  if (move.status === 'delivered') await recordDelivery(tx, order, now);
  if (order.isCustomerDeleted && !ACTIVE_STATUSES.includes(move.status)) {
    await erasePastOrderDetails(tx, order.customerId);
    await expireUploads(tx, order.customerId, now);
  }
  const byUserId = getActorUserId(context);
  return recordOrderEvent(
    tx,
    order.id,
    { kind: 'status', byUserId, note, photoUrl, ...quote },
    now,
  );
}

export async function moveDueDate(
  context: OrderChangeContext,
  change: Omit<DueDateChange, 'version'>,
): Promise<Order> {
  const { tx, order, actor, now } = context;
  if (!canMoveDueDate(order, actor)) {
    const message = 'The shop can move the due date between acceptance and delivery.';
    throw new Refusal(actor === 'shop' ? 409 : 403, 'change_not_allowed', message);
  }
  const dueDate = resolveDueDate(context, change.dueDate);
  await updateOrder(tx, { ...order, dueDate }, now);
  const byUserId = order.shopOwnerId;
  return recordOrderEvent(
    tx,
    order.id,
    { kind: 'due_date', byUserId, dueDate, note: change.note },
    now,
  );
}

export async function addMeasurements(
  { tx, order, actor, now }: OrderChangeContext,
  profileId: string,
): Promise<Order> {
  if (!canAddMeasurements(order, actor)) {
    const message = 'The customer can add measurements once, before Cutting.';
    throw new Refusal(actor === 'customer' ? 409 : 403, 'change_not_allowed', message);
  }
  const measurementSnapshot = await getProfile(tx, order.customerId, profileId);
  await updateOrder(tx, { ...order, measurementSnapshot }, now);
  return recordOrderEvent(tx, order.id, { kind: 'measurements', byUserId: order.customerId }, now);
}
