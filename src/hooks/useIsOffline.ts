import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsOffline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onOfflineChange, network.isOffline);
}
