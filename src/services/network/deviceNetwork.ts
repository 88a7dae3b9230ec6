import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getHealthUrl, probeHealth } from './healthProbe';
import { createNetworkService, type NetworkService } from './networkService';

export function createDeviceNetwork(apiUrl: string): NetworkService {
  // This must precede the first subscription, which would otherwise poll a Google URL.
  NetInfo.configure({
    reachabilityUrl: getHealthUrl(apiUrl),
    reachabilityTest: async (response) => response.ok,
  });

  return createNetworkService(() => probeHealth(apiUrl), {
    isForeground: () => AppState.currentState !== 'background',
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is briefly 'inactive' under system prompts and in the app switcher.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    onConnectivityChange: (listener) => NetInfo.addEventListener(() => listener()),
  });
}
