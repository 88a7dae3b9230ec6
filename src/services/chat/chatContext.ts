import type { MediaApi } from '../api/mediaApi';
import type { ThreadsApi } from '../api/threadsApi';
import type { PhotoService } from '../photos/photoService';
import type { SocketConnection } from '../socket/socketConnection';
import type { Timing } from '../socket/timing';
import type { StorageService } from '../storage/storageService';
import type { ChatStore } from './chatState';

export interface ChatDependencies {
  api: { threads: ThreadsApi; media: Pick<MediaApi, 'uploadImage'> };
  socket: SocketConnection;
  storage: StorageService;
  photos: Pick<PhotoService, 'createUploadBody' | 'deletePhoto'>;
  createId: () => string;
}

/** What the modules of one account's chat client share. */
export interface ChatContext extends ChatDependencies {
  userId: string;
  store: ChatStore;
  timing: Timing;
  /** Aborts when the account's session ends. */
  signal: AbortSignal;
}
