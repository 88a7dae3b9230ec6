import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { createLocationService } from '../../src/services/location/locationService';
import { PlainMap } from '../../src/services/map/PlainMap';
import { createDeviceNetwork } from '../../src/services/network/deviceNetwork';
import { createPhotoService } from '../../src/services/photos/photoService';
import { addServerClients } from '../../src/services/serverClients';
import type { Services } from '../../src/services/services';
import { createSessionService } from '../../src/services/session/sessionService';
import { createStorageService } from '../../src/services/storage/storageService';
import { showToast } from '../../src/utils/toast';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserLocationPlatform } from './browserLocationPlatform';
import { browserPhotoPlatform } from './browserPhotoPlatform';
import { tabSessionStorage } from './tabStorage';

/** A page cannot open the browser's settings. */
async function showSettingsPrompt(): Promise<void> {
  showToast('Open this site’s settings', {
    type: 'info',
    detail: 'Use the icon beside the address bar.',
  });
}

export function createBrowserServices(apiUrl: string): Services {
  return addServerClients({
    apiUrl,
    platform: 'web',
    session: createSessionService(tabSessionStorage),
    storage: createStorageService(AsyncStorage),
    network: createDeviceNetwork(apiUrl),
    location: createLocationService(browserLocationPlatform),
    photos: createPhotoService(browserPhotoPlatform),
    openSettings: showSettingsPrompt,
    openUrl: (url) => Linking.openURL(url),
    MapView: PlainMap,
    DateTimeInput: BrowserDateTimeInput,
  });
}
