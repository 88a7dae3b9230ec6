import type { Message } from '../../../domain/chat';

// A history is one thread's loaded messages in `seq` order. It has gaps until a catch-up ends.

/** Returns `history` itself if it already holds every message of `incoming`. */
export function mergeMessages(history: Message[], incoming: Message[]): Message[] {
  const bySeq = new Map([...incoming, ...history].map((message) => [message.seq, message]));
  if (bySeq.size === history.length) return history;
  return [...bySeq.values()].sort((first, second) => first.seq - second.seq);
}

/** The first run of missing messages: `count` of them, following the `seq` in `after`. */
export function findGap(history: Message[]): { after: number; count: number } | null {
  for (const [index, { seq }] of history.entries()) {
    const next = history[index + 1];
    if (next && next.seq > seq + 1) return { after: seq, count: next.seq - seq - 1 };
  }
  return null;
}

export function hasOlderMessages([oldest]: Message[]): boolean {
  return oldest !== undefined && oldest.seq > 1;
}

/** Erases what `userId` received, as the server has done once the sender's account is deleted. */
export function eraseReceivedMessages(history: Message[], userId: string): Message[] {
  return history.map((message) =>
    message.senderId === userId ? message : { ...message, text: null, imageUrl: null },
  );
}
