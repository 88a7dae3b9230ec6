import type { UserNotification } from '../../domain/notifications';
import type { PushService } from '../../src/services/push/pushService';
import { createEmitter } from '../../src/utils/emitter';

interface LocalPushService extends PushService {
  /** Adds `payload` to the list, and delivers it if a user is registered. */
  simulate(payload: UserNotification): void;
}

/** `notifications` is the list, newest first, from which the in-memory server counts the badges. */
export function createLocalPushService(notifications: UserNotification[]): LocalPushService {
  const deliveries = createEmitter<UserNotification>();
  const connections = createEmitter();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
      connections.emit();
    },
    async unregister() {
      isRegistered = false;
    },
    onNotification: deliveries.subscribe,
    onConnect: connections.subscribe,
    simulate(payload) {
      notifications.unshift(payload);
      if (isRegistered) deliveries.emit(payload);
    },
  };
}
