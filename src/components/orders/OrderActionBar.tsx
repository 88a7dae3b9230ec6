import type { ReactElement } from 'react';
import { createThreadId } from '../../../domain/chat';
import { getAllowedMoves, type OrderParty } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { formatRupees, STATUS_LABELS } from '../../../domain/orderText';
import type { OrderButton } from '../../hooks/orders/useOrderButtons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';

interface OrderActionBarProps {
  order: Order;
  party: OrderParty;
  mainButton: OrderButton | undefined;
}

/** Accept and Advance take one tap, so the bar says beforehand what that tap does. */
function describeOneTapMove(order: Order, party: OrderParty): string | undefined {
  const [move] = getAllowedMoves(order, party);
  if (move?.action === 'advance') return `Next stage: ${STATUS_LABELS[move.to]}`;
  if (move?.action === 'accept' && order.quotePkr)
    return `You pay ${formatRupees(order.quotePkr)} to the shop directly.`;
  return undefined;
}

export function OrderActionBar({ order, party, mainButton }: OrderActionBarProps): ReactElement {
  const navigation = useAppNavigation();
  const chatLabel = `Chat with the ${party === 'shop' ? 'customer' : 'shop'}`;

  function openChat(): void {
    navigation.navigate('Chat', {
      threadId: createThreadId(order.customerId, order.shopId),
      orderId: order.id,
    });
  }

  if (!mainButton) {
    return (
      <BottomBar>
        <Button label={chatLabel} icon="chatbubble-outline" onPress={openChat} />
      </BottomBar>
    );
  }
  return (
    <BottomBar
      note={describeOneTapMove(order, party)}
      secondary={
        <Button
          label="Chat"
          aria-label={chatLabel}
          icon="chatbubble-outline"
          variant="secondary"
          onPress={openChat}
        />
      }
    >
      <Button {...mainButton} />
    </BottomBar>
  );
}
