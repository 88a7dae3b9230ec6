import type { Message, Thread } from '../../../domain/chat';
import type { ChatContext } from './chatContext';
import type { ChatState } from './chatState';
import { openStoredValue } from './chatStorage';
import { getUnreadCount, mergeThreads, sortThreads } from './threadState';

// These two bound the stored value to about half of the 2 MB that Android can read.
const MAX_THREAD_COUNT = 20;
const MAX_HISTORY_JSON_LENGTH = 15_000;
const WRITE_DELAY_MS = 250;

interface CachedChat {
  items: Thread[];
  unreadCount: number;
  histories: ChatState['histories'];
}

function selectRecentMessages(history: Message[]): Message[] {
  const recentMessages: Message[] = [];
  let jsonLength = 0;
  for (const message of [...history].reverse()) {
    jsonLength += JSON.stringify(message).length;
    if (jsonLength > MAX_HISTORY_JSON_LENGTH) break;
    recentMessages.unshift(message);
  }
  return recentMessages;
}

function selectCachedChat(state: ChatState): CachedChat {
  const items = sortThreads(state.threads).slice(0, MAX_THREAD_COUNT);
  const histories = Object.fromEntries(
    items.map(({ id }) => [id, selectRecentMessages(state.histories[id] ?? [])]),
  );
  return { items, histories, unreadCount: getUnreadCount(state) };
}

/** Restores the recent threads and messages, and from then on stores them as they change. */
export async function startOfflineCache(context: ChatContext): Promise<void> {
  const { store } = context;
  const storedChat = openStoredValue<CachedChat>(context, 'recent');
  let isWriteScheduled = false;

  const cached = await storedChat.read();
  if (cached) {
    store.setState((state) => ({
      ...mergeThreads(state, cached),
      histories: { ...cached.histories, ...state.histories },
    }));
  }

  store.subscribe((state, previous) => {
    const hasChanged = state.threads !== previous.threads || state.histories !== previous.histories;
    if (!hasChanged || isWriteScheduled) return;
    isWriteScheduled = true;
    setTimeout(() => {
      isWriteScheduled = false;
      void storedChat.write(selectCachedChat(store.getState()));
    }, WRITE_DELAY_MS);
  });
}
