import { beforeEach, expect, jest, test } from '@jest/globals';

jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../src/services/map/PlainMap', () => ({ PlainMap: 'PlainMap' }));
jest.mock('../../src/services/map/StreetMap', () => ({ StreetMap: 'StreetMap' }));
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

const SESSION = { accessToken: 'secret-token', user: { id: 'user-1' } };

/** Runs index.ts as a cold start does, and returns the services that it hands to the app. */
function launchApp(settings = {}) {
  jest.resetModules();
  jest.requireMock('expo-constants').expoConfig.extra = {
    apiUrl: 'https://api.turpai.test',
    hasAndroidMapsKey: false,
    ...settings,
  };
  jest.requireActual('../../index');
  const [[Root]] = jest.requireMock('expo').registerRootComponent.mock.calls;
  return Root().props.services;
}

beforeEach(() => {
  mockKeychain.clear();
  // A session opens the socket, which starts its timers.
  jest.useFakeTimers();
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() }));
});

test('Android gets the street map only with a key, and iOS always', () => {
  expect(launchApp({ hasAndroidMapsKey: true }).MapView).toBe('StreetMap');
  expect(launchApp().MapView).toBe(process.env.EXPO_OS === 'android' ? 'PlainMap' : 'StreetMap');
});

test('NetInfo is pointed at our server before anything subscribes', () => {
  launchApp();
  const { configure, addEventListener } = jest.requireMock('@react-native-community/netinfo');
  expect(configure.mock.calls).toMatchObject([
    [{ reachabilityUrl: 'https://api.turpai.test/health' }],
  ]);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test('the session stays in the keychain across a restart, until it ends', async () => {
  await launchApp().session.startSession(SESSION);
  const { session } = launchApp();
  await session.restoreSession();
  expect(session.getSession()).toEqual(SESSION);
  await session.endSession();
  expect(mockKeychain.size).toBe(0);
});
