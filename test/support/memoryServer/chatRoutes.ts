import { messagesQuerySchema } from '../../../domain/chat';
import { createPage, getRecord, type Records, type Routes } from './records';

/** Serves what the in-process chat and the local push service write. */
export function createChatRoutes({ threads, messages, notifications }: Records): Routes {
  function getUserThreads(user) {
    return threads.filter((thread) => [thread.customerId, thread.shopOwnerId].includes(user.id));
  }

  return {
    'GET /threads': ({ user, query }) => ({
      ...createPage(getUserThreads(user), query),
      unreadCount: getUserThreads(user).reduce((sum, { unread }) => sum + unread[user.id], 0),
    }),
    'GET /threads/:id': ({ user, id }) => getRecord(getUserThreads(user), id),
    'GET /threads/:id/messages': ({ id, query }) => {
      const { after, before = Infinity } = messagesQuerySchema.parse(query);
      const found = messages.filter(
        ({ threadId, seq }) => threadId === id && seq > (after ?? 0) && seq < before,
      );
      return createPage(after === undefined ? found.reverse() : found, query);
    },
    'GET /notifications': ({ query }) => {
      const unread = notifications.filter(({ readAt }) => readAt === null);
      return {
        ...createPage(notifications, query),
        unreadCount: unread.length,
        unreadOrderCount: new Set(unread.flatMap(({ orderId }) => orderId ?? [])).size,
      };
    },
    'POST /notifications/read': ({ body: { all, ids = [], orderId } }) => {
      notifications
        .filter(
          (notification) =>
            all || ids.includes(notification.id) || notification.orderId === orderId,
        )
        .forEach((notification) => (notification.readAt ??= new Date().toISOString()));
    },
  };
}
