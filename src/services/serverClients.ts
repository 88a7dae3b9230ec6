import { randomUUID } from 'expo-crypto';
import type { DevicePlatform } from '../../domain/users';
import { createApi } from './api/api';
import { createHttp } from './api/http';
import { createChatService } from './chat/chatService';
import { createPushService } from './push/pushService';
import type { Services } from './services';
import { createSocketConnection } from './socket/socketConnection';

interface DeviceServices extends Omit<Services, 'api' | 'chat' | 'push'> {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  platform: DevicePlatform;
}

/** Completes `device` with the clients for the server at `device.apiUrl`. */
export function addServerClients(device: DeviceServices): Services {
  const api = createApi(createHttp(device));
  const socket = createSocketConnection({ ...device, WebSocket });
  const clientOptions = { ...device, api, socket, createId: randomUUID };
  return {
    ...device,
    api,
    chat: createChatService(clientOptions),
    push: createPushService(clientOptions),
  };
}
