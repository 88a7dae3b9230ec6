import type { UserNotification } from '../../../domain/notifications';
import type { DevicePlatform } from '../../../domain/users';
import type { Unsubscribe } from '../../utils/emitter';
import { createReplayEmitter } from '../../utils/replayEmitter';
import type { NotificationsApi } from '../api/notificationsApi';
import type { SocketConnection } from '../socket/socketConnection';
import { getAccountKey, type StorageService } from '../storage/storageService';

const TOKEN_FORMAT_VERSION = 1;

export interface PushService {
  /** Saves this device's token on the server. */
  register(userId: string): Promise<void>;
  unregister(): Promise<void>;
  onNotification(listener: (notification: UserNotification) => void): Unsubscribe;
  /** Called whenever delivery starts or resumes. Notifications missed before then are not delivered. */
  onConnect(listener: () => void): Unsubscribe;
}

interface PushOptions {
  api: { notifications: NotificationsApi };
  socket: SocketConnection;
  storage: StorageService;
  platform: DevicePlatform;
  createId: () => string;
}

/** Delivers notifications over the app's own socket, and so only while the app is running. */
export function createPushService({
  api,
  socket,
  storage,
  platform,
  createId,
}: PushOptions): PushService {
  let deviceToken: string | null = null;
  // The socket opens before the first screen has mounted and subscribed.
  const notifications = createReplayEmitter<UserNotification>();
  socket.onEvent((event) => {
    if (event.type === 'notification') notifications.emit(event.notification);
  });
  // The next connection may belong to another account.
  socket.onOpenChange(notifications.discardPending);

  return {
    async register(userId) {
      const key = getAccountKey(userId, 'deviceToken');
      const token = (await storage.readValue<string>(key, TOKEN_FORMAT_VERSION)) ?? createId();
      deviceToken = token;
      await storage.writeValue(key, TOKEN_FORMAT_VERSION, token);
      await api.notifications.saveDeviceToken(token, platform);
    },
    async unregister() {
      const token = deviceToken;
      deviceToken = null;
      if (token !== null) await api.notifications.deleteDeviceToken(token);
    },
    onNotification: notifications.subscribe,
    onConnect: (listener) =>
      socket.onOpenChange((isOpen) => {
        if (isOpen) listener();
      }),
  };
}
