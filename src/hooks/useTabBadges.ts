import { getUnreadCount } from '../services/chat/threadState';
import { useChatState } from './useChat';
import { useNotificationSummary } from './useNotificationSummary';

export function useTabBadges(): { orders: number; chats: number } {
  return { orders: useNotificationSummary().unreadOrderCount, chats: useChatState(getUnreadCount) };
}
