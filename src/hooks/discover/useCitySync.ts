import { useEffect } from 'react';
import { useOriginStore } from '../../context/DiscoverContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../useIsOffline';

/** Saves the chosen city as the user's `city`, at once or when the connection returns. */
export function useCitySync(): void {
  const { api, session } = useServices();
  const isOffline = useIsOffline();
  const city = useOriginStore(({ savedOrigin }) =>
    savedOrigin?.source === 'city' ? savedOrigin.cityName : null,
  );

  useEffect(() => {
    if (isOffline || city === null || city === session.getSession()?.user.city) return;
    // A failure needs no toast: the choice holds on this device, and the next launch retries.
    api.users
      .updateUser({ city })
      .then((user) => session.updateUser(user))
      .catch(console.warn);
  }, [api, session, isOffline, city]);
}
