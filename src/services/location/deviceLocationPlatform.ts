import * as Location from 'expo-location';
import type { Position } from '../../../domain/geo';
import type { LocationPlatform } from './locationService';

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocationPlatform: LocationPlatform = {
  async requestPermission({ mayPrompt }) {
    const permission = mayPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    return permission.granted;
  },
  async getCurrentPosition({ isPrecise, mayPrompt }) {
    const location = await Location.getCurrentPositionAsync({
      accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    });
    return toPosition(location);
  },
  async getLastKnownPosition({ maxLastKnownAgeMs }) {
    // On iOS `maxAge` is not nullable, so the key is omitted instead of undefined.
    const options = maxLastKnownAgeMs === undefined ? {} : { maxAge: maxLastKnownAgeMs };
    const location = await Location.getLastKnownPositionAsync(options);
    return location && toPosition(location);
  },
};
