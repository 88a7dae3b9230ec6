import { createApi } from './api/api';
import { createHttp } from './api/http';
import type { Services } from './services';

type ServerClients = Pick<Services, 'api'>;
type DeviceServices = Omit<Services, keyof ServerClients>;

/** Completes `device` with the clients for the server at `device.apiUrl`. */
export function addServerClients(device: DeviceServices): Services {
  const api = createApi(createHttp(device));
  return { ...device, api };
}
