import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { network } = useServices();
  const isForeground = useSyncExternalStore(network.onForegroundChange, network.isForeground);
  return useIsFocused() && isForeground;
}
