import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocationService } from '../../../src/services/location/locationService';
import { createOriginStore, selectOrigin } from '../../../src/store/originStore';
import { findCityByName } from '../../../src/utils/cities';

const FIX = { lat: 31.52, lng: 74.35 };
const LAST_KNOWN = { lat: 31.47, lng: 74.27 };
const KARACHI = findCityByName('Karachi');

const resolveAfter = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

function setUpOrigin(platformOverrides = {}, savedOrigin = null) {
  const store = createOriginStore(
    createLocationService({
      requestPermission: async () => true,
      getCurrentPosition: async () => FIX,
      getLastKnownPosition: async () => LAST_KNOWN,
      ...platformOverrides,
    }),
  );
  store.setState({ savedOrigin });
  return { store, actions: store.getState(), getOrigin: () => selectOrigin(store.getState()) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { fixDelayMs: 4999, expected: FIX },
  { fixDelayMs: 5001, expected: LAST_KNOWN },
])('a fix after $fixDelayMs ms gives the origin $expected', async ({ fixDelayMs, expected }) => {
  const { actions, getOrigin } = setUpOrigin({ getCurrentPosition: resolveAfter(fixDelayMs, FIX) });
  void actions.resolveOrigin(undefined);
  await vi.advanceTimersByTimeAsync(5000);
  expect(getOrigin()).toEqual({ source: 'device', position: expected });
});

test('a timeout with no last known position leaves no origin, and reports the failure', async () => {
  const { store, actions } = setUpOrigin({
    getCurrentPosition: resolveAfter(60_000, FIX),
    getLastKnownPosition: async () => null,
  });
  void actions.resolveOrigin(undefined);
  await vi.advanceTimersByTimeAsync(5000);
  expect(store.getState()).toMatchObject({
    savedOrigin: null,
    isLocating: false,
    locationFailure: 'unavailable',
  });
});

test('the timeout does not run while the permission prompt is open', async () => {
  const { actions, getOrigin } = setUpOrigin({
    requestPermission: resolveAfter(30_000, true),
    getCurrentPosition: resolveAfter(1000, FIX),
  });
  void actions.resolveOrigin(undefined);
  await vi.runAllTimersAsync();
  expect(getOrigin().position).toEqual(FIX);
});

test('a late fix does not replace a city that was chosen meanwhile', async () => {
  const { actions, getOrigin } = setUpOrigin({ getCurrentPosition: resolveAfter(3000, FIX) });
  void actions.resolveOrigin(undefined);
  actions.chooseCity(KARACHI);
  await vi.runAllTimersAsync();
  expect(getOrigin().cityName).toBe('Karachi');
});

test('a chosen city survives a launch and a refresh without a permission request', async () => {
  const requestPermission = vi.fn();
  const { actions, getOrigin } = setUpOrigin({ requestPermission });
  actions.chooseCity(KARACHI);
  await actions.resolveOrigin(undefined);
  await actions.refreshOrigin();
  expect(getOrigin().cityName).toBe('Karachi');
  expect(requestPermission).not.toHaveBeenCalled();
});

test('the city of the account is used when location is denied', async () => {
  const { actions, getOrigin } = setUpOrigin({ requestPermission: async () => false });
  await actions.resolveOrigin(KARACHI);
  expect(getOrigin().cityName).toBe('Karachi');
});

test('a revoked permission erases the saved device position', async () => {
  const { actions, getOrigin } = setUpOrigin(
    { requestPermission: async () => false },
    { source: 'device', position: FIX },
  );
  await actions.resolveOrigin(undefined);
  expect(getOrigin()).toBeNull();
});

test('a permission granted in the system settings takes effect on refresh', async () => {
  const requestPermission = vi.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  const { actions, getOrigin } = setUpOrigin({ requestPermission });
  await actions.resolveOrigin(undefined);
  await actions.refreshOrigin();
  expect(getOrigin().position).toEqual(FIX);
});

test('a fix a few metres away keeps the same origin, so the search is not repeated', async () => {
  const savedOrigin = { source: 'device', position: { ...FIX, lat: FIX.lat + 0.0002 } };
  const { actions, getOrigin } = setUpOrigin({}, savedOrigin);
  await actions.refreshOrigin();
  expect(getOrigin()).toBe(savedOrigin);
});
