import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Linking, Platform } from 'react-native';
import { App } from './App';
import { readAppSettings } from './src/services/appSettings';
import { SystemDateTimeInput } from './src/services/dateTime/SystemDateTimeInput';
import { deviceLocationPlatform } from './src/services/location/deviceLocationPlatform';
import { createLocationService } from './src/services/location/locationService';
import { PlainMap } from './src/services/map/PlainMap';
import { StreetMap } from './src/services/map/StreetMap';
import { createDeviceNetwork } from './src/services/network/deviceNetwork';
import { devicePhotoPlatform } from './src/services/photos/devicePhotoPlatform';
import { createPhotoService } from './src/services/photos/photoService';
import { addServerClients } from './src/services/serverClients';
import { secureSessionStorage } from './src/services/session/secureSessionStorage';
import { createSessionService } from './src/services/session/sessionService';
import { createStorageService } from './src/services/storage/storageService';

const { apiUrl, hasAndroidMapsKey } = readAppSettings();

const services = addServerClients({
  apiUrl,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  session: createSessionService(secureSessionStorage),
  storage: createStorageService(AsyncStorage),
  network: createDeviceNetwork(apiUrl),
  location: createLocationService(deviceLocationPlatform),
  photos: createPhotoService(devicePhotoPlatform),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  // Google Maps crashes an Android app that has no key.
  MapView: Platform.OS === 'android' && !hasAndroidMapsKey ? PlainMap : StreetMap,
  DateTimeInput: SystemDateTimeInput,
});

registerRootComponent(() => createElement(App, { services }));
