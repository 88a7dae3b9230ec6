import { getUnreadCount } from '../services/chat/threadState';
import { useChatState } from './chat/useChat';
import { useNotificationSummary } from './notifications/useNotificationSummary';

export function useTabBadges(): { orders: number; chats: number } {
  return { orders: useNotificationSummary().unreadOrderCount, chats: useChatState(getUnreadCount) };
}
