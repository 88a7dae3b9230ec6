import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { createApi } from '../../../src/services/api/api';
import { createChatService } from '../../../src/services/chat/chatService';
import { PlainMap } from '../../../src/services/map/PlainMap';
import { createNetworkService } from '../../../src/services/network/networkService';
import { createSessionService } from '../../../src/services/session/sessionService';
import { createStorageService } from '../../../src/services/storage/storageService';
import { createEmitter } from '../../../src/utils/emitter';
import { SHOP_POSITION } from '../../support/apiFactories';
import { createInProcessChat } from '../../support/inProcessChat';
import { createLocalPushService } from '../../support/localPush';
import { createMemorySessionStorage, createMemoryStore } from '../../support/memoryStorage';

let consoleError;

beforeEach(() => {
  jest.useFakeTimers();
  consoleError = jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

function createDeviceServices(session) {
  return {
    session: createSessionService(createMemorySessionStorage(session)),
    storage: createStorageService(createMemoryStore()),
    network: createNetworkService(async () => true, {
      isForeground: () => true,
      onForegroundChange: createEmitter<boolean>().subscribe,
      onConnectivityChange: createEmitter().subscribe,
    }),
    location: { findPosition: async () => ({ status: 'found', position: SHOP_POSITION }) },
    photos: { deleteAccountPhotos: jest.fn() },
    openSettings: jest.fn(),
    openUrl: jest.fn(),
    MapView: PlainMap,
    DateTimeInput: ({ renderField }) => renderField(jest.fn()),
  };
}

/** Renders the whole app on the in-memory `server`, as if launched by a link to `path`. */
export async function renderApp(server, { account = null, path = null } = {}) {
  const session = account?.session.getSession() ?? null;
  const device = createDeviceServices(session);
  const api = createApi(server.createHttp(device));
  const chatServer = createInProcessChat(server.records);
  const socket = chatServer.connectUser(session?.user.id);
  const services = {
    ...device,
    api,
    chat: createChatService({ ...device, api, socket, createId: randomUUID }),
    push: createLocalPushService(server.records.notifications),
  };

  const links = createEmitter<{ url: string }>();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path && `turpai://${path}`);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: links.subscribe(listener) }));

  render(<App services={services} />);
  await flushUpdates();
  return {
    services,
    chatServer,
    socket,
    openLink: (linkPath: string) => act(async () => links.emit({ url: `turpai://${linkPath}` })),
  };
}

export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}
