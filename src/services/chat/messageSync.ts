import type { Message, Thread } from '../../../domain/chat';
import { LIMITS } from '../../../domain/limits';
import type { ChatContext } from './chatContext';
import { eraseReceivedMessages, findGap, hasOlderMessages, mergeMessages } from './history';
import type { Outbox } from './outbox';

const MESSAGE_PAGE_SIZE = 30;

export interface MessageSync {
  addMessages(threadId: string, messages: Message[]): void;
  /** Adds the thread's last message, which exposes any that were missed as a gap. */
  applyThread(thread: Thread): void;
  fillGaps(threadId: string): Promise<void>;
  /** Loads older messages if the history is shorter than a page. */
  fillFirstPage(threadId: string): Promise<void>;
  loadOlderMessages(threadId: string): Promise<void>;
}

export function createMessageSync(
  { api, store, userId, signal }: ChatContext,
  outbox: Outbox,
): MessageSync {
  function getHistory(threadId: string): Message[] {
    return store.getState().histories[threadId] ?? [];
  }

  function setHistory(threadId: string, history: Message[]): void {
    if (history === getHistory(threadId)) return;
    store.setState(({ histories }) => ({ histories: { ...histories, [threadId]: history } }));
  }

  function addMessages(threadId: string, messages: Message[]): void {
    setHistory(threadId, mergeMessages(getHistory(threadId), messages));
    // A stored message of the user's has been delivered, even if its ack was lost.
    for (const { senderId, clientId } of messages) {
      if (senderId === userId) void outbox.removeMessage(clientId);
    }
  }

  async function fillGaps(threadId: string): Promise<void> {
    const gap = findGap(getHistory(threadId));
    if (!gap || signal.aborted) return;
    const query = { after: gap.after, limit: Math.min(gap.count, LIMITS.pageSize) };
    const { items } = await api.threads.listMessages(threadId, query);
    addMessages(threadId, items);
    if (items.length > 0) await fillGaps(threadId);
  }

  async function loadOlderMessages(threadId: string): Promise<void> {
    const history = getHistory(threadId);
    if (!hasOlderMessages(history) || signal.aborted) return;
    const query = { before: history[0]?.seq, limit: MESSAGE_PAGE_SIZE };
    addMessages(threadId, (await api.threads.listMessages(threadId, query)).items);
  }

  return {
    addMessages,
    fillGaps,
    loadOlderMessages,
    applyThread({ id, lastMessage, isReadOnly }) {
      addMessages(id, [lastMessage]);
      if (isReadOnly) setHistory(id, eraseReceivedMessages(getHistory(id), userId));
    },
    async fillFirstPage(threadId) {
      if (getHistory(threadId).length < MESSAGE_PAGE_SIZE) await loadOlderMessages(threadId);
    },
  };
}
