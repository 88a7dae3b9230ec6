import type { ComponentType } from 'react';
import type { Api } from './api/api';
import type { ChatService } from './chat/chatService';
import type { DateTimeInputProps } from './dateTime/dateTimeInput';
import type { LocationService } from './location/locationService';
import type { MapViewProps } from './map/mapView';
import type { NetworkService } from './network/networkService';
import type { PhotoService } from './photos/photoService';
import type { PushService } from './push/pushService';
import type { SessionService } from './session/sessionService';
import type { StorageService } from './storage/storageService';

/** Everything outside the app's own code. Only entry points build it. */
export interface Services {
  api: Api;
  chat: ChatService;
  push: PushService;
  session: SessionService;
  storage: StorageService;
  network: NetworkService;
  location: LocationService;
  photos: PhotoService;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Hands `url` to another app, such as the dialler. */
  openUrl: (url: string) => Promise<void>;
  MapView: ComponentType<MapViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
