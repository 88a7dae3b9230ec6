import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildThreadRows, type ThreadRow } from '../../components/chat/threadRows';
import type { PagedItems } from '../usePagedList';
import { useResource } from '../useResource';
import { useChatClient, useChatState } from './useChat';
import { useLoadMore } from './useLoadMore';

export function useThreadList(): PagedItems<ThreadRow> {
  const chat = useChatClient();
  const state = useChatState(
    useShallow(({ userId, threads, outbox, uploadFailures }) => ({
      userId,
      threads,
      outbox,
      uploadFailures,
    })),
  );
  const hasMore = useChatState(({ nextThreadCursor }) => nextThreadCursor !== null);
  return {
    ...useResource(['threads', 'list'], () => chat.syncThreads().then(() => null)),
    ...useLoadMore(hasMore, chat.loadMoreThreads),
    items: useMemo(() => buildThreadRows(state), [state]),
  };
}
