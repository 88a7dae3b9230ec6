import type { ChatContext } from './chatContext';
import type { QueuedMessage } from './chatState';
import { openStoredValue, type StoredValue } from './chatStorage';

export interface Outbox {
  /** Resolves once the stored messages are in the store. */
  restored: Promise<void>;
  /** Puts `message` last, moving it if it is queued already. Resolves to whether it was stored. */
  appendMessage(message: QueuedMessage): Promise<boolean>;
  updateMessage(clientId: string, change: Partial<QueuedMessage>): Promise<void>;
  /** Also deletes the message's local photo. */
  removeMessage(clientId: string): Promise<void>;
  findMessage(clientId: string): QueuedMessage | undefined;
}

/** The stored queue. Each message has its own key, as Android cannot read a value over 2 MB. */
export function createOutbox(context: ChatContext): Outbox {
  const { store, photos } = context;
  const index = openStoredValue<string[]>(context, 'outbox');
  const restored = restoreMessages();

  function openEntry(clientId: string): StoredValue<QueuedMessage> {
    return openStoredValue(context, `outbox/${clientId}`);
  }

  async function restoreMessages(): Promise<void> {
    const clientIds = (await index.read()) ?? [];
    const entries = await Promise.all(clientIds.map((clientId) => openEntry(clientId).read()));
    store.setState({ outbox: entries.filter((entry) => entry !== null) });
  }

  function findMessage(clientId: string): QueuedMessage | undefined {
    return store.getState().outbox.find((message) => message.clientId === clientId);
  }

  function getOtherMessages(clientId: string): QueuedMessage[] {
    return store.getState().outbox.filter((message) => message.clientId !== clientId);
  }

  function saveOrder(outbox: QueuedMessage[]): Promise<boolean> {
    const write = index.write(outbox.map((message) => message.clientId));
    store.setState({ outbox });
    return write;
  }

  return {
    restored,
    findMessage,

    async appendMessage(message) {
      await restored;
      const results = await Promise.all([
        openEntry(message.clientId).write(message),
        saveOrder([...getOtherMessages(message.clientId), message]),
      ]);
      return results.every(Boolean);
    },

    async updateMessage(clientId, change) {
      const current = findMessage(clientId);
      if (!current) return;
      const updated = { ...current, ...change };
      store.setState(({ outbox }) => ({
        outbox: outbox.map((message) => (message === current ? updated : message)),
      }));
      await openEntry(clientId).write(updated);
    },

    async removeMessage(clientId) {
      const content = findMessage(clientId)?.content;
      if (!content) return;
      await Promise.all([saveOrder(getOtherMessages(clientId)), openEntry(clientId).remove()]);
      // Signing out deletes any file that is left behind here.
      if (content.kind === 'image')
        await photos.deletePhoto(content.localUri).catch(() => undefined);
    },
  };
}
