import { createEmitter, type Unsubscribe } from '../../utils/emitter';

const PROBE_INTERVAL_MS = 3000;

/** What the operating system reports. Connectivity is only a hint, as it gives false offlines. */
interface DeviceState {
  isForeground: () => boolean;
  onForegroundChange: (listener: (isForeground: boolean) => void) => Unsubscribe;
  onConnectivityChange: (listener: () => void) => Unsubscribe;
}

export interface NetworkService extends Omit<DeviceState, 'onConnectivityChange'> {
  /** True while our server does not answer. */
  isOffline: () => boolean;
  onOfflineChange: (listener: (isOffline: boolean) => void) => Unsubscribe;
  /** Called when the server has answered a request. */
  reportReachable: () => void;
  /** Called when a request or socket got no answer. A probe decides whether the app is offline. */
  checkReachability: () => Promise<void>;
}

/** `probeServer` resolves to whether the server answered, and never rejects. */
export function createNetworkService(
  probeServer: () => Promise<boolean>,
  device: DeviceState,
): NetworkService {
  const changes = createEmitter<boolean>();
  let isOffline = false;
  let isProbing = false;
  let responseCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOffline(value: boolean): void {
    clearTimeout(probeTimer);
    if (value && device.isForeground()) {
      probeTimer = setTimeout(checkReachability, PROBE_INTERVAL_MS);
    }
    if (value === isOffline) return;
    isOffline = value;
    changes.emit(value);
  }

  async function checkReachability(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const initialResponseCount = responseCount;
    const isReachable = await probeServer();
    isProbing = false;
    // A response that arrived during the probe outweighs the probe's failure.
    setOffline(!isReachable && responseCount === initialResponseCount);
  }

  device.onConnectivityChange(checkReachability);
  device.onForegroundChange((isForeground) => {
    if (isForeground) void checkReachability();
  });

  return {
    isOffline: () => isOffline,
    onOfflineChange: changes.subscribe,
    isForeground: device.isForeground,
    onForegroundChange: device.onForegroundChange,
    reportReachable() {
      responseCount += 1;
      setOffline(false);
    },
    checkReachability,
  };
}
