import type { Message, Thread } from '../../../domain/chat';
import type { ServerEvent } from '../../../domain/socketEvents';
import { createReplayEmitter } from '../../utils/replayEmitter';
import { waitForDelay } from '../socket/timing';
import type { ChatContext } from './chatContext';
import type { ChatClient } from './chatService';
import { omitKey, type MessageContent, type MessageTarget } from './chatState';
import { createDrafts } from './drafts';
import { createMessageSync } from './messageSync';
import { startOfflineCache } from './offlineCache';
import { createOutbox } from './outbox';
import { createOutboxSender } from './outboxSender';
import { createSyncScheduler } from './syncScheduler';
import { sortThreads } from './threadState';
import { createThreadSync } from './threadSync';

/** This many recent threads prefetch a page of messages, so that they open offline. */
const PREFETCHED_THREAD_COUNT = 10;

/** Joins the modules of one account's chat. They run until `context.signal` aborts. */
export function startChatClient(context: ChatContext): ChatClient {
  const { api, socket, store, userId, signal, createId } = context;
  const incomingMessages = createReplayEmitter<{ message: Message; thread: Thread }>();
  const cacheRestored = startOfflineCache(context);
  const outbox = createOutbox(context);
  const requestSync = createSyncScheduler(context, syncThreads);
  const messages = createMessageSync(context, outbox);
  const threads = createThreadSync(context, messages, requestSync);
  const { flushOutbox } = createOutboxSender(context, outbox, (message) =>
    threads.handleEvent({ type: 'message', message }),
  );

  async function syncThreads(): Promise<void> {
    await cacheRestored;
    await threads.refreshThreads();
    for (const [index, { id }] of sortThreads(store.getState().threads).entries()) {
      await messages.fillGaps(id);
      if (index < PREFETCHED_THREAD_COUNT) await messages.fillFirstPage(id);
    }
  }

  async function syncThread(threadId: string): Promise<void> {
    await cacheRestored;
    await threads.refreshThread(threadId);
    await messages.fillGaps(threadId);
    await messages.fillFirstPage(threadId);
  }

  async function queueMessage(
    target: MessageTarget,
    content: MessageContent,
    clientId = createId(),
  ): Promise<boolean> {
    const queuedAt = new Date().toISOString();
    const isStored = await outbox.appendMessage({
      ...target,
      clientId,
      content,
      queuedAt,
      refusalReason: null,
    });
    flushOutbox();
    return isStored;
  }

  async function announceMessage(message: Message): Promise<void> {
    const { threadId } = message;
    if (!(threadId in store.getState().threads)) await syncThread(threadId).catch(requestSync);
    const thread = store.getState().threads[threadId];
    if (thread) incomingMessages.emit({ message, thread });
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'message' || event.type === 'read') threads.handleEvent(event);
    if (event.type === 'message' && event.message.senderId !== userId)
      void announceMessage(event.message);
    if (event.type === 'thread_changed') syncThread(event.threadId).catch(requestSync);
    // An error without a `clientId` refuses a read, which the next sync repeats.
    if (event.type === 'error' && !event.clientId && event.retryAfterMs) {
      void waitForDelay(event.retryAfterMs, signal).then(requestSync);
    }
  }

  function resumeWhenOpen(): void {
    if (!socket.isOpen()) return;
    store.setState({ uploadFailures: {} });
    flushOutbox();
    requestSync();
  }

  signal.addEventListener('abort', socket.onEvent(handleEvent));
  signal.addEventListener('abort', socket.onOpenChange(resumeWhenOpen));
  void outbox.restored.then(resumeWhenOpen);

  return {
    store,
    onIncomingMessage: incomingMessages.subscribe,
    sendText: (target, text) => queueMessage(target, { kind: 'text', text }),
    sendPhoto: (target, localUri) =>
      queueMessage(target, { kind: 'image', localUri, imageUrl: null }),
    retryMessage(clientId) {
      const message = outbox.findMessage(clientId);
      if (message?.refusalReason) return void queueMessage(message, message.content, clientId);
      store.setState((state) => ({ uploadFailures: omitKey(state.uploadFailures, clientId) }));
      flushOutbox();
    },
    discardMessage: (clientId) => outbox.removeMessage(clientId).then(flushOutbox),
    setDraft: createDrafts(context).setDraft,
    syncThreads,
    syncThread,
    loadMoreThreads: threads.loadMoreThreads,
    loadOlderMessages: messages.loadOlderMessages,
    markThreadRead: threads.markThreadRead,
    async setBlocked(threadId, isBlocked) {
      await api.threads.setBlocked(threadId, isBlocked);
      await threads.refreshThread(threadId);
    },
  };
}
