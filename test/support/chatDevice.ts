import { randomUUID } from 'node:crypto';
import { WebSocket as NodeWebSocket } from 'ws';
import { createHttp } from '../../src/services/api/http';
import { createMediaApi } from '../../src/services/api/mediaApi';
import { createNotificationsApi } from '../../src/services/api/notificationsApi';
import { createThreadsApi } from '../../src/services/api/threadsApi';
import { createChatService } from '../../src/services/chat/chatService';
import { probeHealth } from '../../src/services/network/healthProbe';
import { createNetworkService } from '../../src/services/network/networkService';
import { createPushService } from '../../src/services/push/pushService';
import { createSessionService } from '../../src/services/session/sessionService';
import { createSocketConnection } from '../../src/services/socket/socketConnection';
import { createStorageService } from '../../src/services/storage/storageService';
import { createEmitter } from '../../src/utils/emitter';
import { createUploadForm } from './factories';
import { createMemorySessionStorage, createMemoryStore } from './memoryStorage';

const TEST_TIMING = {
  heartbeatIntervalMs: 500,
  replyTimeoutMs: 1500,
  initialBackoffMs: 20,
  maxBackoffMs: 200,
};

export function createAppState() {
  const foregroundChanges = createEmitter<boolean>();
  const connectivityChanges = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: foregroundChanges.subscribe,
    onConnectivityChange: connectivityChanges.subscribe,
    reportConnectivityChange: connectivityChanges.emit,
    setForeground(value) {
      isForeground = value;
      foregroundChanges.emit(value);
    },
  };
}

/**
 * The app's real socket, chat and push clients in Node, signed in as `account`.
 * To restart the app, call `stop` and pass the same `store` to another device.
 */
export function startChatDevice(
  apiUrl,
  account,
  { store = createMemoryStore(), WebSocket = NodeWebSocket, timing = {} } = {},
) {
  const appState = createAppState();
  const photoFiles = new Map<string, Buffer>();
  const session = createSessionService(createMemorySessionStorage());
  const network = createNetworkService(() => probeHealth(apiUrl), appState);
  const http = createHttp({ apiUrl, session, network });
  const services = {
    apiUrl,
    session,
    network,
    storage: createStorageService(store),
    api: {
      threads: createThreadsApi(http),
      media: createMediaApi(http),
      notifications: createNotificationsApi(http),
    },
    photos: {
      createUploadBody: async (localUri) => createUploadForm(photoFiles.get(localUri)),
      deletePhoto: async (localUri) => void photoFiles.delete(localUri),
      deleteAccountPhotos: async () => photoFiles.clear(),
    },
    timing: { ...TEST_TIMING, ...timing },
    createId: randomUUID,
  };
  const socket = createSocketConnection({ ...services, WebSocket });
  const chatService = createChatService({ ...services, socket });
  void session.startSession({ accessToken: account.accessToken, user: account.user });

  return {
    ...services,
    get chat() {
      return chatService.getClient();
    },
    push: createPushService({ ...services, socket, platform: 'android' }),
    http,
    socket,
    store,
    appState,
    photoFiles,
    /** Stops every timer and connection, and leaves the stored data as it is. */
    async stop() {
      appState.setForeground(false);
      await session.endSession();
    },
  };
}
