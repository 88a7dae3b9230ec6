import type { Category } from './shops';

/** The stages of an order that runs to completion, in order. */
export const ORDER_STAGES = [
  'requested',
  'quoted',
  'accepted',
  'fabric_selection',
  'cutting',
  'stitching',
  'fitting',
  'ready',
  'delivered',
] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export const ORDER_STATUSES = [...ORDER_STAGES, 'cancelled', 'declined'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type OrderParty = 'customer' | 'shop';
export type OrderActor = OrderParty | 'operator';

export type OrderAction =
  'quote' | 'revise_quote' | 'decline' | 'accept' | 'cancel' | 'advance' | 'skip_fitting';

interface MovableOrder {
  status: OrderStatus;
  category: Category;
  isCustomerDeleted: boolean;
}

export interface OrderMove {
  action: OrderAction;
  actor: OrderActor;
  from: OrderStatus[];
  to: OrderStatus;
  onlyIf?: (order: MovableOrder) => boolean;
}

/** Both ends are inclusive. */
export function getStageRange(first: OrderStage, last: OrderStage): OrderStatus[] {
  return ORDER_STAGES.slice(ORDER_STAGES.indexOf(first), ORDER_STAGES.indexOf(last) + 1);
}

export const ACTIVE_STATUSES = getStageRange('requested', 'ready');

const ORDER_MOVES: OrderMove[] = [
  { action: 'quote', actor: 'shop', from: ['requested'], to: 'quoted' },
  { action: 'revise_quote', actor: 'shop', from: ['quoted'], to: 'quoted' },
  { action: 'decline', actor: 'shop', from: ['requested'], to: 'declined' },
  { action: 'accept', actor: 'customer', from: ['quoted'], to: 'accepted' },
  { action: 'cancel', actor: 'customer', from: ['requested', 'quoted'], to: 'cancelled' },
  { action: 'advance', actor: 'shop', from: ['accepted'], to: 'fabric_selection' },
  { action: 'advance', actor: 'shop', from: ['fabric_selection'], to: 'cutting' },
  { action: 'advance', actor: 'shop', from: ['cutting'], to: 'stitching' },
  { action: 'advance', actor: 'shop', from: ['stitching'], to: 'fitting' },
  { action: 'advance', actor: 'shop', from: ['fitting'], to: 'ready' },
  { action: 'advance', actor: 'shop', from: ['ready'], to: 'delivered' },
  {
    action: 'skip_fitting',
    actor: 'shop',
    from: ['stitching'],
    to: 'ready',
    onlyIf: (order) => order.category === 'alterations_repairs',
  },
  {
    action: 'cancel',
    actor: 'shop',
    from: getStageRange('accepted', 'ready'),
    to: 'cancelled',
    onlyIf: (order) => order.isCustomerDeleted,
  },
  { action: 'cancel', actor: 'operator', from: ACTIVE_STATUSES, to: 'cancelled' },
];

export function getAllowedMoves(order: MovableOrder, actor: OrderActor): OrderMove[] {
  return ORDER_MOVES.filter(
    (move) =>
      move.actor === actor && move.from.includes(order.status) && (move.onlyIf?.(order) ?? true),
  );
}

export function findMove(
  order: MovableOrder,
  actor: OrderActor,
  target: OrderStatus,
): OrderMove | undefined {
  return getAllowedMoves(order, actor).find((move) => move.to === target);
}

export function canMoveDueDate(order: { status: OrderStatus }, actor: OrderActor): boolean {
  return actor === 'shop' && getStageRange('accepted', 'ready').includes(order.status);
}

export function canAddMeasurements(
  order: { status: OrderStatus; measurementSnapshot: object | null },
  actor: OrderActor,
): boolean {
  return (
    actor === 'customer' &&
    order.measurementSnapshot === null &&
    getStageRange('requested', 'fabric_selection').includes(order.status)
  );
}

export function canViewMeasurements(order: { status: OrderStatus }, party: OrderParty): boolean {
  return party === 'customer' || (order.status !== 'cancelled' && order.status !== 'declined');
}
