import type { OrderAction, OrderMove } from '../../../domain/orderMoves';
import { STATUS_LABELS } from '../../../domain/orderText';

interface MovePrompt {
  title: string;
  message: string;
  submitLabel: string;
}

export const ACTION_LABELS: Record<OrderAction, string> = {
  quote: 'Quote a price',
  revise_quote: 'Revise quote',
  decline: 'Decline',
  accept: 'Accept quote',
  cancel: 'Cancel order',
  advance: 'Advance stage',
  skip_fitting: 'Skip fitting',
};

export function isDestructiveMove({ action }: OrderMove): boolean {
  return action === 'cancel' || action === 'decline';
}

export function getMovePrompt({ action, to }: OrderMove): MovePrompt {
  switch (to) {
    case 'quoted':
      return {
        title: ACTION_LABELS[action],
        message: 'Work starts once the customer accepts.',
        submitLabel: 'Send quote',
      };
    case 'declined':
      return {
        title: 'Decline this request?',
        message: 'This can’t be undone. A note tells the customer why.',
        submitLabel: 'Decline request',
      };
    case 'cancelled':
      return {
        title: 'Cancel this order?',
        message: 'This can’t be undone.',
        submitLabel: 'Cancel order',
      };
    case 'delivered':
      return {
        title: 'Mark as delivered?',
        message: 'Do this once the customer has it. This closes the order.',
        submitLabel: 'Mark delivered',
      };
    default:
      return {
        title: ACTION_LABELS[action],
        message: 'The customer sees your note and photo on the timeline.',
        submitLabel: `Move to ${STATUS_LABELS[to]}`,
      };
  }
}
