import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { ChatClient } from '../../services/chat/chatService';
import type { ChatState } from '../../services/chat/chatState';

export function useChatClient(): ChatClient {
  return useServices().chat.getClient();
}

export function useChatState<Slice>(selector: (state: ChatState) => Slice): Slice {
  return useStore(useChatClient().store, selector);
}

export function useUnsentCount(): number {
  return useChatState((state) => state.outbox.length);
}
