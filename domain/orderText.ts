import type { OrderStatus } from './orderMoves';

// The screens and the server's notifications share this wording.

export const STATUS_LABELS: Record<OrderStatus, string> = {
  requested: 'Requested',
  quoted: 'Quoted',
  accepted: 'Accepted',
  fabric_selection: 'Fabric selection',
  cutting: 'Cutting',
  stitching: 'Stitching',
  fitting: 'Fitting',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  declined: 'Declined',
};

export function formatRupees(amount: number): string {
  return `Rs ${amount.toLocaleString('en-US')}`;
}
