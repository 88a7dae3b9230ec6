import type { ChatContext } from './chatContext';
import { omitKey, type ChatState } from './chatState';
import { openStoredValue } from './chatStorage';

interface Drafts {
  setDraft(threadId: string, text: string): void;
}

/** Keeps each thread's unsent text across screens and restarts. */
export function createDrafts(context: ChatContext): Drafts {
  const { store } = context;
  const storedDrafts = openStoredValue<ChatState['drafts']>(context, 'drafts');

  void storedDrafts.read().then((restored) => {
    store.setState(({ drafts }) => ({ drafts: { ...restored, ...drafts } }));
  });

  return {
    setDraft(threadId, text) {
      const otherDrafts = omitKey(store.getState().drafts, threadId);
      const drafts = text === '' ? otherDrafts : { ...otherDrafts, [threadId]: text };
      store.setState({ drafts });
      void storedDrafts.write(drafts);
    },
  };
}
