import { countDaysBetween } from './dates';
import { getStageRange, type OrderStatus } from './orderMoves';

export const DUE_SOON_DAYS = 3;

/** A due date counts down until the order is Ready. */
export const DUE_STATUSES = getStageRange('quoted', 'fitting');

export interface DueState {
  urgency: 'overdue' | 'due_soon' | 'on_schedule';
  /** Negative once overdue. */
  daysLeft: number;
}

/** `today` is the shop's date. */
export function getDueState(
  order: { status: OrderStatus; dueDate: string | null },
  today: string,
): DueState | null {
  if (order.dueDate === null || !DUE_STATUSES.includes(order.status)) return null;
  const daysLeft = countDaysBetween(today, order.dueDate);
  if (daysLeft < 0) return { urgency: 'overdue', daysLeft };
  return { urgency: daysLeft <= DUE_SOON_DAYS ? 'due_soon' : 'on_schedule', daysLeft };
}

/** The due date of a quote that names none: the previous quote's, else wanted-by, unless past. */
export function getDefaultDueDate(
  order: { dueDate: string | null; wantedBy: string | null },
  today: string,
): string | null {
  return [order.dueDate, order.wantedBy].find((date) => date !== null && date >= today) ?? null;
}

export function getPastDateError(date: string | null, today: string): string | null {
  return date !== null && date < today ? 'That date has passed. Choose today or later.' : null;
}
