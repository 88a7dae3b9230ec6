import { parseThreadId } from '../../../domain/chat';
import type { Shop } from '../../../domain/shops';
import type { ChatParty } from '../../services/chat/chatState';
import { getOtherParty, UNNAMED_PARTY } from '../../utils/chatText';
import { useOrder } from '../orders/useOrder';
import { useShop } from '../shop/useShop';
import { useCurrentUser } from '../useCurrentUser';
import { useChatState } from './useChat';

interface ChatPartyDetails {
  party: ChatParty;
  /** The other party's profile, if it is a shop that the user can view. */
  shop: Shop | undefined;
}

/** Until a thread exists, the other party is named by the shop or the order that opened the chat. */
export function useChatParty(threadId: string, orderId = ''): ChatPartyDetails {
  const user = useCurrentUser();
  const isCustomer = user.role === 'customer';
  const thread = useChatState((state) => state.threads[threadId]);
  const queuedRecipient = useChatState(
    ({ outbox }) => outbox.find((message) => message.threadId === threadId)?.recipient,
  );
  const { data: threadShop } = useShop(parseThreadId(threadId).shopId);
  const { data: order } = useOrder(orderId, { enabled: orderId !== '' });
  const shop = isCustomer ? threadShop : undefined;

  function findParty(): ChatParty {
    if (thread) return getOtherParty(thread, user.id);
    if (shop) return { name: shop.name, photoUrl: shop.photoUrls[0] ?? null };
    if (!order) return queuedRecipient ?? UNNAMED_PARTY;
    return isCustomer
      ? { name: order.shopName, photoUrl: order.shopPhotoUrl }
      : { name: order.customerName, photoUrl: null };
  }

  return { party: findParty(), shop: thread?.isReadOnly ? undefined : shop };
}
