import { useOriginStore } from '../context/DiscoverContext';
import { useServices } from '../context/ServicesContext';
import type { City } from '../utils/cities';
import { useAction } from './useAction';

/** Returns a function that makes a city the origin and saves it as the user's city. */
export function useCityChoice(): (city: City) => void {
  const { api, session } = useServices();
  const chooseCity = useOriginStore((state) => state.chooseCity);
  const citySave = useAction((city: string) => api.users.updateUser({ city }), {
    onSuccess: (user) => session.updateUser(user),
    // The choice holds on this device either way. The account's copy is a fallback for others.
    onError: (error) => console.warn(error),
  });

  return (city) => {
    citySave.run(city.name);
    chooseCity(city);
  };
}
