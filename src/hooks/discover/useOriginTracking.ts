import { useEffect } from 'react';
import { useOriginStore } from '../../context/DiscoverContext';
import { useServices } from '../../context/ServicesContext';
import { findCityByName } from '../../utils/cities';

/** Resolves the origin once, and updates it whenever the app returns to the foreground. */
export function useOriginTracking(): void {
  const { network, session } = useServices();
  const isRestored = useOriginStore((state) => state.isRestored);
  const resolveOrigin = useOriginStore((state) => state.resolveOrigin);
  const refreshOrigin = useOriginStore((state) => state.refreshOrigin);

  useEffect(() => {
    if (!isRestored) return undefined;
    void resolveOrigin(findCityByName(session.getSession()?.user.city ?? null));
    return network.onForegroundChange((isForeground) => {
      if (isForeground) void refreshOrigin();
    });
  }, [isRestored, network, session, resolveOrigin, refreshOrigin]);
}
