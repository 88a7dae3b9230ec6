import type { Thread } from '../../../domain/chat';
import { useAction, type Action } from '../useAction';
import { useCurrentUser } from '../useCurrentUser';
import { useChatClient } from './useChat';

interface ThreadBlock {
  isBlockedByUser: boolean;
  setBlocked: Action<boolean>;
}

export function useThreadBlock(thread: Thread): ThreadBlock {
  const chat = useChatClient();
  return {
    isBlockedByUser: thread.blockedBy.includes(useCurrentUser().id),
    setBlocked: useAction((isBlocked: boolean) => chat.setBlocked(thread.id, isBlocked)),
  };
}
