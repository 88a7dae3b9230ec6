import { useState, type ReactElement } from 'react';
import type { OrderMove } from '../../../domain/orderMoves';
import type { Order, StatusChangeInput } from '../../../domain/orders';
import { Dialog } from '../Dialog';
import { getMovePrompt } from './moveText';

interface MoveDialogProps {
  order: Order;
  move: OrderMove;
  onConfirm: (change: StatusChangeInput) => void;
  onClose: () => void;
}

/** Confirms a customer's move, which carries no note or photo. */
export function MoveDialog({ order, move, onConfirm, onClose }: MoveDialogProps): ReactElement {
  // The dialog hides the order, so a quote that arrives behind it has not been seen.
  const [seenVersion] = useState(order.version);
  const { title, message, submitLabel } = getMovePrompt(move);

  function confirmMove(): void {
    onClose();
    onConfirm({ status: move.to, version: seenVersion });
  }

  return (
    <Dialog
      visible
      destructive
      title={title}
      message={message}
      confirmLabel={submitLabel}
      cancelLabel="Keep order"
      onConfirm={confirmMove}
      onCancel={onClose}
    />
  );
}
