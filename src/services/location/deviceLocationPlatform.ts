import * as Location from 'expo-location';
import type { Position } from '../../../domain/geo';
import type { LocationPlatform } from './locationService';

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocationPlatform: LocationPlatform = {
  async requestPermission({ mayPrompt }) {
    if (!mayPrompt) return (await Location.getForegroundPermissionsAsync()).granted;
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Android asks to switch location on here, before the timeout starts. Declining rejects.
    if (granted) await Location.enableNetworkProviderAsync().catch(() => undefined);
    return granted;
  },
  async getCurrentPosition({ isPrecise }) {
    const location = await Location.getCurrentPositionAsync({
      accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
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
