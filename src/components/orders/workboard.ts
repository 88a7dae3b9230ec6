import { ACTIVE_STATUSES, ORDER_STATUSES } from '../../../domain/orderMoves';
import {
  WORKBOARD_FILTERS,
  type OrderFilter,
  type OrderGroup,
  type OrderSummary,
  type WorkboardFilter,
} from '../../../domain/orders';

export function isTileFilter(filter: OrderFilter): filter is WorkboardFilter {
  return WORKBOARD_FILTERS.some((tile) => tile === filter);
}

/** Reads the route parameter, which a link can set to any text. */
export function parseFilter(parameter: string | undefined): OrderFilter | undefined {
  if (parameter === 'requested') return 'to_quote';
  return [...WORKBOARD_FILTERS, ...ORDER_STATUSES].find((filter) => filter === parameter);
}

export function getFilterGroup(filter: OrderFilter): OrderGroup {
  return isTileFilter(filter) || ACTIVE_STATUSES.includes(filter) ? 'active' : 'past';
}

function getSectionTitle({ status, dueDate }: OrderSummary): string {
  if (status === 'requested') return 'Needs a quote';
  return dueDate ? 'In progress, by due date' : 'No due date';
}

/** The title to show above `order` if it starts a section. The server sorts by section. */
export function getSectionHeading(
  order: OrderSummary,
  previous: OrderSummary | undefined,
): string | null {
  const title = getSectionTitle(order);
  return previous && getSectionTitle(previous) === title ? null : title;
}
