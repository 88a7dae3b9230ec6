import type { UserNotification } from '../../../domain/notifications';
import type { DevicePlatform } from '../../../domain/users';
import type { Unsubscribe } from '../../utils/emitter';
import type { NotificationsApi } from '../api/notificationsApi';
import type { SocketConnection } from '../socket/socketConnection';
import { getAccountKey, type StorageService } from '../storage/storageService';

const TOKEN_FORMAT_VERSION = 1;

export interface PushService {
  /** Saves this device's token on the server. */
  register(userId: string): Promise<void>;
  unregister(): Promise<void>;
  onNotification(listener: (notification: UserNotification) => void): Unsubscribe;
  /** Called whenever delivery starts or resumes. Earlier notifications are not replayed. */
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
    onNotification: (listener) =>
      socket.onEvent((event) => {
        if (event.type === 'notification') listener(event.notification);
      }),
    onConnect: (listener) =>
      socket.onOpenChange((isOpen) => {
        if (isOpen) listener();
      }),
  };
}
