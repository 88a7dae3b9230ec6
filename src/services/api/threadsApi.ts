import type { AxiosInstance } from 'axios';
import type { Message, MessagesQuery, Thread, ThreadPage } from '../../../domain/chat';
import type { Page, PageQuery } from '../../../domain/wire';
import { hasErrorStatus } from './http';

export interface ThreadsApi {
  listThreads(query: PageQuery): Promise<ThreadPage>;
  /** Resolves to null until the first message has created the thread. */
  findThread(threadId: string): Promise<Thread | null>;
  listMessages(threadId: string, query: MessagesQuery): Promise<Page<Message>>;
  setBlocked(threadId: string, isBlocked: boolean): Promise<void>;
}

function getThreadPath(threadId: string): string {
  return `/threads/${encodeURIComponent(threadId)}`;
}

export function createThreadsApi(http: AxiosInstance): ThreadsApi {
  return {
    listThreads: async (params) => (await http.get('/threads', { params })).data,
    async findThread(threadId) {
      try {
        return (await http.get(getThreadPath(threadId))).data;
      } catch (error) {
        if (hasErrorStatus(error, 404)) return null;
        throw error;
      }
    },
    listMessages: async (threadId, params) =>
      (await http.get(`${getThreadPath(threadId)}/messages`, { params })).data,
    async setBlocked(threadId, isBlocked) {
      await http.request({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `${getThreadPath(threadId)}/block`,
      });
    },
  };
}
