import { useDebounce } from 'use-debounce';
import type { Order } from '../../../domain/orders';
import { useIsOffline } from '../useIsOffline';

/** No move can be undone, so a tap meant for the previous `version` must not apply to the new one. */
const COOLDOWN_MS = 1000;

/** True while offline, and briefly after each change of `order`. */
export function useIsOrderLocked({ version }: Order): boolean {
  const [settledVersion] = useDebounce(version, COOLDOWN_MS);
  return useIsOffline() || settledVersion !== version;
}
