import type { AxiosInstance } from 'axios';
import type { Dashboard } from '../../../domain/dashboard';
import type { Shop } from '../../../domain/shops';

export interface ShopsApi {
  getShop(shopId: string): Promise<Shop>;
  getDashboard(): Promise<Dashboard>;
}

export function createShopsApi(http: AxiosInstance): ShopsApi {
  return {
    getShop: async (shopId) => (await http.get<Shop>(`/shops/${encodeURIComponent(shopId)}`)).data,
    getDashboard: async () => (await http.get<Dashboard>('/shops/mine/dashboard')).data,
  };
}
