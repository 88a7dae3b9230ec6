import type { Message, Thread } from '../../../domain/chat';
import type { Unsubscribe } from '../../utils/emitter';
import { followSession } from '../session/followSession';
import type { SessionService } from '../session/sessionService';
import { DEFAULT_TIMING, type Timing } from '../socket/timing';
import { startChatClient } from './chatClient';
import type { ChatDependencies } from './chatContext';
import { createChatStore, type ChatStore, type MessageTarget } from './chatState';

/** One account's chat. */
export interface ChatClient {
  store: Omit<ChatStore, 'setState'>;
  /** Reports the other party's messages as they arrive live, and not those of a catch-up. */
  onIncomingMessage(
    listener: (incoming: { message: Message; thread: Thread }) => void,
  ): Unsubscribe;
  /** Queues the message. Resolves to false if it could not be stored, and so would not survive a restart. */
  sendText(target: MessageTarget, text: string): Promise<boolean>;
  /** As `sendText`. The file at `localUri` is deleted once the message leaves the queue. */
  sendPhoto(target: MessageTarget, localUri: string): Promise<boolean>;
  /** A failed upload keeps its position in the queue. A refused message moves to the end. */
  retryMessage(clientId: string): void;
  discardMessage(clientId: string): Promise<void>;
  setDraft(threadId: string, text: string): void;
  /** Reloads the thread list and any missed messages. Each reconnect does this by itself. */
  syncThreads(): Promise<void>;
  syncThread(threadId: string): Promise<void>;
  loadMoreThreads(): Promise<void>;
  loadOlderMessages(threadId: string): Promise<void>;
  markThreadRead(threadId: string): void;
  setBlocked(threadId: string, isBlocked: boolean): Promise<void>;
}

export interface ChatService {
  /** The signed-in account's client. Throws without a session. */
  getClient(): ChatClient;
}

interface ChatOptions extends ChatDependencies {
  session: SessionService;
  timing?: Timing;
}

export function createChatService({
  session,
  timing = DEFAULT_TIMING,
  ...dependencies
}: ChatOptions): ChatService {
  let client: ChatClient | null = null;

  followSession(session, ({ user }, signal) => {
    const store = createChatStore(user.id);
    client = startChatClient({ ...dependencies, userId: user.id, store, timing, signal });
    signal.addEventListener('abort', () => {
      client = null;
    });
  });

  return {
    getClient() {
      if (!client) throw new Error('ChatService.getClient was called without a session.');
      return client;
    },
  };
}
