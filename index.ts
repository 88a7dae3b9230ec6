import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { App } from './App';
import { readAppSettings } from './src/services/appSettings';
import { SystemDateTimeInput } from './src/services/dateTime/SystemDateTimeInput';
import { createDeviceNetwork } from './src/services/network/deviceNetwork';
import { devicePhotoPlatform } from './src/services/photos/devicePhotoPlatform';
import { createPhotoService } from './src/services/photos/photoService';
import { addServerClients } from './src/services/serverClients';
import { secureSessionStorage } from './src/services/session/secureSessionStorage';
import { createSessionService } from './src/services/session/sessionService';
import { createStorageService } from './src/services/storage/storageService';

const { apiUrl } = readAppSettings();

const services = addServerClients({
  apiUrl,
  session: createSessionService(secureSessionStorage),
  storage: createStorageService(AsyncStorage),
  network: createDeviceNetwork(apiUrl),
  photos: createPhotoService(devicePhotoPlatform),
  openSettings: () => Linking.openSettings(),
  DateTimeInput: SystemDateTimeInput,
});

registerRootComponent(() => createElement(App, { services }));
