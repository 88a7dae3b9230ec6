import { useState, type ComponentProps, type ReactNode } from 'react';
import {
  ACTIVE_STATUSES,
  canMoveDueDate,
  getAllowedMoves,
  type OrderMove,
  type OrderParty,
} from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { canReviewOrder } from '../../../domain/reviews';
import type { Button } from '../../components/Button';
import { DueDateSheet } from '../../components/orders/DueDateSheet';
import { MoveDialog } from '../../components/orders/MoveDialog';
import { MoveSheet } from '../../components/orders/MoveSheet';
import { ACTION_LABELS, isDestructiveMove } from '../../components/orders/moveText';
import { useAppNavigation } from '../useAppNavigation';
import { useIsOrderLocked } from './useIsOrderLocked';
import { useOrderChange } from './useOrderChange';

export type OrderButton = ComponentProps<typeof Button>;

interface OrderButtons {
  mainButton: OrderButton | undefined;
  otherButtons: OrderButton[];
  destructiveButton?: OrderButton;
  /** The open sheet or dialog. Render this anywhere in the screen. */
  prompt?: ReactNode;
}

function isOneTapMove({ action, to }: OrderMove): boolean {
  return action === 'accept' || (action === 'advance' && to !== 'delivered');
}

function useActiveOrderButtons(order: Order, party: OrderParty): OrderButtons {
  const isLocked = useIsOrderLocked(order);
  const change = useOrderChange(order.id);
  const [promptTarget, setPromptTarget] = useState<OrderMove | 'due_date' | null>(null);
  const disabled = isLocked || change.isPending;
  const pendingStatus =
    change.pendingInput && 'status' in change.pendingInput && change.pendingInput.status;
  const moves = getAllowedMoves(order, party);

  function createMoveButton(move: OrderMove): OrderButton {
    return {
      label: ACTION_LABELS[move.action],
      disabled,
      busy: pendingStatus === move.to,
      onPress: () =>
        isOneTapMove(move)
          ? change.run({ status: move.to, version: order.version })
          : setPromptTarget(move),
    };
  }

  function renderPrompt(): ReactNode {
    const promptProps = { order, onClose: () => setPromptTarget(null) };
    if (promptTarget === 'due_date')
      return canMoveDueDate(order, party) && <DueDateSheet {...promptProps} />;
    if (promptTarget === null || !moves.includes(promptTarget)) return null;
    return party === 'shop' ? (
      <MoveSheet move={promptTarget} {...promptProps} />
    ) : (
      <MoveDialog move={promptTarget} onConfirm={change.run} {...promptProps} />
    );
  }

  const [mainMove, ...otherMoves] = moves.filter((move) => !isDestructiveMove(move));
  const destructiveMove = moves.find(isDestructiveMove);
  const otherButtons: OrderButton[] = [];
  if (mainMove?.action === 'advance' && isOneTapMove(mainMove)) {
    otherButtons.push({
      label: 'Advance with note',
      disabled,
      onPress: () => setPromptTarget(mainMove),
    });
  }
  if (canMoveDueDate(order, party)) {
    otherButtons.push({
      label: 'Move due date',
      disabled,
      onPress: () => setPromptTarget('due_date'),
    });
  }
  otherButtons.push(...otherMoves.map(createMoveButton));

  return {
    mainButton: mainMove && createMoveButton(mainMove),
    otherButtons,
    destructiveButton: destructiveMove && createMoveButton(destructiveMove),
    prompt: renderPrompt(),
  };
}

function usePastOrderButtons(order: Order): OrderButtons {
  const { id, shopId, reviewId } = order;
  const navigation = useAppNavigation();
  const orderAgain: OrderButton = {
    label: 'Order again',
    icon: 'repeat',
    onPress: () => navigation.navigate('BookOrder', { shopId, fromOrderId: id }),
  };
  const review: OrderButton = {
    label: reviewId ? 'Edit review' : 'Review',
    icon: 'star-outline',
    onPress: () => navigation.navigate('WriteReview', { orderId: id }),
  };
  return canReviewOrder(order)
    ? { mainButton: review, otherButtons: [orderAgain] }
    : { mainButton: orderAgain, otherButtons: [] };
}

/** What `party` can do with `order`. Every status change comes from the domain's table of moves. */
export function useOrderButtons(order: Order, party: OrderParty): OrderButtons {
  const activeButtons = useActiveOrderButtons(order, party);
  const pastButtons = usePastOrderButtons(order);
  return party === 'customer' && !ACTIVE_STATUSES.includes(order.status)
    ? pastButtons
    : activeButtons;
}
