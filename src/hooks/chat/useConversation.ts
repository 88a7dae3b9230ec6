import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  buildMessageRows,
  type MessageRow,
  type UnreadRange,
} from '../../components/chat/messageRows';
import type { ChatState } from '../../services/chat/chatState';
import { hasOlderMessages } from '../../services/chat/history';
import { useIsScreenVisible } from '../useIsScreenVisible';
import type { PagedItems } from '../usePagedList';
import { useResource } from '../useResource';
import { useChatClient, useChatState } from './useChat';
import { useLoadMore } from './useLoadMore';

function selectUnreadRange({ threads, userId }: ChatState, threadId: string): UnreadRange {
  const thread = threads[threadId];
  return { afterSeq: thread?.readSeq[userId] ?? 0, count: thread?.unread[userId] ?? 0 };
}

/** One thread's messages, newest first. They count as read while the screen is visible. */
export function useConversation(threadId: string): PagedItems<MessageRow> {
  const chat = useChatClient();
  const isVisible = useIsScreenVisible();
  const [unreadRange] = useState(() => selectUnreadRange(chat.store.getState(), threadId));
  const queuedMessages = useChatState(
    useShallow(({ outbox }) => outbox.filter((message) => message.threadId === threadId)),
  );
  const { userId, thread, history, uploadFailures } = useChatState(
    useShallow((state) => ({
      userId: state.userId,
      thread: state.threads[threadId],
      history: state.histories[threadId],
      uploadFailures: state.uploadFailures,
    })),
  );

  useEffect(() => {
    if (isVisible && thread) chat.markThreadRead(thread.id);
  }, [chat, isVisible, thread]);

  const items = useMemo(
    () =>
      buildMessageRows({
        userId,
        thread,
        history,
        queuedMessages,
        uploadFailures,
        unreadRange,
      }).reverse(),
    [userId, thread, history, queuedMessages, uploadFailures, unreadRange],
  );

  return {
    ...useResource(['threads', 'detail', threadId], () =>
      chat.syncThread(threadId).then(() => null),
    ),
    ...useLoadMore(hasOlderMessages(history ?? []), () => chat.loadOlderMessages(threadId)),
    items,
  };
}
