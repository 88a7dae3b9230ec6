import { getDueState, type DueState } from '../../../domain/dueDates';
import { findMove, type OrderParty, type OrderStatus } from '../../../domain/orderMoves';
import type { DeliveryMethod, Order, OrderSummary } from '../../../domain/orders';
import { formatRupees } from '../../../domain/orderText';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { forceLeftToRight } from '../../utils/textDirection';
import type { Tone } from '../../utils/theme';
import { getShopToday } from './shopDates';

/** Beyond this many days, the date reads better than a countdown. */
const MAX_COUNTDOWN_DAYS = 7;

const URGENCY_TONES: Record<DueState['urgency'], Tone> = {
  overdue: 'critical',
  due_soon: 'caution',
  on_schedule: 'brand',
};

export const DELIVERY_LABELS: Record<DeliveryMethod, string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
};

export function formatQuote(quotePkr: number | null): string {
  return quotePkr === null ? 'No quote' : formatRupees(quotePkr);
}

function formatDueDate(dueDate: string, daysLeft: number): string {
  if (daysLeft < 0) return `${formatCount(-daysLeft, 'day')} overdue`;
  if (daysLeft === 0) return 'Due today';
  if (daysLeft === 1) return 'Due tomorrow';
  return daysLeft <= MAX_COUNTDOWN_DAYS ? `Due in ${daysLeft} days` : `Due ${formatDate(dueDate)}`;
}

export function describeDueState(
  order: OrderSummary,
): { label: string; tone: Tone; isUrgent: boolean } | null {
  const dueState = getDueState(order, getShopToday(order));
  if (!dueState || !order.dueDate) return null;
  return {
    label: formatDueDate(order.dueDate, dueState.daysLeft),
    tone: URGENCY_TONES[dueState.urgency],
    isUrgent: dueState.urgency !== 'on_schedule',
  };
}

function describeCancellation(order: Order, viewerId: string, otherParty: string): string {
  const byUserId = order.history.at(-1)?.byUserId;
  if (byUserId === null) return 'Turpai cancelled this order.';
  return `${byUserId === viewerId ? 'You' : otherParty} cancelled this order.`;
}

function getCustomerDescriptions(order: Order): Record<OrderStatus, string> {
  const shop = order.shopName;
  const canSkipFitting = findMove(order, 'shop', 'ready') !== undefined;
  return {
    requested: `${shop} has your request. It’s their turn to send a price.`,
    quoted: `${shop} sent a quote. Your turn: accept it to start the work.`,
    accepted: `${shop} has your go-ahead, and will start with the fabric.`,
    fabric_selection:
      order.fabricSource === 'customer'
        ? 'Hand your fabric to the shop if you haven’t yet. Cutting is next.'
        : `${shop} is choosing the fabric with you. Cutting is next.`,
    cutting: `${shop} is cutting the fabric. Stitching is next.`,
    stitching: `${shop} is stitching your order.${canSkipFitting ? '' : ' Fitting is next.'}`,
    fitting: 'Time to try it on. Agree a visit with the shop in chat.',
    ready:
      order.delivery === 'pickup'
        ? 'Your turn: collect your order from the shop.'
        : `${shop} has finished your order and will deliver it.`,
    delivered: order.reviewId
      ? 'This order is complete. Thank you for your review.'
      : 'How did it turn out? Your review helps others choose.',
    cancelled: describeCancellation(order, order.customerId, shop),
    declined: `${shop} couldn’t take this order.`,
  };
}

function getShopDescriptions(order: Order): Record<OrderStatus, string> {
  const customer = order.customerName;
  return {
    requested: 'Your turn: send a price, or decline below.',
    quoted: `${customer} has your quote. It’s their turn to accept.`,
    accepted: `${customer} accepted your quote. Your turn: start with the fabric.`,
    fabric_selection: 'Advance when the fabric is in hand and cutting starts.',
    cutting: 'Advance when stitching starts.',
    stitching: 'Advance when it’s ready to try on.',
    fitting: 'Advance when the fit is right and the order is finished.',
    ready:
      order.delivery === 'pickup'
        ? `${customer} will collect it. Advance when you hand it over.`
        : 'Your turn: deliver the order, then advance.',
    delivered: 'This order is complete.',
    cancelled: describeCancellation(order, order.shopOwnerId, customer),
    declined: 'You declined this request.',
  };
}

/** What is happening and whose turn it is, as `party` reads it. */
export function describeStatus(order: Order, party: OrderParty): string {
  const descriptions =
    party === 'customer' ? getCustomerDescriptions(order) : getShopDescriptions(order);
  return forceLeftToRight(descriptions[order.status]);
}
