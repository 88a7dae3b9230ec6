import type { Order } from '../../../domain/orders';
import { formatRupees, STATUS_LABELS } from '../../../domain/orderText';
import type { NotificationContent } from '../../db/notifications';
import type { NewHistoryEntry } from '../../db/orderHistory';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function describeDueDate({ dueDate }: Order): string {
  return dueDate ? `Due ${dateFormat.format(new Date(dueDate))}.` : '';
}

function getActorName(order: Order, userId: string | null): string {
  if (userId === null) return 'Turpai';
  return userId === order.customerId ? order.customerName : order.shopName;
}

function describeStatus(order: Order, actorName: string): string {
  // A no-break space keeps "Rs" on the same line as the amount.
  const price = formatRupees(order.quotePkr ?? 0).replace(' ', '\u00a0');
  switch (order.status) {
    case 'requested':
      return `${actorName} is asking for a quote.`;
    case 'quoted':
      return `${actorName} quoted ${price}. ${describeDueDate(order)}`.trim();
    case 'accepted':
      return `${actorName} accepted your quote of ${price}.`;
    case 'ready':
      return `${actorName} has your order ready for ${order.delivery}.`;
    case 'delivered':
      return `${actorName} marked your order as delivered.`;
    case 'cancelled':
    case 'declined':
      return `${actorName} ${order.status} the order.`;
    default:
      return `${actorName} moved your order to ${STATUS_LABELS[order.status]}.`;
  }
}

/** `order` is the state after the change that `entry` records. */
export function describeOrderChange(order: Order, entry: NewHistoryEntry): NotificationContent {
  const actorName = getActorName(order, entry.byUserId);
  const appendNote = (text: string): string => (entry.note ? `${text} “${entry.note}”` : text);
  switch (entry.kind) {
    case 'status':
      return {
        kind: order.status === 'requested' ? 'order_booked' : 'order_status',
        title: `Order #${order.number}: ${STATUS_LABELS[order.status]}`,
        body: appendNote(describeStatus(order, actorName)),
      };
    case 'due_date':
      return {
        kind: 'order_due_date',
        title: `Order #${order.number}: New due date`,
        body: appendNote(`${actorName} changed the date. ${describeDueDate(order)}`),
      };
    case 'measurements':
      return {
        kind: 'order_measurements',
        title: `Order #${order.number}: Measurements added`,
        body: `${actorName} shared their measurements.`,
      };
  }
}
