import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNetworkService } from '../../src/services/network/networkService';
import { createEmitter } from '../../src/utils/emitter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpNetwork({ isReachable, isForeground = true }) {
  const probeServer = vi.fn().mockResolvedValue(isReachable);
  const connectivity = createEmitter();
  const foreground = createEmitter<boolean>();
  const network = createNetworkService(probeServer, {
    isForeground: () => isForeground,
    onForegroundChange: foreground.subscribe,
    onConnectivityChange: connectivity.subscribe,
  });
  return { network, probeServer, connectivity, foreground };
}

test.each([true, false])(
  'after a connectivity hint, the probe decides (answer: %s)',
  async (isReachable) => {
    const { network, connectivity } = setUpNetwork({ isReachable });
    connectivity.emit();
    await vi.advanceTimersByTimeAsync(0);
    expect(network.isOffline()).toBe(!isReachable);
  },
);

test('recovers by itself, and reports each change once', async () => {
  const { network, probeServer } = setUpNetwork({ isReachable: false });
  const changes = [];
  network.onOfflineChange((isOffline) => changes.push(isOffline));
  await network.checkReachability();
  await vi.advanceTimersToNextTimerAsync();
  probeServer.mockResolvedValue(true);
  await vi.runAllTimersAsync();
  expect(changes).toEqual([true, false]);
});

test('a response during a failing probe keeps the app online', async () => {
  const { network } = setUpNetwork({ isReachable: false });
  const check = network.checkReachability();
  network.reportReachable();
  await check;
  expect(network.isOffline()).toBe(false);
});

test('simultaneous failures share one probe', async () => {
  const { network, probeServer } = setUpNetwork({ isReachable: false });
  await Promise.all([network.checkReachability(), network.checkReachability()]);
  expect(probeServer).toHaveBeenCalledTimes(1);
});

test('does not poll in the background', async () => {
  const { network } = setUpNetwork({ isReachable: false, isForeground: false });
  await network.checkReachability();
  expect(vi.getTimerCount()).toBe(0);
});

test('probes on return to the foreground', () => {
  const { probeServer, foreground } = setUpNetwork({ isReachable: true });
  foreground.emit(true);
  expect(probeServer).toHaveBeenCalledTimes(1);
});
