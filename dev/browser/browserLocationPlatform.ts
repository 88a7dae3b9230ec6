import { deviceLocationPlatform } from '../../src/services/location/deviceLocationPlatform';
import type { LocationPlatform } from '../../src/services/location/locationService';

export const browserLocationPlatform: LocationPlatform = {
  ...deviceLocationPlatform,
  // In a browser, expo-location accepts a cached position of any age.
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      );
    }),
};
