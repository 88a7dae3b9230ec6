import type { Thread } from '../../../domain/chat';
import { LIMITS } from '../../../domain/limits';
import type { PageQuery } from '../../../domain/wire';
import { createEmitter } from '../../utils/emitter';
import type { ChatContext } from './chatContext';
import type { MessageSync } from './messageSync';
import {
  applyThreadEvent,
  mergeThreads,
  needsRecount,
  type ThreadEvent,
  type ThreadSnapshot,
} from './threadState';

const THREAD_PAGE_SIZE = 20;

interface ThreadSync {
  handleEvent(event: ThreadEvent): void;
  refreshThreads(): Promise<void>;
  loadMoreThreads(): Promise<void>;
  refreshThread(threadId: string): Promise<void>;
  markThreadRead(threadId: string): void;
}

/** Keeps the threads current from live events, and calls `requestSync` when those do not suffice. */
export function createThreadSync(
  { api, socket, store, userId, signal }: ChatContext,
  messages: MessageSync,
  requestSync: () => void,
): ThreadSync {
  const liveEvents = createEmitter<ThreadEvent>();

  function saveThread(thread: Thread): void {
    store.setState(({ threads }) => ({ threads: { ...threads, [thread.id]: thread } }));
  }

  function applyEvent(event: ThreadEvent): void {
    const { threadId } = event.type === 'message' ? event.message : event;
    const thread = store.getState().threads[threadId];
    if (thread) saveThread(applyThreadEvent(thread, event));
    if (!thread || needsRecount(thread, event, userId)) requestSync();
  }

  function sendRead(thread: Thread, seq: number): Thread {
    if (seq <= (thread.readSeq[userId] ?? 0)) return thread;
    const event = { type: 'read', threadId: thread.id, seq } as const;
    socket.send(event);
    return applyThreadEvent(thread, { ...event, userId });
  }

  /** Repeats a read that the server lacks, such as one made offline. */
  function restoreLocalRead(thread: Thread): Thread {
    return sendRead(thread, store.getState().threads[thread.id]?.readSeq[userId] ?? 0);
  }

  /** The response can be older than events that overtook it, so those are applied again. */
  async function loadSnapshot(request: () => Promise<ThreadSnapshot>): Promise<void> {
    const concurrentEvents: ThreadEvent[] = [];
    const unsubscribe = liveEvents.subscribe((event) => concurrentEvents.push(event));
    try {
      const snapshot = await request();
      if (signal.aborted) return;
      const items = snapshot.items.map(restoreLocalRead);
      // The total in `snapshot` predates the local reads, so they are merged after it.
      store.setState((state) => mergeThreads(mergeThreads(state, snapshot), { items }));
      items.forEach(messages.applyThread);
      concurrentEvents.forEach(applyEvent);
    } finally {
      unsubscribe();
    }
  }

  function loadPage(query: PageQuery): Promise<void> {
    return loadSnapshot(async () => {
      const page = await api.threads.listThreads(query);
      store.setState({ nextThreadCursor: page.nextCursor });
      return page;
    });
  }

  return {
    handleEvent(event) {
      if (event.type === 'message') messages.addMessages(event.message.threadId, [event.message]);
      liveEvents.emit(event);
      applyEvent(event);
    },
    refreshThreads() {
      const loadedCount = Object.keys(store.getState().threads).length;
      return loadPage({
        limit: Math.min(LIMITS.pageSize, Math.max(THREAD_PAGE_SIZE, loadedCount)),
      });
    },
    async loadMoreThreads() {
      const cursor = store.getState().nextThreadCursor;
      if (cursor !== null) await loadPage({ cursor, limit: THREAD_PAGE_SIZE });
    },
    refreshThread: (threadId) =>
      loadSnapshot(async () => {
        const thread = await api.threads.findThread(threadId);
        return { items: thread ? [thread] : [] };
      }),
    markThreadRead(threadId) {
      const thread = store.getState().threads[threadId];
      if (thread?.unread[userId]) saveThread(sendRead(thread, thread.lastMessage.seq));
    },
  };
}
